import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import test from 'node:test';
import iconv from 'iconv-lite';
import { REGISTER_LAYOUT } from '../import/columns.js';
import { readRows } from '../import/reading/rows.js';
import { readSheets } from '../import/reading/sheets.js';
import { findTable } from '../import/reading/table.js';
import { numberReader } from '../import/reading/workbookNumbers.js';
import { readSharedStrings, readWorksheet } from '../import/reading/worksheet.js';
import { listElements } from '../import/reading/xml.js';
import { readRecords } from '../import/records.js';
import { RESULTS, tallyCars } from './cases/import/results.js';
import { importer } from './support/importing.js';
import { casePath, runCommand } from './support/index.js';

test('every sample file has its result', () => {
  const files = readdirSync(casePath('import')).filter((name) => /\.(csv|xlsx)$/.test(name));
  assert.deepEqual(Object.keys(RESULTS).sort(), files.sort());
});

for (const [name, { refused, encoding, fields, cars = {} }] of Object.entries(RESULTS)) {
  test(`${name}, through the command`, async (t) => {
    const club = await importer(t);
    const words = [
      'import',
      casePath(`import/${name}`),
      ...(encoding ? ['--encoding', encoding] : []),
    ];
    const { code, output } = await runCommand(dirname(club.context.file), words);
    assert.equal(code, refused ? 1 : 0, output);
    assert.match(output, refused ?? /added/);
    await club.context.memory.catchUp();
    assert.deepEqual(tallyCars(await club.cars(), fields), cars);
  });
}

const asFile = (cities, encoding) =>
  iconv.encode(
    ['VIN,City', ...cities.map((city, at) => `${at + 500},${city}`)].join('\r\n'),
    encoding,
  );

const citiesIn = async (cities, encoding) => {
  const { sheets } = await readSheets(asFile(cities, encoding));
  return readRecords(findTable(sheets, REGISTER_LAYOUT)).map(({ values }) => values.city);
};

test('Windows-1252 is read, however short the file', async () => {
  const cities = `Orléans|Rhône|São Paulo|Paraíba|Guimarães|Girón|A Coruña|Tromsø|Næstved|Forlì|
    Liège|Gießen|Åre|Hyères|Île-de-France|Hafnarfjörður|Jyväskylä|Mâcon|L’Haÿ|O’Brien|Galvañ|?grey|Marcq-en-Barœul`;
  const all = cities.split(/\|\s*/);
  for (const some of [all, ...all.map((city) => [city])]) {
    assert.deepEqual(await citiesIn(some, 'cp1252'), some);
  }
});

test('for any usual code page, one of the readings on offer shows the right words', async () => {
  for (const [encoding, cities] of Object.entries({
    cp1250: 'Łódź Gdańsk Plzeň Přerov Győr Brăila Dębica Budějovice',
    cp850: 'München Köln Montréal Malmö',
    macintosh: 'München Orléans',
    cp1251: 'Москва',
    cp1253: 'Αθήνα',
    cp1254: 'İstanbul Muğla Eskişehir',
    cp1257: 'Šiauliai Cēsis',
  })) {
    for (const city of cities.split(' ')) {
      const { readings } = await readSheets(asFile(['Reno', city], encoding));
      assert.ok(
        readings.some(({ words }) => words[0] === city),
        city,
      );
    }
  }
  for (const file of [asFile(['Reno'], 'cp1252'), asFile(['Łódź'], 'utf-8')]) {
    assert.deepEqual((await readSheets(file)).readings, []);
  }
});

test('the command names the encoding and prints the words, and refuses an unknown one', async (t) => {
  const { context, send } = await importer(t);
  const run = (...more) =>
    runCommand(dirname(context.file), [
      'import',
      casePath('import/central-european.csv'),
      '--dry-run',
      ...more,
    ]);
  assert.match((await run()).output, /Read as windows-1252.*Wroc³aw.*windows-1250: .*Wrocław/s);
  assert.match((await run('--encoding', 'klingon')).output, /no encoding "klingon"/);
  assert.equal((await send('vin\n1', 'encoding=klingon')).code, 'invalid_input');
});

test('a worksheet’s cells read as the spreadsheet shows them', async () => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$-407]mmm\\ yy"/>
    <numFmt numFmtId="165" formatCode="&quot;Body &quot;00000;[Red]0"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/><xf numFmtId="16"/></cellXfs></styleSheet>`;
  const strings = await readSharedStrings([
    '<sst><si/><si><r><t>Gold</t></r> <r><t> &amp; Tan</t></r><rPh><t>guide</t></rPh></si></sst>',
  ]);
  const shared = {
    strings,
    readNumber: numberReader(await listElements([styles]), false),
    cellCount: 0,
  };
  // One character at a time, since a part may be unpacked in pieces of any size.
  const read = async (rows, more = '') =>
    (
      await readWorksheet(
        `<x:worksheet><sheetData>${rows}</sheetData>${more}</x:worksheet>`,
        shared,
      )
    ).map(({ cells }) => cells);
  for (const [cell, text] of [
    ['t="s"><v>1</v>', 'Gold & Tan'],
    ['t="inlineStr"><is><t>a_x000D_b &#128663; &#246;</t></is>', 'a\rb 🚗 ö'],
    ['><v>524.99999999999989</v>', '525'],
    ['s="1"><v>29661.9999999999</v>', '1981-03-17'],
    ['s="1" t="d"><v>1981-03-17T00:00:00</v>', '1981-03-17'],
    ['s="1"><v>81</v>', '81'],
    ['s="2"><v>29830</v>', '1981-09'],
    ['s="4"><v>46465</v>', '19-Mar'],
    ['s="3"><v>4300</v>', '4300'],
    ['t="str"><f>A1</f><v>Reno</v>', 'Reno'],
    ['><f>A1</f><v/>', '#VALUE!'],
  ]) {
    assert.deepEqual(await read(`<row r="2"><c r="B2" ${cell}</c></row>`), [['', text]]);
  }
  const row = (...values) => `<row>${values.map((one) => `<c><v>${one}</v></c>`).join('')}</row>`;
  assert.deepEqual(
    await read(row(1, 2, '') + row('', '', 3) + row(''), '<mergeCell ref="A1:B3"/>'),
    [
      ['1', '2'],
      ['1', '', '3'],
    ],
  );
});

test('the reading serves any table of headings', async () => {
  const layout = {
    fields: ['email', 'last_name'],
    headings: { last_name: 'surname' },
    keys: ['email'],
    keyName: 'e-mail addresses',
  };
  const { sheets } = await readSheets(Buffer.from('Members\nSurname;E-mail\nn/a; Kim@example.org'));
  const readers = { email: (text) => text.toLowerCase(), last_name: String };
  const [{ line, values }] = readRows(findTable(sheets, layout), readers);
  assert.deepEqual([line, values], [3, { email: 'kim@example.org' }]);
});
