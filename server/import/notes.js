// A car's private notes, from any number of a file's columns.
import { checkUpdate, describeProblem, tidy } from '#rules';
import { withoutApostrophe } from './reading/rows.js';
import { VERSION } from './versions.js';

export const NOTES = 'notes';

const textOf = (cell = '') => withoutApostrophe(tidy(cell));

/** The text in the column that an export heads "notes". It is undefined if the file has none. */
export const exportedNotes = ({ fields, headings }, { cells }) => {
  const at = fields.findIndex((field, column) => field === NOTES && headings[column] === NOTES);
  return at === -1 ? undefined : textOf(cells[at]);
};

/**
 * Puts the notes in a row's values. An export's own column replaces them, as any field's does. Each
 * other column adds a line such as "Owner: Jo", unless the notes have that line already.
 */
export const readNotes = (table, row, stored) => {
  const { fields, headings, labels } = table;
  const own = exportedNotes(table, row);
  const replaces = own || (own === '' && row.values[VERSION]);
  const start = replaces ? own : (stored?.notes ?? '');
  const added = fields
    .map(
      (field, at) =>
        field === NOTES && headings[at] !== NOTES && [labels[at], textOf(row.cells[at])],
    )
    .flatMap((cell) => (cell?.[1] ? cell.join(': ') : []))
    .filter((line) => !`\n${start}\n`.includes(`\n${line}\n`));
  if (!replaces && added.length === 0) return;
  const notes = [start, ...added].filter(Boolean).join('\n') || null;
  const problem = notes && checkUpdate(notes);
  if (!problem) row.values.notes = notes;
  else
    row.problems.push({
      field: NOTES,
      cause: `the car’s note ${describeProblem(problem, checkUpdate.most)}`,
    });
};
