import { PLACE_LEVELS, VEHICLE } from './fields.js';
import { pathTo } from './locations.js';

/** `names` is one of the app's tables of countries, by their stored names. */
export const translateCountry = (names, stored) =>
  Object.prototype.hasOwnProperty.call(names, stored) ? names[stored] : stored;

/**
 * A car's record as Vehicle Detail and the server's page both show it: `{name, label, text}` for
 * each row, with no `text` where nothing is recorded. The number and VIN stand above these rows.
 */
export const recordRows = (vehicle, { t, formatDate, countryName }) => {
  const formats = {
    date: formatDate,
    text: (text, { namesCountry }) => (namesCountry ? countryName(text) : text),
    choice: (choice) => t(`vehicle.${choice}`),
    list: (entries) => entries.join(', '),
  };
  const row = (name, text) => [{ name, label: t(`vehicle.${name}`), text }];
  return Object.entries(VEHICLE).flatMap(([field, rule]) => {
    const value = vehicle[field];
    if (field === PLACE_LEVELS[0]) {
      const place = { ...vehicle, [field]: value && countryName(value) };
      return row('place', pathTo(place).reverse().join(', '));
    }
    return rule.kind in formats ? row(field, value && formats[rule.kind](value, rule)) : [];
  });
};
