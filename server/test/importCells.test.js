import assert from 'node:assert/strict';
import test from 'node:test';
import { findTable } from '../import/columns.js';
import { readRecords } from '../import/records.js';

const BAD = Symbol('a bad row');

const read = (...rows) => readRecords(findTable([{ read: () => ({ rows }) }]));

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
      '17-Mar|03/04|29662|1981-13|30 Feb 1981|spring 1981|c. 1981|1981?|1981-1982|2981|juin',
      BAD,
    ),
    ['5/5/99', '1999-05-05'],
    ['5/5/05', '2005-05-05'],
  ]));

test('numbers', () =>
  check('vin_number', [
    ...all('4300|04300|#4300|No. 4300|4300.0|4300,00|4,300|4.300|="04300"|\'04300|D-4300', 4300),
    ...all('52.5|5/6|-5|1.02E+04|Total: 4|4 or 5|0|unknown', BAD),
    ['5.000', 5000],
  ]));

test('transmissions and countries', () => {
  check('transmission', [
    ...all('M|5-speed|5 spd manual|Manual (5 speed)|M/T', 'manual'),
    ...all('A|Auto.|3-speed automatic|Automatik', 'automatic'),
    ['manual to automatic', BAD],
  ]);
  check('country', [
    ...all('USA|us|U.S.A.|united states of america|États-Unis', 'United States'),
    ...all('UK|Great Britain|GBR', 'United Kingdom'),
    ...all('Deutschland|GERMANY', 'Germany'),
    ['Atlantis', 'Atlantis'],
    ...all('#REF!|#####', BAD),
  ]);
});

test('a column headed "VIN" is the number, unless it holds full VINs beside the numbers', () => {
  const vin = 'SCEDT26T2BD000525';
  assert.deepEqual(read(['No.', 'VIN'], ['1', '525']).records, [{ vin_number: 525 }]);
  assert.deepEqual(read(['No.', 'VIN'], ['525', vin]).records, [
    { vin_number: 525, full_vin: vin },
  ]);
  assert.match(read(['No.', 'VIN'], ['1', vin]).bad[0].cause, /does not end in this car’s number/);
});

test('a row with more cells than the header is not read out of step', () => {
  const { bad } = read(['vin', 'options', 'city'], ['1', 'Rack', 'Stripes', 'Reno']);
  assert.match(bad[0].cause, /more cells than the header/);
});
