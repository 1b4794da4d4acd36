// What the web app needs beyond Expo's export: fonts, a manifest and the server's words.
import { createHash } from 'node:crypto';
import { appendFileSync, cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { ROOT } from './run.js';

const APP = join(ROOT, 'app');
const SCRIPTS = '_expo/static/js/web';
const readJson = (path) => JSON.parse(readFileSync(path));

const WEIGHTS = [400, 500, 700];
const ALPHABETS = /roboto-(latin|latin-ext|cyrillic|greek|vietnamese)-\d+-normal\.woff2/;

/** A face for each weight and alphabet. A browser fetches only those that its text needs. */
const addFonts = (folder) => {
  for (const weight of WEIGHTS) {
    const sheet = createRequire(join(APP, 'index.js')).resolve(`@fontsource/roboto/${weight}.css`);
    for (const face of readFileSync(sheet, 'utf8').match(/@font-face {[^}]+}/g)) {
      const [name] = face.match(ALPHABETS) ?? [];
      if (!name) continue;
      const file = join(dirname(sheet), 'files', name);
      const hash = createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16);
      const address = `/assets/fonts/${basename(name, '.woff2')}.${hash}.woff2`;
      const [range] = face.match(/unicode-range:[^;]+/);
      cpSync(file, join(folder, address));
      appendFileSync(
        join(folder, 'page.css'),
        `@font-face{font-family:Roboto;font-weight:${weight};font-display:swap;src:url(${address});${range}}\n`,
      );
    }
  }
};

const addManifest = (folder) => {
  const { icon, web } = readJson(join(APP, 'app.json')).expo;
  cpSync(join(APP, icon), join(folder, 'icon.png'));
  const manifest = {
    start_url: '/',
    display: 'standalone',
    theme_color: web.themeColor,
    background_color: web.themeColor,
    icons: ['any', 'maskable'].map((purpose) => ({
      src: '/icon.png',
      sizes: '1024x1024',
      type: 'image/png',
      purpose,
    })),
  };
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
};

/** For the server's pages. English is first, for a browser with no preference. */
const addWords = (folder) => {
  const locales = join(APP, 'src/locales');
  const translations = { en: null };
  for (const file of readdirSync(locales).filter((name) => /^\w\w\.json$/.test(name))) {
    const language = basename(file, '.json');
    const { club, common, home, problems, search, titles, vehicle } = readJson(join(locales, file));
    const script = readdirSync(join(folder, SCRIPTS)).find((name) =>
      name.startsWith(`${language}-`),
    );
    translations[language] = {
      words: { club, common, home, problems, search, titles, vehicle },
      countries: language === 'en' ? {} : readJson(join(locales, 'countries', file)),
      script: script && `/${SCRIPTS}/${script}`,
    };
  }
  writeFileSync(join(folder, 'words.json'), JSON.stringify(translations));
};

/** Expo puts the script last. At the top, it is asked for while the page is still arriving. */
const moveScriptUp = (folder) => {
  const file = join(folder, 'index.html');
  writeFileSync(
    file,
    readFileSync(file, 'utf8').replace(/(<title>.*)(<script.*<\/script>)/s, '$2$1'),
  );
};

export const completeExport = (folder) => {
  addFonts(folder);
  addManifest(folder);
  addWords(folder);
  moveScriptUp(folder);
};
