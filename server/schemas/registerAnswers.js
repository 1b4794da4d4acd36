// The shapes of the back office's answers about places and imports.
import { z } from 'zod';
import { PLACE_LEVELS } from '#rules';
import { count, maybe, shape, string, values } from './answers.js';

const level = z.enum(PLACE_LEVELS);

export const renamedPlace = shape({
  name: string,
  cars: count,
  joins: count.meta({ description: 'The cars that were already there: above 0 for a merge' }),
});

export const twinPlaces = shape({
  within: z.array(string).meta({ description: 'The country and region that they lie in' }),
  places: z.array(shape({ name: string, cars: count })),
});

export const placeMerge = shape({
  id: count,
  level,
  country: maybe,
  region: maybe,
  city: maybe,
  name: string,
});

export const importReport = shape({
  saved: z.boolean(),
  counts: shape({ added: count, changed: count, unchanged: count, bad: count }),
  added: z.array(values),
  changed: z.array(shape({ vin_number: count, before: values, after: values })),
  bad: z.array(shape({ line: count, cause: string })),
  ignored_columns: z.array(string),
  ignored_sheets: z.array(string),
  date_question: maybe,
  plan: string,
});

export const importProgress = shape({ step: z.enum(['reading', 'checking', 'saving']).nullable() });
