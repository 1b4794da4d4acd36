// Tidying the register's places: finding twins, renaming and merging, and remembering merges.
import { PLACE_LEVELS, UNKNOWN } from '#rules';
import { now } from '../clock.js';
import * as history from '../models/history.js';
import * as places from '../models/places.js';
import * as vehicles from '../models/vehicles.js';
import { orNotFound, refuseFields } from '../refusal.js';
import { countryCode, placeName, twinKey } from './placeNames.js';
import { loadPlaces, settlePlaces } from './placeTree.js';

const firstParts = (place, count) =>
  Object.fromEntries(PLACE_LEVELS.slice(0, count).map((level) => [level, place[level]]));

/**
 * The known places at `depth` as they are spelled, each `{parent, name, cars}`, the fullest first.
 */
const placesAt = (inUse, depth) => {
  const found = new Map();
  for (const row of inUse) {
    const [parent, name] = [firstParts(row, depth), row[PLACE_LEVELS[depth]]];
    const key = JSON.stringify([parent, name]);
    if (name) found.set(key, { parent, name, cars: row.cars + (found.get(key)?.cars ?? 0) });
  }
  return [...found.values()].sort((a, b) => b.cars - a.cars);
};

/** Neighbours that look like one place, with the name that the fullest would be given today. */
export const findTwins = (inUse) =>
  PLACE_LEVELS.flatMap((level, depth) => {
    const groups = new Map();
    for (const { parent, name, cars } of placesAt(inUse, depth)) {
      const country = countryCode(parent.country);
      const key = JSON.stringify([parent, twinKey(level, name, country)]);
      const within = Object.values(parent).map((part) => part ?? UNKNOWN);
      const suggestion = placeName(level, name, country) ?? name;
      if (!groups.has(key)) groups.set(key, { within, places: [], suggestion });
      groups.get(key).places.push({ name, cars });
    }
    return [...groups.values()].filter((group) => group.places.length > 1);
  });

/** What giving the place at `path` the name `typed` would come to. */
const planRename = async (db, path, typed) => {
  const depth = PLACE_LEVELS.findLastIndex((level) => path[level]);
  const level = PLACE_LEVELS[depth];
  const place = firstParts(path, depth + 1);
  for (const part of Object.keys(place)) if (place[part] === UNKNOWN) place[part] = null;

  const { world, inUse, merges } = await loadPlaces(db);
  const [parent, own] = [world, ...world.wayTo(place)].slice(depth);
  const { name, nation, place: target } = parent.renaming(place[level], typed);
  if (!name) throw refuseFields({ name: 'invalid' });

  const above = PLACE_LEVELS.slice(0, depth);
  const siblings = inUse.filter((row) => above.every((part) => row[part] === place[part]));
  const carsIn = (name) =>
    siblings.reduce((sum, row) => sum + (row[level] === name ? row.cars : 0), 0);
  const cars = orNotFound(carsIn(place[level]));
  const joins = name === place[level] ? 0 : carsIn(name);
  return { world, merges, depth, level, place, parent, own, target, nation, name, cars, joins };
};

export const previewRename = async (db, path, typed) => {
  const { name, cars, joins } = await planRename(db, path, typed);
  return { name, cars, joins };
};

/** Remembers this merge, and points the earlier ones that led to the old name at the new one. */
const rememberMerge = async (trx, rename) => {
  const { world, merges, depth, level, place, parent, own, target } = rename;
  const name = (target !== own && rename.nation) || rename.name;
  for (const merge of merges) {
    const [itsParent, itsPlace] = [world, ...world.wayTo(merge)].slice(depth);
    if (PLACE_LEVELS.indexOf(merge.level) > depth) {
      if (itsPlace === own) await places.updateMerge(trx, merge.id, { [level]: rename.name });
    } else if (merge.level === level && itsParent === parent) {
      if (itsPlace === own || itsPlace === target) await places.removeMerge(trx, merge.id);
      else if (parent.within(merge.name) === own) await places.updateMerge(trx, merge.id, { name });
    }
  }
  // A new spelling of the same name is not a merge, so there is nothing to remember.
  if (place[level] && target !== own) await places.addMerge(trx, { ...place, level, name });
};

const changePlace = async (trx, actor, where, after) => {
  const vins = await vehicles.updatePlace(trx, where, { ...after, updated_at: now() });
  if (vins.length === 0) return;
  await history.record(trx, actor, {
    action: 'rename_place',
    vins,
    ...history.difference(where, after),
    note: vins.length === 1 ? '1 car' : `${vins.length} cars`,
  });
};

/** Renaming a place to the name of a neighbour merges the two. */
export const renamePlace = async (trx, actor, path, typed) => {
  const rename = await planRename(trx, path, typed);
  const { level, place, nation, name, cars, joins } = rename;
  if (name !== place[level]) {
    // Cars that were only known to be in Scotland must not lose that.
    if (nation)
      await changePlace(trx, actor, { ...place, region: null }, { country: name, region: nation });
    await changePlace(trx, actor, place, { [level]: name });
    await rememberMerge(trx, rename);
  }
  return { name, cars, joins };
};

/** Gives a country to a region that has none. Each of its cities is then read in that country. */
export const moveRegion = async (trx, actor, region, country) => {
  const { world, inUse } = await loadPlaces(trx);
  const rows = inUse.filter((row) => !row.country && row.region === region);
  orNotFound(rows[0]);
  const from = rows.map(({ city }) => ({ country: null, region, city }));
  const settled = settlePlaces(
    world,
    from.map((stored) => ({ stored, typed: { ...stored, country } })),
  );
  if (!settled[0].country) throw refuseFields({ country: 'invalid' });
  for (const [at, place] of settled.entries()) await changePlace(trx, actor, from[at], place);
  const sum = (some) => some.reduce((total, { cars }) => total + cars, 0);
  const [{ country: kept, region: name }] = settled;
  return {
    name,
    cars: sum(rows),
    joins: sum(inUse.filter((row) => row.country === kept && row.region === name)),
  };
};

export const forgetMerge = async (trx, actor, id) => {
  const merge = orNotFound(await places.findMerge(trx, id));
  await places.removeMerge(trx, id);
  const note = `${merge[merge.level]} is no longer read as ${merge.name}`;
  await history.record(trx, actor, { action: 'forget_merge', note });
};
