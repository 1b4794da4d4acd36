// Answers each of the app's addresses with the app's index.html, and a first screen inside it.
import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { pageTitle, readFullVin, readNumber, translateClub, VEHICLE_FIELDS } from '#rules';
import { readClub } from '../models/club.js';
import { markup } from './markup.js';
import { home, loading, vehicleDetail } from './screens.js';

/** It goes inside each page, since a file of its own would cost a round trip. */
export const PAGE_STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8').replace(
  /\s+/g,
  ' ',
);

/** The club and the app's words, in the language that the browser asks for. */
const readerOf = async (request, db, folder) => {
  const translations = JSON.parse(await readFile(join(folder, 'words.json')));
  const language = request.acceptsLanguages(Object.keys(translations)) || 'en';
  const { words, ...more } = translations[language];
  const t = (key, values) =>
    key
      .split('.')
      .reduce((within, part) => within[part], words)
      .replace(/{{(\w+)}}/g, (_, name) => values[name]);
  const club = await readClub(db);
  const clubName = translateClub(club, translations.en.words.club, t).name;
  return { ...more, language, t, club, clubName };
};

const lookUp = (register, typed) => {
  const number = readNumber(typed);
  const vehicle = number && register.find(number);
  return { typed, number, vehicle, problem: !vehicle && (number ? 'no_record' : 'invalid_number') };
};

const writePage = (shell, reader, { body, description }, { number, vehicle } = {}) => {
  const { t, language, script, club, clubName } = reader;
  const title = pageTitle(number && t('common.number', { number }), clubName);
  const head = markup`<title>${title}</title>
${script && markup`<link rel="preload" as="script" href="${script}">`}
<meta name="description" content="${description}">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">`;
  const record = vehicle && Object.fromEntries(VEHICLE_FIELDS.map((name) => [name, vehicle[name]]));
  const known = JSON.stringify({ club, vehicle: record });
  // The replacements are functions, since a "$" in a replacing string has a meaning.
  return shell
    .replace(/<html lang="\w*"/, `<html lang="${language}"`)
    .replace(/<title>.*<\/title>/, () => `${head}<style>${PAGE_STYLE}</style>`)
    .replace(
      /<noscript>.*<\/noscript>/,
      () => markup`<div id="served" data-known="${known}">${body}</div>`,
    );
};

const BY_LANGUAGE = { 'Cache-Control': 'no-cache', Vary: 'Accept-Language' };

/** `folder` holds the built web app. */
export const servePage =
  ({ db, memory }, folder) =>
  async (request, response) => {
    const { path, query } = request;
    const inPath = path.match(/^\/car\/([^/]+)\/?$/)?.[1];
    const typed = inPath ? unescape(inPath) : path === '/' && query.number;
    const lookup = typeof typed === 'string' ? lookUp(memory.register, typed) : undefined;
    if (!inPath && lookup?.vehicle) {
      const vin = readFullVin(typed);
      return response.redirect(303, `/car/${lookup.number}${vin ? `?vin=${vin}` : ''}`);
    }
    // Read each time, so that the page always names the files that are there.
    const shell = await readFile(join(folder, 'index.html'), 'utf8');
    const reader = await readerOf(request, db, folder);
    const screen = inPath
      ? vehicleDetail(reader, { ...lookup, typedVin: String(query.vin ?? '') })
      : (path === '/' ? home : loading)(reader, lookup);
    return response.set(BY_LANGUAGE).send(writePage(shell, reader, screen, inPath && lookup));
  };

/** The build's manifest under the club's name, which is what a home screen shows. */
export const serveManifest =
  ({ db }, folder) =>
  async (request, response) => {
    const manifest = JSON.parse(await readFile(join(folder, 'manifest.json')));
    const { clubName } = await readerOf(request, db, folder);
    response.set(BY_LANGUAGE).json({ ...manifest, name: clubName });
  };
