// The page for a car's link: the app's own, with the public record already in it. It is drawn like
// Vehicle Detail, which takes its place, and it is what a link's preview is made from.
import escape from 'escape-html';
import { recordRows, translateClub, translateCountry, VEHICLE_FIELDS } from '#rules';

class Markup extends String {}

/** A template that escapes every value, but for what it made itself. */
const markup = (parts, ...values) => {
  const write = (value) => (value instanceof Markup ? value : escape(value ?? ''));
  return new Markup(
    String.raw({ raw: parts }, ...values.map((one) => [one].flat().map(write).join(''))),
  );
};

const BACK = markup`<path d="m12 19-7-7 7-7M19 12H5"/>`;
const SEARCH = markup`<path d="m21 21-4.34-4.34"/><circle cx="11" cy="11" r="8"/>`;

const iconLink = (address, label, icon) =>
  markup`<a href="${address}" aria-label="${label}"><svg viewBox="0 0 24 24">${icon}</svg></a>`;

/** 1981, 1981-03 or 1981-03-17, as precisely as it is known. */
const formatDate = (date, language) => {
  const [, month, day] = date.split('-');
  if (!month) return date;
  const parts = { year: 'numeric', month: 'long', day: day && 'numeric', timeZone: 'UTC' };
  return new Date(date).toLocaleDateString(language, parts);
};

const head = (title, description) => markup`<title>${title}</title>
<meta name="description" content="${description}">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">`;

const row = ({ label, text }, t) =>
  text
    ? markup`<div><dt>${label}</dt><dd>${text}</dd></div>`
    : markup`<div><dt>${label}</dt><dd class="blank">${t('vehicle.notRecorded')}</dd></div>`;

const record = (vehicle, rows, t) => markup`<div class="plate">
<p class="caption">${t('vehicle.number')}</p><h2>${vehicle.vin_number}</h2><p>${vehicle.full_vin}</p>
</div>
<dl>${rows.map((one) => row(one, t))}</dl>`;

const body = (vehicle, rows, t) => {
  const forApp = vehicle && Object.fromEntries(VEHICLE_FIELDS.map((name) => [name, vehicle[name]]));
  return markup`<div id="served" data-vehicle="${JSON.stringify(forApp ?? null)}">
<header><div>
${iconLink('/', t('common.back'), BACK)}
<h1>${t('titles.VehicleDetail')}</h1>
${iconLink('/search', t('titles.VinSearch'), SEARCH)}
</div></header>
<main>${vehicle ? record(vehicle, rows, t) : markup`<h2>${t('problems.no_record')}</h2>`}</main>
</div>`;
};

/** `shell` is the app's index.html, and `words` its translation. `vehicle` may be missing. */
export const vehiclePage = ({ shell, language, words, club, number, vehicle }) => {
  const t = (key) => key.split('.').reduce((within, part) => within[part], words);
  const formats = {
    t,
    formatDate: (date) => formatDate(date, language),
    countryName: (stored) => translateCountry(words.countries, stored),
  };
  const rows = vehicle ? recordRows(vehicle, formats) : [];
  const title = `${t('common.number').replace('{{number}}', number)} · ${translateClub(club, t).name}`;
  const facts = rows.filter(({ text }) => text).map(({ label, text }) => `${label}: ${text}`);
  const description = vehicle ? facts.join(' · ') || t('home.tagline') : t('problems.no_record');
  // Through functions, since a "$" in a replacing string has a meaning.
  return shell
    .replace(/<html lang="\w*"/, `<html lang="${language}"`)
    .replace(/<title>.*<\/title>/, () => head(title, description))
    .replace(/<noscript>.*<\/noscript>/, () => body(vehicle, rows, t));
};
