// An import's report, as lines for a terminal.

const shown = (value) => JSON.stringify(value);

const withRest = ({ total, items }, describe) => [
  ...items.map(describe),
  ...(total > items.length ? [`And ${total - items.length} more.`] : []),
];

const describeChange = ({ vin_number, before, after, changed_on_both_sides }) => {
  const fields = Object.keys(after).map((f) => `${f} ${shown(before[f])} → ${shown(after[f])}`);
  const note = changed_on_both_sides ? ' (also changed in the register since the export)' : '';
  return `No. ${vin_number}: ${fields.join(', ')}${note}`;
};

const describeConflict = ({ vin_number, register, file }) => {
  if (!register) return `No. ${vin_number}: edited in the file, but deleted from the register`;
  const fields = Object.keys(file).map(
    (f) => `${f} is ${shown(register[f])} in the register and ${shown(file[f])} in the file`,
  );
  return `No. ${vin_number}: ${fields.join(', ')}`;
};

const describeSpelling = ({ typed, kept, cars }) =>
  `${shown(typed)} is stored as ${shown(kept)} (${cars === 1 ? '1 car' : `${cars} cars`})`;

const badLines = ({ counts, bad }, ending = () => '') =>
  withRest(
    { total: counts.bad, items: bad },
    (one) => `Line ${one.line}: ${one.cause}${ending(one)}`,
  );

const describeReading = ({
  sheet,
  columns,
  ignored_columns,
  ignored_sheets,
  readings: [used, ...others],
}) => {
  const taken = columns.filter(({ field }) => field);
  return Object.entries({
    [`The file is not Unicode. Read as ${used?.encoding}, it has`]: used?.words ?? [],
    ...Object.fromEntries(
      others.map(({ encoding, words }) => [`  With --encoding ${encoding}`, words]),
    ),
    Sheet: sheet ? [sheet] : [],
    Columns: taken.map(({ heading, field }) =>
      heading === field ? field : `${heading} = ${field}`,
    ),
    'Ignored columns': ignored_columns,
    'Ignored sheets': ignored_sheets,
  }).flatMap(([title, names]) => (names.length > 0 ? `${title}: ${names.join(', ')}` : []));
};

/** What keeps the file from being saved, each with the option that settles it. */
export const listObstacles = (report, { skip_bad, keep }) => {
  const { counts, conflicts, column_question, date_question } = report;
  const lines = [];
  if (column_question) {
    lines.push(`${column_question} Use --column HEADING=vin_number or --column HEADING=ignore.`);
  }
  if (counts.bad > 0 && !skip_bad) {
    lines.push(...badLines(report), 'Correct these, or leave them out with --skip-bad.');
  }
  if (date_question) {
    lines.push(`${date_question} Choose with --date-order dmy or --date-order mdy.`);
  } else if (conflicts.total > 0 && !keep) {
    lines.push(
      ...withRest(conflicts, describeConflict),
      'Both sides changed these since the export. Choose with --keep register or --keep file.',
    );
  }
  return lines;
};

/** How the file was read and, unless it is `blocked`, what came of it. */
export const describeImport = (report, { dry_run, keep }, blocked) => {
  if (blocked) return describeReading(report);
  const { counts, changed } = report;
  const summary = `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged.`;
  return [
    ...describeReading(report),
    ...badLines(report, ({ leaves_out }) => ` Left out: the ${leaves_out}.`),
    ...withRest(report.spellings, describeSpelling),
    ...withRest(report.stays_deleted, (number) => `No. ${number}: stays deleted`),
    ...withRest(report.conflicts, (one) => `${describeConflict(one)}. The ${keep}’s stands.`),
    ...withRest(
      report.kept_newer,
      (one) => `${describeConflict(one)}. The register’s is newer, and stands.`,
    ),
    ...changed.filter((one) => dry_run || one.changed_on_both_sides).map(describeChange),
    dry_run ? `Dry run, nothing saved: ${summary}` : summary,
  ];
};
