import { numberSearchedFor } from '#rules';
import { inUse } from '../models/places.js';
import { Refusal, refuseFields } from '../refusal.js';
import * as places from '../services/places.js';
import { loadMerges } from '../services/placeTree.js';
import * as vehicles from '../services/vehicles.js';

export const listVehicles = ({ memory: { register } }, { query: { search = '', cursor } }) => {
  const number = numberSearchedFor(search);
  if (!number) return register.search(search, cursor);
  // Only four bare digits can be a year. "No. 1981" is the car alone.
  if (/^\d{4}$/.test(search)) return register.searchNumber(number, cursor);
  const items = [register.findWithNotes(number)].filter(Boolean);
  return { items, next: null, total: items.length };
};

export const showVehicle = ({ memory }, { params }) => {
  const vehicle = memory.register.findWithNotes(params.vin_number);
  if (!vehicle) throw new Refusal('no_record');
  return vehicle;
};

export const saveVehicle = (context, { params: { vin_number }, body, administrator }) => {
  const { updated_at, ...given } = body;
  if ((given.vin_number ?? vin_number) !== vin_number)
    throw refuseFields({ vin_number: 'invalid' });
  return context.write((trx) =>
    vehicles.saveVehicle(trx, administrator.login_id, { ...given, vin_number }, updated_at),
  );
};

export const deleteVehicle = (context, { params, administrator }) =>
  context.write((trx) => vehicles.deleteVehicle(trx, administrator.login_id, params.vin_number));

export const renamePlace = (context, { body: { name, ...path }, query, administrator }) =>
  query.dry_run
    ? places.previewRename(context.db, path, name)
    : context.write((trx) => places.renamePlace(trx, administrator.login_id, path, name));

export const moveRegion = (context, { body: { region, country }, administrator }) =>
  context.write((trx) => places.moveRegion(trx, administrator.login_id, region, country));

export const listTwins = async ({ db }) => ({ items: places.findTwins(await inUse(db)) });

export const listMerges = async ({ db }) => ({ items: await loadMerges(db) });

export const forgetMerge = (context, { params, administrator }) =>
  context.write((trx) => places.forgetMerge(trx, administrator.login_id, params.id));
