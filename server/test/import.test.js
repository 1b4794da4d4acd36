import assert from 'node:assert/strict';
import test from 'node:test';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeXlsx from 'write-excel-file/node';
import { importer, withoutVersions } from './support/importing.js';
import { readCase } from './support/index.js';

const clean = readCase('import/clean.csv').toString();
const cleanRows = Papa.parse(clean.trim()).data;
const xlsx = (...sheets) => writeXlsx(...sheets).toBuffer();

/** clean.csv as Excel holds it: numbers as numbers, and dates as dates in the format typed. */
const asExcelCell = (text) => {
  if (/^\d{4}-\d\d/.test(text)) {
    return {
      value: new Date(text),
      type: Date,
      format: text.length === 7 ? 'mmm\\-yy' : 'dd/mm/yyyy',
    };
  }
  return /^\d+$/.test(text) ? Number(text) : text || null;
};

test('clean.csv imports, exports as itself, and importing twice changes nothing', async (t) => {
  const { send, exported, visitor, office } = await importer(t);
  assert.deepEqual((await send(clean)).body.counts, { added: 4, changed: 0, unchanged: 0, bad: 0 });
  assert.equal(withoutVersions(await exported()), `\ufeff${clean.replaceAll('\n', '\r\n')}`);
  const state = async () => [
    await visitor.read('/vehicles/525'),
    await office.read('/admin/history'),
  ];
  const before = await state();
  assert.equal((await send(clean)).body.counts.unchanged, 4);
  assert.deepEqual(await state(), before);
});

test('each common way of saving clean.csv gives the same four cars', async (t) => {
  const { preview } = await importer(t);
  const { added } = await preview(clean);
  assert.equal(added.length, 4);
  const separated = (delimiter, options) => Papa.unparse(cleanRows, { delimiter, ...options });
  const excelRows = cleanRows.map((cells) => cells.map(asExcelCell));
  const ways = {
    'German Excel': readCase('import/same-from-german-excel.csv'),
    'typed by hand': readCase('import/same-typed-by-hand.csv'),
    'Unicode text': iconv.encode(separated('\t'), 'utf-16le', { addBOM: true }),
    'UTF-16, big end first': iconv.encode(clean, 'utf-16be', { addBOM: true }),
    'Windows-1252': iconv.encode(clean, 'cp1252'),
    'all quoted, with a sep line': `sep=;\r\n${separated(';', { quotes: true })}`,
    'a title with commas over tabs': `Register, as of June, 2024\n\n${separated('\t')}`,
    'old Mac line ends': clean.replaceAll('\n', '\r'),
    'decomposed accents': clean.normalize('NFD'),
    'numbers as floats': clean.replace(/^(\d+),/gm, '$1.0,'),
    'a repeated header': clean.replace('\n10234', `\n${cleanRows[0]}\n10234`),
    'XLSX of text': await xlsx(cleanRows),
    'XLSX with dates, after a cover sheet': await xlsx([
      { sheet: 'Cover', data: [['Club register']] },
      { sheet: 'Cars', data: [['Title'], [], ...excelRows] },
    ]),
  };
  for (const [way, file] of Object.entries(ways)) {
    const report = await preview(file);
    assert.deepEqual([report.added, report.bad], [added, []], `${way}: ${report.error?.message}`);
  }
  assert.deepEqual((await preview(ways['typed by hand'])).ignored_columns, ['Notes']);
});

test('bad rows are named by line and cause, and nothing is saved', async (t) => {
  const { send, db } = await importer(t);
  const { body } = await send(readCase('import/refused-bad-rows.csv'));
  assert.deepEqual(
    body.bad.map(({ line }) => line),
    [3, 4, 5, 6],
  );
  [/1 to 20105/, /no such date/, /repeats line 2/, /transmission/].forEach((cause, at) =>
    assert.match(body.bad[at].cause, cause),
  );
  assert.deepEqual([body.saved, await db('vehicles')], [false, []]);
});

test('day and month order is asked for when the file does not show it', async (t) => {
  const { send, preview, db } = await importer(t);
  const file = readCase('import/refused-ambiguous-dates.csv');
  assert.match((await send(file)).body.date_question, /Day and month can’t be told apart/);
  assert.deepEqual(await db('vehicles'), []);
  const firstDate = async (order) =>
    (await preview(file, `date_order=${order}`)).added[0].build_date;
  assert.deepEqual([await firstDate('dmy'), await firstDate('mdy')], ['1981-04-03', '1981-03-04']);
  assert.equal((await preview('vin,built\n1,13/04/1981\n2,04/13/1981')).bad[0].line, 3);
});

test('a file that cannot be read gets its cause', async (t) => {
  const { send } = await importer(t);
  for (const [file, cause] of [
    ['', /empty/],
    ['525,Black\n526,Grey', /No header row/],
    ['vin,city\n1,"Reno\n2,Austin', /Line 2 has a quotation mark/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS/],
    [(await xlsx(cleanRows)).subarray(0, 900), /damaged/],
  ]) {
    const { code, body } = await send(file);
    assert.equal(code, 'unreadable_file');
    assert.match(body.error.message, cause);
  }
});

test('files past the limits are refused', async (t) => {
  const { send } = await importer(t);
  const manyRows = ['vin', ...Array(100_001).fill('1')];
  // The zip's directory is what declares each part's unpacked size.
  const swollen = await xlsx(cleanRows);
  swollen.writeUInt32LE(101 * 1024 * 1024, swollen.indexOf('PK\x01\x02', 0, 'latin1') + 24);
  for (const [file, cause] of [
    [Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), /too large/],
    [manyRows.join('\n'), /more than 100,000 rows/],
    [await xlsx(manyRows.map((cell) => [cell])), /more than 100,000 rows/],
    [swollen, /unpacks to more than 100 MB/],
  ]) {
    const { code, body } = await send(file);
    assert.equal(code, 'too_large');
    assert.match(body.error.message, cause);
  }
  assert.equal((await send(manyRows.slice(0, -1).join('\n'))).body.counts.bad, 99_999);
});

test('gaps leave stored values, a move clears the place below, and history keeps the old', async (t) => {
  const { send, visitor, office } = await importer(t);
  await send(clean);
  const { body } = await send(
    'vin,built,interior,country,region,city\n525,1900-01-01,n/a,France,,\n4300,,,U.S.A.,NEVADA,\n9,,,us,nevada,RENO',
  );
  assert.deepEqual(body.counts, { added: 1, changed: 1, unchanged: 1, bad: 0 });
  const [entry] = (await office.read('/admin/history?vin_number=525')).items;
  assert.deepEqual(entry.before, {
    country: 'Germany',
    region: 'Nordrhein-Westfalen',
    city: 'Köln',
  });
  assert.deepEqual(entry.after, { country: 'France', region: null, city: null });
  assert.deepEqual(
    (await visitor.read('/locations?country=United States&region=Nevada&city=Reno')).items,
    [9, 4300],
  );
});

test('filling in a missing part of a place is no move', async (t) => {
  const { send, addCars, cars } = await importer(t);
  await addCars([
    { vin_number: 1, region: 'Ohio', city: 'Dayton' },
    { vin_number: 2, region: 'OH', city: 'Dayton' },
    { vin_number: 3, country: 'United States', city: 'Dayton' },
    { vin_number: 4, country: 'United Kingdom', region: 'Kent', city: 'Dover' },
    { vin_number: 5, country: 'United Kingdom', region: 'England', city: 'Leeds' },
    { vin_number: 6, country: 'United States', region: 'TX', city: 'Austin' },
  ]);
  await send('vin,country,state\n1,USA,\n2,USA,\n3,,OH\n4,England,\n5,Scotland,\n6,,Texas');
  assert.deepEqual(
    (await cars()).map(({ country, region, city }) => `${country}/${region}/${city}`),
    [
      ...Array(3).fill('United States/Ohio/Dayton'),
      'United Kingdom/Kent/Dover',
      'United Kingdom/Scotland/null',
      'United States/TX/Austin',
    ],
  );
});

test('the sheet and the columns can be chosen', async (t) => {
  const { send, preview } = await importer(t);
  const file = await xlsx([
    {
      sheet: 'Sold',
      data: [
        ['VIN', 'Colour', 'City'],
        [7, 'Red', 'Reno'],
      ],
    },
    {
      sheet: 'Kept',
      data: [
        ['Wagen-Nr.', 'Lack', 'City'],
        [8, 'Grey', 'Reno', 'Tan'],
      ],
    },
  ]);
  const first = await preview(file);
  assert.deepEqual([first.sheet, first.sheets], ['Sold', ['Sold', 'Kept']]);
  assert.deepEqual(first.columns[1], {
    number: 2,
    heading: 'Colour',
    field: 'exterior',
    example: 'Red',
  });
  const { body: asked } = await send(file, 'sheet=Kept');
  assert.deepEqual([asked.saved, asked.counts.added], [false, 0]);
  assert.match(asked.column_question, /No column is taken for the vehicle numbers/);

  const choices = 'column=1=vin_number&column=lack=exterior&column=City=ignore&column=4=interior';
  const [car] = (await preview(file, `sheet=Kept&${choices}`)).added;
  assert.deepEqual(
    [car.vin_number, car.exterior, car.city, car.interior],
    [8, 'Grey', null, 'Tan'],
  );
  for (const [query, cause] of [
    ['sheet=Lost', /no sheet "Lost"/],
    ['column=9=city', /no column "9"/],
    ['column=1=wheels', /one of: vin_number, /],
  ]) {
    assert.match((await preview(file, query)).error.message, cause);
  }
  const twice = 'vin,city,town\n1,a,b';
  assert.match((await preview(twice)).column_question, /"city" and "town" both mean city/);
  assert.equal((await preview(twice, 'column=town=city')).added[0].city, 'b');
});

test('bad cells and rows are left out only when that is asked for', async (t) => {
  const { send, cars, addCars } = await importer(t);
  await addCars([{ vin_number: 2, country: 'Canada', build_date: '1982' }]);
  const file = [
    'vin,built,colour,country,state',
    '1,1981,Red,,',
    '2,31/02/1981,Grey,#REF!,Texas',
    '1,1983,Blue,,',
    'Page 2,,,,',
  ].join('\n');
  assert.equal((await send(file)).body.saved, false);
  const { body } = await send(file, 'skip_bad=true');
  assert.deepEqual(
    body.bad.map(({ line, leaves_out }) => `${line} ${leaves_out}`),
    ['3 cells', '4 row', '5 row'],
  );
  assert.deepEqual(
    (await cars()).map((car) => [car.build_date, car.exterior, car.country, car.region]),
    [
      ['1981', 'Red', null, null],
      ['1982', 'Grey', 'Canada', null],
    ],
  );
});

test('only what was previewed is saved', async (t) => {
  const { send, preview, office } = await importer(t);
  const { plan } = await preview(clean);
  await office.put('/admin/vehicles/525', { interior: 'Grey' });
  assert.equal((await send(clean, `plan=${plan}`)).code, 'edit_conflict');
  assert.equal((await send(clean, `plan=${(await preview(clean)).plan}`)).body.saved, true);
});

test('an export keeps formula-like text as text, and imports back with no change', async (t) => {
  const { office, exported, send, cars } = await importer(t);
  const texts = [
    '=1+1',
    '+cmd',
    '-2',
    '@SUM(A1)',
    "'=kept",
    "'plain",
    'a "b", c; d',
    '="x"',
    'two  spaces',
    'non\u00a0breaking',
    'Köln 🚗',
  ];
  for (const [at, text] of texts.entries()) {
    await office.put(`/admin/vehicles/${at + 1}`, { exterior: text, options: [text], city: text });
  }
  const csv = await exported();
  assert.deepEqual(
    Papa.parse(csv)
      .data.flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
  assert.deepEqual((await send(csv)).body.changed, []);

  const fresh = await importer(t);
  await fresh.send(csv);
  assert.deepEqual(await fresh.cars(), await cars());
});
