import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readNumber } from '#rules';
import { readClub } from '../models/club.js';
import { vehiclePage } from './vehiclePage.js';

/** Answers `/car/:number` from the web app that is built in `folder`. */
export const serveVehiclePage =
  ({ db, memory }, folder) =>
  async (request, response, next) => {
    const number = readNumber(request.params.number);
    if (!number) return next();
    // Read each time, as the other pages are, so that it always names the files that are there.
    const [shell, translations, club] = await Promise.all([
      readFile(join(folder, 'index.html'), 'utf8'),
      readFile(join(folder, 'words.json')).then(JSON.parse),
      readClub(db),
    ]);
    const language = request.acceptsLanguages(Object.keys(translations)) || 'en';
    const vehicle = memory.register.find(number);
    const words = translations[language];
    return response
      .set({ 'Cache-Control': 'no-cache', Vary: 'Accept-Language' })
      .send(vehiclePage({ shell, language, words, club, number, vehicle }));
  };
