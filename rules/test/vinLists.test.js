import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { checkNumbers, HIGHEST_NUMBER, readNumbers } from '../index.js';

const read = (typed) => checkNumbers(typed) ?? readNumbers(typed);

test('a list reads as a list, however its cars are written and divided', () => {
  const car = fc.tuple(
    fc.integer({ min: 1, max: HIGHEST_NUMBER }),
    fc.constantFrom(
      String,
      (number) => `No. ${number}`,
      (number) => `#${String(number).padStart(5, '0')}`,
      (number) => `SCEDT26T6CD0${String(number).padStart(5, '0')}`,
    ),
  );
  const cars = fc.uniqueArray(car, { minLength: 1, selector: ([number]) => number });
  fc.assert(
    fc.property(cars, fc.constantFrom(', ', ';', '\n', ' and ', ' & ', ' / '), (list, between) => {
      const typed = list.map(([number, write]) => write(number)).join(between);
      assert.deepEqual(
        read(typed),
        list.map(([number]) => number),
      );
    }),
    { seed: 1981 },
  );
});

test('what could be one car or two is asked about, and a slip is no car', () => {
  for (const [typed, expected] of [
    ['12, 345', [12, 345]],
    ['12,345', 'ambiguous_numbers'],
    ['No. 12 345', 'ambiguous_numbers'],
    ['10.234', [10234]],
    ['525,4410', [525, 4410]],
    ['45 678', [45, 678]],
    ['10234 10235 10236 12', [10234, 10235, 10236, 12]],
    ['SCE DT26T 2BD 000525', [525]],
    ['D002498, No525, N° 7', [2498, 525, 7]],
    ['1981 DMC-12', 'invalid_number'],
    ['1981 DeLorean', 'invalid_number'],
    ['12-15', 'invalid_number'],
    ['525, soon', 'invalid_number'],
    ['525, 20106', 'invalid_number'],
  ]) {
    assert.deepEqual(read(typed), expected, typed);
  }
});
