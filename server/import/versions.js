// An exported row's version is a digest of the car as it then was. The history can be walked back
// to the values with that digest, which tells an edit in the file from later work in the office.
import { hash } from 'node:crypto';
import { VEHICLE_FIELDS } from '#rules';
import * as history from '../models/history.js';

export const VERSION = 'row_version';

const ACTIONS = ['edit_vehicle', 'import_change', 'rename_place', 'delete_vehicle'];

/**
 * Empty fields are left out, so that a field added later spoils no export. The letter keeps a
 * spreadsheet from taking it for a number or a date.
 */
export const versionOf = (vehicle) => {
  let text = '';
  for (const field of VEHICLE_FIELDS) {
    const value = String(vehicle[field] ?? '');
    if (value) text += `${field}\t${value}\n`;
  }
  return `v${hash('sha256', text).slice(0, 12)}`;
};

/**
 * For each record with a version, by number: `{exported}`, the car at that version if this register
 * ever held it, and `{deleted}` if it has been deleted. `register` is a Map by number.
 */
export const findOrigins = async (db, records, register) => {
  const origins = new Map();
  const sought = new Map();
  for (const { vin_number, [VERSION]: version } of records.filter((one) => one[VERSION])) {
    const stored = register.get(vin_number);
    const isCurrent = stored && versionOf(stored) === version;
    origins.set(vin_number, isCurrent ? { exported: stored } : {});
    if (!isCurrent) sought.set(vin_number, { version, car: stored });
  }
  if (sought.size === 0) return origins;

  for await (const changes of history.changesToCars(db, ACTIONS)) {
    for (const { vin_number, action, before } of changes) {
      const search = sought.get(vin_number);
      if (!search) continue;
      const origin = origins.get(vin_number);
      origin.deleted ||= action === 'delete_vehicle' && !register.has(vin_number);
      search.car = { ...search.car, ...before };
      if (versionOf(search.car) !== search.version) continue;
      origin.exported = search.car;
      sought.delete(vin_number);
    }
    if (sought.size === 0) break;
  }
  return origins;
};
