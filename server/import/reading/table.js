// Finds the table in a file: its sheet, its header row, and what each column is taken for.
import { LIMITS } from '#rules';
import { fold } from '../../search/fold.js';
import { unreadable } from './limits.js';

const HEADER_WITHIN = 50;
const IGNORE = 'ignore';

/** The same for every way of writing a heading, also with a remark such as "(dd/mm/yyyy)". */
export const headingKey = (heading) =>
  fold(heading.slice(0, 100).split('(')[0]).replace(/[_*:]/g, '');

const fieldFinder = ({ fields, headings }) => {
  const byHeading = new Map([
    ...fields.map((field) => [headingKey(field), field]),
    ...Object.entries(headings).flatMap(([field, list]) =>
      list.split(', ').map((heading) => [headingKey(heading), field]),
    ),
  ]);
  // "Colour (interior)" is not the colour, so the remark is tried as part of the heading first.
  return (heading) =>
    byHeading.get(headingKey(heading.replaceAll('(', ' '))) ?? byHeading.get(headingKey(heading));
};

const outranks = (a, b) => {
  const at = a.findIndex((value, index) => value !== b[index]);
  return a[at] > b[at];
};

/** The row that is most like a header: by a key column, then known headings, then mere words. */
const findHeader = (sheets, layout) => {
  const fieldFor = fieldFinder(layout);
  let best = null;
  for (const sheet of sheets) {
    sheet.read(HEADER_WITHIN).forEach((row, at) => {
      const cells = row.cells.slice(0, LIMITS.importColumns);
      const fields = cells.map(fieldFor);
      const hasKey = fields.some((field) => layout.keys.includes(field));
      const filled = cells.filter(Boolean);
      // Taking a first record for the header would lose it.
      if (!hasKey && (filled.length < 2 || filled.some((cell) => /[\d@]/.test(cell)))) return;
      const rank = [hasKey, !sheet.hidden, fields.filter(Boolean).length, !hasKey && filled.length];
      if (!best || outranks(rank, best.rank)) best = { sheet, at, fields, rank };
    });
  }
  return best;
};

const chooseSheets = (sheets, name) => {
  if (name === undefined) return sheets;
  const chosen = sheets.filter((sheet) => sheet.name?.trim().toLowerCase() === name.toLowerCase());
  if (chosen.length === 0) throw unreadable(`The file has no sheet "${name}".`);
  return chosen;
};

/** From choices such as "2=city" or "Notes=ignore" to each chosen column's field, or null. */
const readChoices = (choices, headings, layout) =>
  new Map(
    choices.map((choice) => {
      const [, column = choice, field] = choice.match(/^(.*?)\s*=\s*(\w*)$/s) ?? [];
      const at = /^\d+$/.test(column)
        ? Number(column) - 1
        : headings.findIndex((heading) => heading.toLowerCase() === column.toLowerCase());
      if (headings[at] === undefined) throw unreadable(`The file has no column "${column}".`);
      if (field !== IGNORE && !layout.fields.includes(field)) {
        const known = [...layout.fields, IGNORE].join(', ');
        throw unreadable(`After "${column}=" must come one of: ${known}.`);
      }
      return [at, field === IGNORE ? null : field];
    }),
  );

const askAboutRepeat = ({ fields, labels }, { repeatable }) => {
  const repeat = fields.findIndex(
    (field, at) => field && field !== repeatable && fields.indexOf(field) < at,
  );
  if (repeat === -1) return null;
  const first = labels[fields.indexOf(fields[repeat])];
  return `The columns "${first}" and "${labels[repeat]}" both mean ${fields[repeat]}. Choose one to ignore.`;
};

/**
 * `layout` describes what is looked for:
 * - `fields`: what a column can be taken for. Each is also its own heading
 * - `headings`: other headings for each field, as "a, b, c"
 * - `keys`: the fields of which a table needs one, and `keyName`: what to call them
 * - `repeatable`, optional: a field that several columns may fill
 * - `settle(table, chosen)`, optional: gives `{fields, question?}` where headings alone mislead.
 *   It leaves alone the columns in the Map `chosen`
 *
 * `choices` are the administrator's `{sheet?, column?}`. While the table has a `question`, its rows
 * are not to be read.
 */
export const findTable = (sheets, layout, { sheet: sheetName, column: choices = [] } = {}) => {
  const header = findHeader(chooseSheets(sheets, sheetName), layout);
  if (!header) {
    throw unreadable(
      `No header row was found in the first ${HEADER_WITHIN} lines. The column of ${layout.keyName} needs a heading such as "${layout.keys[0]}".`,
    );
  }
  const { sheet, at } = header;
  const rows = sheet.read();
  const { cells: named, width: typedWidth } = rows[at];
  // A repeated header is no record.
  const body = rows
    .slice(at + 1)
    .filter(({ cells }) => named.some((one, column) => one !== cells[column]));
  // A worksheet's cells cannot slip, so any beyond the header are columns with no heading.
  const width =
    typedWidth ?? rows.slice(at).reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from(
    { length: Math.min(width, LIMITS.importColumns) },
    (_, column) => named[column] ?? '',
  );
  const chosen = readChoices(choices, headings, layout);
  const taken = new Set([...chosen.values()].filter((field) => field !== layout.repeatable));
  const found = (column) => (taken.has(header.fields[column]) ? null : header.fields[column]);
  const table = {
    sheet: sheet.name ?? null,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    headings,
    labels: headings.map((heading, column) => heading || `column ${column + 1} (no heading)`),
    fields: headings.map((_, column) => (chosen.has(column) ? chosen.get(column) : found(column))),
    body,
  };
  Object.assign(table, layout.settle?.(table, chosen));
  table.question ??= table.fields.some((field) => layout.keys.includes(field))
    ? askAboutRepeat(table, layout)
    : `No column is taken for the ${layout.keyName}. Choose the one that holds them.`;
  return table;
};

/** How a table was read, as a report gives it. */
export const describeTable = ({ sheet, sheets, headings, labels, fields, body, question }) => {
  const columns = headings.flatMap((heading, at) => {
    const example = body.find(({ cells }) => cells[at])?.cells[at].slice(0, 40) ?? null;
    if (!heading && !example) return [];
    return { number: at + 1, heading: labels[at], field: fields[at] ?? null, example };
  });
  return {
    sheet,
    sheets,
    columns,
    column_question: question,
    ignored_columns: columns.filter(({ field }) => !field).map(({ heading }) => heading),
    ignored_sheets: sheets.filter((name) => name !== sheet),
  };
};
