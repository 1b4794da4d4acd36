import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import fc from 'fast-check';
import * as rules from '../index.js';

fc.configureGlobal({ seed: 1981 });
const cases = JSON.parse(readFileSync(new URL('cases/vin-input.json', import.meta.url)));

for (const { typed, number } of cases) {
  test(`${JSON.stringify(typed)} reads as ${number}`, () => {
    assert.equal(rules.readNumber(typed), number);
  });
}

test('a number reads the same bare, padded, as JSON or at the end of a VIN', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: rules.HIGHEST_NUMBER }), (number) => {
      const padded = String(number).padStart(5, '0');
      for (const input of [number, `${number}`, `#${padded}`, `vin: scedt26t6cd0-${padded}`]) {
        assert.equal(rules.readNumber(input), number);
      }
    }),
  );
});

test('a JSON number must be an integer in range', () => {
  for (const input of [5.25, -5, 0, 20106, NaN, null, [525], true]) {
    assert.equal(rules.readNumber(input), null);
  }
});

test('a search is for a number only when it can be nothing else', () => {
  const labelled = [
    'No. 525',
    'no 525',
    'Nr.525',
    'VIN 525',
    'VIN: 525',
    'n° 525',
    '№525',
    'Nº 525',
  ];
  for (const typed of [
    ...labelled,
    ' 525',
    '#00525',
    'DMC #525',
    'D000525',
    '５２５',
    'sce dt26t2bd000525',
  ]) {
    assert.equal(rules.numberSearchedFor(typed), 525, typed);
  }
  for (const typed of ['0', '20106', 'No. 20106', 'SCEDT26T6CD01023X']) {
    assert.deepEqual([rules.isNumberSearch(typed), rules.numberSearchedFor(typed)], [true, null]);
  }
  const ids = ['harper4821', 'no4821', 'vin4821', 'featherstone10234'];
  const addresses = ['525@example.org', 'a1b2c3@d4e5f6.010234'];
  for (const typed of [...ids, ...addresses, 'Harp3r', 'Alexander Hamilt0n', 'No', '#', '..', '']) {
    assert.deepEqual([rules.isNumberSearch(typed), rules.numberSearchedFor(typed)], [false, null]);
  }
});

test('check digits agree with known VINs', () => {
  for (const vin of ['SCEDT26T6CD010234', 'SCEDT26T2BD000525', '1M8GDM9AXKP042788']) {
    assert.equal(rules.checkDigit(vin), vin[8]);
  }
  assert.equal(rules.checkDigit('SCEDT26T2BDO00525'), null);
});

test('characters are code points, after NFC and trimming', () => {
  assert.equal(rules.countCharacters('  e\u0301🚗\n'), 2);
  assert.equal(rules.checkMessage('🚗'.repeat(250)), null);
  assert.equal(rules.checkMessage('🚗'.repeat(251)), 'too_long');
  assert.equal(rules.checkMessage(' \n'), 'required');
  assert.equal(rules.checkMessage('two\nlines'), null);
  assert.equal(rules.checkMessage('half \ud83d'), 'bad_characters');
  assert.equal(rules.checkName('two\nlines'), 'bad_characters');
});

test('dates keep their precision and must exist', () => {
  for (const date of ['1981', '1981-03', '1984-02-29']) assert.equal(rules.checkDate(date), null);
  for (const date of ['1981-13', '1981-02-29', '1981-00', '1981-03-00', '81', '17.03.1981']) {
    assert.equal(rules.checkDate(date), 'invalid_date', date);
  }
  assert.equal(rules.checkDate('2981'), 'future_date');
});

test('a view holds name, VINs and released fields, and nothing else', () => {
  const member = { id: 'x', first_name: 'A', last_name: 'B', vins: [5], login_id: 'secret' };
  for (const field of rules.RELEASABLE_FIELDS) member[field] = field;
  fc.assert(
    fc.property(fc.subarray(rules.RELEASABLE_FIELDS), fc.boolean(), (released, viewerIsBlocked) => {
      const shown = released.filter((f) => !viewerIsBlocked || !['email', 'phone'].includes(f));
      assert.deepEqual(
        Object.keys(rules.releasedView({ ...member, released }, { viewerIsBlocked })),
        ['id', 'first_name', 'last_name', 'vins', ...shown],
      );
    }),
  );
});

test('text with nothing to see is empty, and joiners inside real text stay', () => {
  const invisible = fc.constantFrom(
    ...' \u200b\u200d\u2060\u3164\uffa0\u115f\ufe0f\u00ad\u{e0041}',
  );
  fc.assert(
    fc.property(fc.string({ unit: invisible }), (blank) => {
      assert.deepEqual(
        [rules.checkName(blank), rules.checkMessage(blank)],
        ['required', 'required'],
      );
      assert.equal(rules.optional(rules.checkPhone)(blank), null);
    }),
  );
  for (const real of ['علی\u200cزاده', 'ශ්\u200dරී', '👩\u200d🔧', '❤\ufe0f']) {
    assert.deepEqual([rules.checkName(real), rules.tidy(real)], [null, real]);
  }
});

test('a pile of combining marks is refused without being normalised', (t) => {
  const normalizing = t.mock.method(String.prototype, 'normalize');
  const checks = Object.entries(rules).filter(([name]) => /^check(?!Digit)/.test(name));
  for (const marks of ['\u0301\u0323', '\u0301\uff9e']) {
    for (const [name, check] of checks) assert.ok(check(`a${marks.repeat(2000)}`), name);
  }
  assert.equal(rules.checkName(`a${'\u0301\u0323'.repeat(20)}`), 'bad_characters');
  assert.equal(normalizing.mock.callCount(), 0);
});
