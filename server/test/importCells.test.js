import assert from 'node:assert/strict';
import test from 'node:test';
import { REGISTER_LAYOUT } from '../import/columns.js';
import { isLost, listBadLines } from '../import/reading/rows.js';
import { findTable } from '../import/reading/table.js';
import { decideDateOrder, readRecords } from '../import/records.js';
import { placeName } from '../services/placeNames.js';

const BAD = Symbol('a bad row');

const tableOf = (rows, choices) => {
  const read = () => rows.map((cells, at) => ({ line: at + 1, cells, width: cells.length }));
  return findTable([{ read }], REGISTER_LAYOUT, choices);
};
const recordsIn = (table) => {
  const { order, question } = decideDateOrder(table);
  const rows = readRecords(table, order);
  const records = rows.filter((row) => !isLost(row)).map(({ values }) => values);
  return { records, bad: listBadLines(rows), dateQuestion: question };
};
const read = (...rows) => recordsIn(tableOf(rows));
const rowsOf = (text) => text.split('|').map((line) => line.split(';'));

const check = (field, examples) => {
  for (const [typed, expected] of examples) {
    const rows =
      field === 'vin_number'
        ? [[field], [typed]]
        : [
            ['vin_number', field],
            ['1', typed],
          ];
    const { records, bad, dateQuestion } = read(...rows);
    assert.deepEqual(
      [bad.length > 0 ? BAD : records[0][field], dateQuestion],
      [expected, null],
      typed,
    );
  }
};

const all = (spellings, expected) => spellings.split('|').map((typed) => [typed, expected]);

test('dates', () =>
  check('build_date', [
    ...all(
      '17/03/1981|3-17-81|1981/3/17|17-Mar-81|March 17th, 1981|17. März 1981|17 mars 1981',
      '1981-03-17',
    ),
    ...all(
      '19810317|1981-03-17T23:30:00-08:00|3/17/1981 12:00 AM|Tuesday, March 17, 1981|81-03-17',
      '1981-03-17',
    ),
    ...all("Sep-81|Sept. '81|9/1981|09/81|1981-09-00|septembre 1981|1981 Sep", '1981-09'),
    ...all('1982|1982.0|82|1982-00-00', '1982'),
    ...all('0000-00-00|00/00/0000|1/0/1900|1899-12-30|9999-12-31|1970-01-01|0|?|N/A', undefined),
    ...all(
      '17-Mar|03/04|29662|1981-13|30 Feb 1981|spring 1981|c. 1981|1981?|1981-1982|2981|juin|6/13/1905',
      BAD,
    ),
    ['5/5/99', '1999-05-05'],
    ['5/5/05', '2005-05-05'],
  ]));

test('numbers', () =>
  check('vin_number', [
    ...all(
      '4300|04300|#4300|No. 4300|4300.0|4300,00|4,300|4.300|="04300"|\'04300|D-4300|4.300E+03',
      4300,
    ),
    ...all('52.5|5/6|-5|1.02E+04|Total: 4|4 or 5|0|unknown', BAD),
    ...all('VIN: 4300|Car #4300|Nr. 4300|Nº 4300|BD004300|SCE DT26T 2BD 004300', 4300),
    ...all('Page 2|p. 2|Updated March 2019|© 2019|4 cars|v2|Printed on 06.01.2019', BAD),
    ...all('Updated August 2019|TOTAL ENTRIES 10234', BAD),
    ['5.000', 5000],
  ]));

test('transmissions and countries', () => {
  check('transmission', [
    ...all('M|5-speed|5 spd manual|Manual (5 speed)|M/T', 'manual'),
    ...all('A|Auto.|3-speed automatic|Automatik', 'automatic'),
    ['manual to automatic', BAD],
  ]);
  for (const [typed, name] of [
    ...all('USA|us|U.S.A.|united states of america|États-Unis', 'United States'),
    ...all('UK|Great Britain|GBR|Wales|N. Ireland', 'United Kingdom'),
    ...all('Deutschland|GERMANY', 'Germany'),
    ['Atlantis', 'Atlantis'],
  ]) {
    assert.equal(placeName('country', typed), name);
  }
});

test('a spreadsheet’s errors are bad, and any real language is not', () =>
  check('city', [
    ...all('#REF!|#####|#DIV/0!|#NAME?|#BEZUG!|#SPILL!|Err:502', BAD),
    ...'Łódź|SÃO PAULO|L’Haÿ-les-Roses|Москва|東京|Hòa Bình|Aukštadvaris|Tír na nÓg|Reno?|?grey|Galvañ|“Gold”|4×4'
      .split('|')
      .map((text) => [text, text]),
  ]));

test('a total beside its label is no car', () => {
  const { records, bad } = read(...rowsOf('Owner;VIN|Page;525|Total:;4'));
  assert.deepEqual([records, bad.length], [[{ vin_number: 525 }], 1]);
});

test('a column that only counts the rows is not the number, unless it is chosen', () => {
  const outcome = (text, column) => {
    const table = tableOf(rowsOf(text), { column });
    return table.question ? 'asks' : `${recordsIn(table).records.map((one) => one.vin_number)}`;
  };
  for (const [text, expected, column] of [
    ['No.;Car;Colour|1;525;Red|2;4300;Grey|3;77;Tan', '525,4300,77'],
    ['No.;Car;Colour|1;DMC-12;Red|2;DMC-12;Grey|3;DMC-12;Tan', 'asks'],
    ['#;Colour|4.;Red|1.;Grey|2.;Tan', 'asks'],
    ['No.;Colour|1;Red|2;Grey', '1,2', ['No.=vin_number']],
    ['No.;Car|1;525|2;4300', '1,2', ['1=vin_number']],
    ['No.;VIN|1;525|2;4300', '1,2', ['1=vin_number']],
    ['No.;Chassis|1;525|2;4300', '525,4300'],
    ['No.;VIN|1;SCEDT26T2BD000525', '525'],
    ['No.;Car|1207;525|88;4300', 'asks'],
    ['No.;Colour|601;Red|602;Grey', '601,602'],
    ['No.;Colour|1;Red|525;Grey', '1,525'],
    ['VIN;Colour|1;Red|2;Grey', '1,2'],
  ]) {
    assert.equal(outcome(text, column), expected, text);
  }
});

test('a column headed "VIN" is the number, unless it holds full VINs beside the numbers', () => {
  const vin = 'SCEDT26T2BD000525';
  assert.deepEqual(read(['No.', 'VIN'], ['1', '525']).records, [{ vin_number: 525 }]);
  assert.deepEqual(read(['No.', 'VIN'], ['525', vin]).records, [
    { vin_number: 525, full_vin: vin },
  ]);
  assert.match(
    read(['No.', 'VIN'], ['526', vin]).bad[0].cause,
    /does not end in this car’s number/,
  );
});

test('a row with more cells than the header is not read out of step', () => {
  const { bad } = read(['vin', 'options', 'city'], ['1', 'Rack', 'Stripes', 'Reno']);
  assert.match(bad[0].cause, /more cells than the header/);
});

test('"No." beside "Last 5 of VIN" is not taken for the car without asking', () => {
  assert.match(
    tableOf(rowsOf('No.;Last 5 of VIN|112;00525|87;04300')).question,
    /Both "No." and "Last 5 of VIN"/,
  );
  assert.deepEqual(read(...rowsOf('No.;Last 5 of VIN|1;00525')).records, [{ vin_number: 525 }]);
});
