import { PLACE_LEVELS, VEHICLE } from './fields.js';
import { pathTo } from './locations.js';
import { readFullVin } from './vin.js';

/** `names` is one of the app's tables of countries, by their stored names. */
export const translateCountry = (names, stored) =>
  Object.prototype.hasOwnProperty.call(names, stored) ? names[stored] : stored;

/** 1981, 1981-03 or 1981-03-17 in words, as precisely as it is known. */
const formatDate = (date, language) => {
  const [, month, day] = date.split('-');
  if (!month) return date;
  const parts = { year: 'numeric', month: 'long', day: day && 'numeric', timeZone: 'UTC' };
  return new Date(date).toLocaleDateString(language, parts);
};

/** What to say when a car was found by a whole VIN that its record does not confirm. */
export const vinRemark = ({ full_vin }, typedVin, t) => {
  const vin = readFullVin(typedVin ?? '');
  return (
    vin && vin !== full_vin && t(full_vin ? 'vehicle.vinDiffers' : 'vehicle.vinUnknown', { vin })
  );
};

/** A browser tab's title. Home has no `screen`. */
export const pageTitle = (screen, clubName) => (screen ? `${screen} · ${clubName}` : clubName);

/**
 * A car's record as Vehicle Detail and the server's page both show it: `{name, label, text}` for
 * each row, with no `text` where nothing is recorded. The number and VIN stand above these rows.
 */
export const recordRows = (vehicle, { t, language, countryName }) => {
  const formats = {
    date: (date) => formatDate(date, language),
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
