import { pathTo, releasedView } from '#rules';
import * as blocks from '../models/blocks.js';
import * as members from '../models/members.js';
import { orNotFound, Refusal } from '../refusal.js';
import { writeCursor } from '../schemas/inputs.js';
import { isVetted } from '../services/membership.js';
import { phoneLink } from '../services/phoneLinks.js';

const pageJson = ({ itemsJson, total, next, suggestions, town_total }) => {
  const rest = JSON.stringify({ total, next: next && writeCursor(next), suggestions, town_total });
  return `{"items":${itemsJson},${rest.slice(1)}`;
};

export const search = async ({ memory, throttles }, { query, session }) => {
  const { last_name: name, lives_in: city, preference, vin, cursor } = query;
  const place = pathTo(query);
  if (!vin === !(name || place[0] || city || preference)) {
    const message = 'Give vin alone, or any of last_name, country, lives_in and preference.';
    throw new Refusal('invalid_input', { message });
  }
  await throttles.directory(session.member_id);
  if (!vin) return pageJson(memory.directory.search({ name, place, city, preference, cursor }));
  const items = [memory.directory.ownerOf(vin)].filter(Boolean);
  const has_record = Boolean(memory.register.find(vin));
  return { items, total: items.length, next: null, suggestions: [], has_record };
};

export const showProfile = async ({ db, throttles }, { params, session }) => {
  await throttles.directory(session.member_id);
  const member = await members.find(db, params.id);
  orNotFound(isVetted(member));
  const viewerIsBlocked = await blocks.exists(db, member.id, session.member_id);
  const profile = releasedView(member, { viewerIsBlocked });
  return { ...profile, phone_link: profile.phone && phoneLink(profile.phone) };
};
