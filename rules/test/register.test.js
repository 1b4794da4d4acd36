import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { blankRecord, mapFields, openRegister, packRegister, VEHICLE } from '../index.js';

const words = fc.oneof(
  fc.constantFrom('', 'Grey', '__proto__', '#'),
  fc.string({ unit: 'binary' }),
);
const BY_KIND = {
  number: fc.integer({ min: 1, max: 20105 }),
  list: fc.array(words, { maxLength: 3 }),
};
const car = fc
  .record(mapFields(VEHICLE, ({ kind }) => BY_KIND[kind] ?? fc.option(words)))
  .chain((one) =>
    fc
      .constantFrom(null, 'SCEDT26T2BD000525', `SCEDT26T2BD0${`${one.vin_number}`.padStart(5, 0)}`)
      .map((full_vin) => ({ ...one, full_vin })),
  );
const asSent = (vehicles) => JSON.parse(JSON.stringify(packRegister(vehicles)));

const TWO = [
  { ...blankRecord(VEHICLE), vin_number: 7, options: ['Car cover'], country: 'Canada' },
  { ...blankRecord(VEHICLE), vin_number: 525, exterior: 'Stainless' },
];

test('every car comes out of a packed register as it went in, and no other', () => {
  fc.assert(
    fc.property(fc.uniqueArray(car, { selector: (one) => one.vin_number }), (cars) => {
      cars.sort((a, b) => a.vin_number - b.vin_number);
      const register = openRegister(asSent(cars.map((one) => ({ ...one, owner: 'Harper' }))));
      assert.equal(register.size, cars.length);
      assert.deepEqual(register.list(Object.keys(VEHICLE)), cars);
      for (const { vin_number } of cars) {
        for (const number of [vin_number, vin_number + 1]) {
          const expected = cars.find((one) => one.vin_number === number) ?? null;
          assert.deepEqual(register.find(number), expected);
        }
      }
    }),
    { seed: 1981 },
  );
});

test('anything but a whole register is refused', () => {
  for (const other of [null, '<html>', {}, { ok: true }, { gaps: [1], columns: {} }]) {
    assert.equal(openRegister(other), null);
  }
  for (const damage of [
    ({ gaps }) => gaps.pop(),
    ({ gaps }) => (gaps[1] = 0),
    ({ gaps }) => (gaps[1] = 20105),
    ({ columns }) => (columns.city = null),
    ({ columns }) => columns.country.rows.pop(),
    ({ columns }) => columns.country.values.pop(),
    ({ columns }) => (columns.country.values[0] = {}),
    ({ columns }) => (columns.country.rows[0] = 'length'),
    ({ columns }) => (columns.options.rows[0] = 0),
  ]) {
    const packed = asSent(TWO);
    damage(packed);
    assert.equal(openRegister(packed), null, String(damage));
  }
});

test('a register from a release with other fields still opens', () => {
  const packed = asSent(TWO);
  packed.columns.engine = packed.columns.exterior;
  delete packed.columns.options;
  assert.deepEqual(openRegister(packed).find(7), { ...TWO[0], options: [] });
});
