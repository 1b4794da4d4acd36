import { PLACE_LEVELS, VEHICLE } from './fields.js';
import { pathTo } from './locations.js';

/**
 * A car's record as Vehicle Detail and the server's page both show it: `{name, label, text}` for
 * each row, with no `text` where nothing is recorded. The number and VIN stand above these rows.
 */
export const recordRows = (vehicle, { t, formatDate }) => {
  const formats = {
    date: formatDate,
    text: (text) => text,
    choice: (choice) => t(`vehicle.${choice}`),
    list: (entries) => entries.join(', '),
  };
  const row = (name, text) => [{ name, label: t(`vehicle.${name}`), text }];
  return Object.entries(VEHICLE).flatMap(([field, { kind }]) => {
    if (field === PLACE_LEVELS[0]) return row('place', pathTo(vehicle).reverse().join(', '));
    return kind in formats ? row(field, vehicle[field] && formats[kind](vehicle[field])) : [];
  });
};
