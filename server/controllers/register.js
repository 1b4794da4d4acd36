import { pathTo } from '#rules';
import { Refusal } from '../refusal.js';
import { isVetted } from '../services/membership.js';

export const showVehicle = async ({ memory, throttles }, { params: { vin_number }, session }) => {
  const vehicle = memory.register.find(vin_number);
  if (!vehicle) throw new Refusal('no_record');
  const owner = isVetted(session) && memory.directory.ownerOf(vin_number);
  if (!owner) return memory.register.findJson(vin_number);
  await throttles.directory(session.member_id);
  return { ...vehicle, owner };
};

export const listLocations = ({ memory }, { query }) =>
  memory.register.locationsJson(pathTo(query));

export const showRegister = ({ memory }) => memory.register.snapshot;
