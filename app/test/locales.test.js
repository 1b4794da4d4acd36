import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../src/locales';
import english from '../src/locales/en.json';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const keysWithBlanks = (words) =>
  flatten(words).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]);

test.each(['de', 'fr'])('%s has every key, with the same blanks to fill', async (language) => {
  const { translation } = await LANGUAGES[language].load();
  expect(keysWithBlanks(translation)).toEqual(keysWithBlanks(english));
});

test('every key that the code names exists', () => {
  const folder = join(__dirname, '../src');
  const named = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(join(folder, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
  const known = flatten(english).map(([key]) => key.replace(/_other$/, ''));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !known.includes(key))).toEqual([]);
});
