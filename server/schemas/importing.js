// What any import of a spreadsheet is asked, and answers, whatever its table holds.
import iconv from 'iconv-lite';
import { z } from 'zod';
import { count, maybe, shape, string } from './answers.js';
import { blankAsAbsent, name } from './inputs.js';

export const importChoices = z.object({
  dry_run: z.stringbool().default(false),
  encoding: blankAsAbsent(name.refine(iconv.encodingExists)).meta({
    description: 'Any name that iconv-lite knows. Without it, text is Unicode or else Windows-1252',
  }),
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
  encoding: maybe,
  readings: z.array(shape({ encoding: string, words: z.array(string) })).meta({
    description:
      'If the text is not Unicode: its accented words as `encoding`, and then the usual others, read them',
  }),
  sheet: maybe,
  sheets: z.array(string),
  columns: z.array(shape({ number: count, heading: string, field: maybe, example: maybe })),
  column_question: maybe,
  ignored_columns: z.array(string),
  ignored_sheets: z.array(string),
  bad: z.array(shape({ line: count, cause: string, leaves_out: z.enum(['row', 'cells']) })),
  plan: string,
});
