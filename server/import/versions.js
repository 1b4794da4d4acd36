// An exported row's version is a digest of the car as it then was. The history can be walked back
// to the values with that digest, which tells an edit in the file from later work in the office.
import { hash } from 'node:crypto';
import { OFFICE_VEHICLE_FIELDS } from '#rules';
import * as history from '../models/history.js';

export const VERSION = 'row_version';

export const CAR_ACTIONS = ['edit_vehicle', 'import_change', 'rename_place', 'delete_vehicle'];

/** A value as the export writes it. */
export const cellOf = (value) => (Array.isArray(value) ? value.join('; ') : String(value ?? ''));

/**
 * Empty fields are left out, so that a field added later spoils no export. The letter keeps a
 * spreadsheet from taking it for a number or a date.
 */
export const versionOf = (vehicle) => {
  let text = '';
  for (const field of OFFICE_VEHICLE_FIELDS) {
    const value = String(vehicle[field] ?? '');
    if (value) text += `${field}\t${value}\n`;
  }
  return `v${hash('sha256', text).slice(0, 12)}`;
};

/** History's note on a change that a row of this version made. */
export const noteFor = (version) => version && `From an edited export, version ${version}`;

/**
 * For each row with a version, by number: `exported`, the car at that version if this register
 * ever had it; `deleted`, the car as it was deleted; and `imported`, the fields that a row of the
 * same version has changed since. `register` is a Map by number.
 */
export const findOrigins = async (db, rows, register) => {
  const [origins, sought] = [new Map(), new Map()];
  for (const { vin_number, [VERSION]: version } of rows.map(({ values }) => values)) {
    if (!version) continue;
    const stored = register.get(vin_number);
    const isCurrent = stored && versionOf(stored) === version;
    origins.set(vin_number, { exported: isCurrent ? stored : undefined, imported: [] });
    if (!isCurrent) sought.set(vin_number, { version, car: stored });
  }
  for await (const changes of sought.size > 0 ? history.changesToCars(db, CAR_ACTIONS) : []) {
    for (const { vin_number, action, before, note } of changes) {
      const [search, origin] = [sought.get(vin_number), origins.get(vin_number)];
      if (!search) continue;
      if (action === 'delete_vehicle' && !register.has(vin_number)) origin.deleted ??= before;
      if (note === noteFor(search.version)) origin.imported.push(...Object.keys(before));
      search.car = { ...search.car, ...before };
      if (versionOf(search.car) !== search.version) continue;
      origin.exported = search.car;
      sought.delete(vin_number);
    }
    if (sought.size === 0) break;
  }
  return origins;
};
