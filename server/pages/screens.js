// Home and Vehicle Detail as plain HTML, for the seconds before the app has arrived. Each gives its
// `body`, and the `description` that a link's preview shows.
import { recordRows, translateCountry, vinRemark } from '#rules';
import { markup } from './markup.js';

const lookupForm = (t, { typed, problem } = {}) => markup`<form action="/" role="search">
<label for="number">${t('search.label')}</label>
<input id="number" name="number" value="${typed}" placeholder="${t('search.example')}"
 data-problem="${problem}" autocomplete="off" autocorrect="off" autocapitalize="characters"
 spellcheck="false" enterkeyhint="search">
<button>${t('search.search')}</button>
${problem && markup`<p role="alert">${t(`problems.${problem}`)}</p>`}
</form>`;

const masthead = ({ t, clubName }, content) => ({
  description: t('home.tagline'),
  body: markup`<header class="masthead"><h1>${clubName}</h1><p>${t('home.tagline')}</p></header>
<main>${content}</main>`,
});

/** `lookup` is what was `typed` into the form, with its `problem`. */
export const home = (reader, lookup) => masthead(reader, lookupForm(reader.t, lookup));

/** For every screen that only the app can draw. */
export const loading = (reader) =>
  masthead(
    reader,
    markup`<h2>${reader.t('common.loading')}… <a href="/">${reader.t('common.home')}</a></h2>`,
  );

const row = ({ label, text }, t) =>
  markup`<div><dt>${label}</dt><dd class="${!text && 'blank'}">${text || t('vehicle.notRecorded')}</dd></div>`;

const record = (vehicle, rows, remark, t) => markup`<div class="plate">
<p class="caption">${t('vehicle.number')}</p><h2>${vehicle.vin_number}</h2><p>${vehicle.full_vin}</p>
</div>
${remark && markup`<p class="remark">${remark}</p>`}
<dl>${rows.map((one) => row(one, t))}</dl>`;

/** `vehicle` is missing where there is a `problem` with the number. */
export const vehicleDetail = ({ t, language, countries }, { vehicle, typedVin, problem }) => {
  const countryName = (stored) => translateCountry(countries, stored);
  const rows = vehicle ? recordRows(vehicle, { t, language, countryName }) : [];
  const facts = rows.filter(({ text }) => text).map(({ label, text }) => `${label}: ${text}`);
  const missing = problem && t(`problems.${problem}`);
  return {
    description: missing || facts.join(' · ') || t('home.tagline'),
    body: markup`<header><div class="bar">
<a href="/" aria-label="${t('common.back')}"><svg viewBox="0 0 24 24"><path d="m12 19-7-7 7-7M19 12H5"/></svg></a>
<h1>${t('titles.VehicleDetail')}</h1>
</div></header>
<main>
${vehicle ? record(vehicle, rows, vinRemark(vehicle, typedVin, t), t) : markup`<h2>${missing}</h2>`}
${lookupForm(t)}
</main>`,
  };
};
