// The shape of what rules/register.js packs.
import { z } from 'zod';
import { mapFields, VEHICLE } from '#rules';
import { count, maybe, numbers, shape } from './answers.js';

const { vin_number, ...fields } = VEHICLE;

const column = ({ kind }) =>
  shape({ values: z.array(maybe), rows: z.array(kind === 'list' ? numbers : count) });

export const packedRegister = shape({
  gaps: numbers.meta({ description: 'Each car’s number less the one before it' }),
  columns: shape(mapFields(fields, column)).meta({
    description:
      'For each field, its distinct values and each car’s index into them. A # that ends a VIN stands for the car’s five-digit number',
  }),
});
