// The shapes of the back office's answers about places and imports.
import { z } from 'zod';
import { PLACE_LEVELS } from '#rules';
import { count, maybe, shape, string, values } from './answers.js';
import { importReading } from './importing.js';

const level = z.enum(PLACE_LEVELS);

export const renamedPlace = shape({
  name: string,
  cars: count,
  joins: count.meta({ description: 'The cars that were already there: above 0 for a merge' }),
});

export const twinPlaces = shape({
  within: z.array(string).meta({ description: 'The country and region that they lie in' }),
  places: z.array(shape({ name: string, cars: count })),
  suggestion: string,
});

export const placeMerge = shape({
  id: count,
  level,
  country: maybe,
  region: maybe,
  city: maybe,
  name: string,
});

const firstOf = (item) => shape({ total: count, items: z.array(item) });

export const importReport = importReading.extend({
  counts: shape({ added: count, changed: count, unchanged: count, bad: count }),
  added: z.array(values),
  changed: z.array(
    shape({ vin_number: count, before: values, after: values, changed_on_both_sides: z.boolean() }),
  ),
  conflicts: firstOf(
    shape({
      vin_number: count,
      register: values.nullable().meta({ description: 'Null for a car that was deleted' }),
      file: values,
    }),
  ),
  kept_newer: firstOf(shape({ vin_number: count, register: values, file: values })).meta({
    description: 'Values that were not edited in the file, and that the register has changed since',
  }),
  stays_deleted: firstOf(count),
  spellings: firstOf(shape({ level, typed: string, kept: string, cars: count })),
  date_question: maybe,
});

export const importProgress = shape({ step: z.enum(['reading', 'checking', 'saving']).nullable() });
