// What any import of a spreadsheet is asked, and answers, whatever its table holds.
import { z } from 'zod';
import { count, maybe, shape, string } from './answers.js';
import { blankAsAbsent, name } from './inputs.js';

export const importChoices = z.object({
  dry_run: z.stringbool().default(false),
  sheet: blankAsAbsent(name).meta({ description: 'The name of the worksheet to read' }),
  column: z
    .preprocess((given) => [given ?? []].flat(), z.array(name))
    .optional()
    .meta({
      description: 'A column’s number or heading, `=`, and a field or `ignore`. May be repeated',
    }),
  skip_bad: z.stringbool().default(false).meta({ description: 'Leaves out what `bad` lists' }),
  plan: blankAsAbsent(name).meta({ description: 'A preview’s `plan`: saves only that' }),
});

export const importReading = shape({
  saved: z.boolean(),
  sheet: maybe,
  sheets: z.array(string),
  columns: z.array(shape({ number: count, heading: string, field: maybe, example: maybe })),
  column_question: maybe,
  ignored_columns: z.array(string),
  ignored_sheets: z.array(string),
  bad: z.array(shape({ line: count, cause: string, leaves_out: z.enum(['row', 'cells']) })),
  plan: string,
});
