import { fieldsOfKind, VEHICLE } from '@owners/rules';
import {
  FIELD_LABELS,
  formatDetails,
  pluralize,
  formatCount,
  formatPlace,
  formatValue,
} from '../format.js';
import { Notice } from './Page.jsx';
import { Changes, Table } from './Table.jsx';

const BAD = { Line: (row) => row.line, Cause: (row) => row.cause };
const CHANGED = { Number: (row) => row.vin_number, 'Old and new': (row) => <Changes {...row} /> };
const dateColumn = (field) => [
  FIELD_LABELS[field],
  (car) => <span className="date">{formatValue(car[field])}</span>,
];
const ADDED = {
  Number: (car) => car.vin_number,
  'Full VIN': (car) => formatValue(car.full_vin),
  ...Object.fromEntries(fieldsOfKind(VEHICLE, 'date').map(dateColumn)),
  Details: formatDetails,
  Place: (car) => formatValue(formatPlace(car)),
};

const Section = ({ title, total, rows, columns }) =>
  total > 0 && (
    <>
      <h3>
        {title}
        {total > rows.length && `: the first ${formatCount(rows.length)} of ${formatCount(total)}`}
      </h3>
      <Table label={title} columns={columns} rows={rows} />
    </>
  );

/** What a file would do. `children` are the ways to go on. */
export const ImportPreview = ({ report, children }) => {
  const { counts, ignored_columns, ignored_sheets } = report;
  return (
    <>
      <p role="status">
        <b>
          {formatCount(counts.added)} to add, {formatCount(counts.changed)} to change,{' '}
          {formatCount(counts.unchanged)} unchanged.
        </b>{' '}
        Nothing is saved yet.
      </p>
      {ignored_columns.length > 0 && <Notice>Ignored columns: {ignored_columns.join(', ')}</Notice>}
      {ignored_sheets.length > 0 && <Notice>Ignored sheets: {ignored_sheets.join(', ')}</Notice>}
      {counts.bad > 0 && (
        <Notice tone="bad">
          {pluralize(counts.bad, 'row')} cannot be read, so the file cannot be saved. Correct it in
          your spreadsheet program, and choose it again.
        </Notice>
      )}
      {children}
      <Section title="Bad rows" total={counts.bad} rows={report.bad} columns={BAD} />
      <Section
        title="Cars to change"
        total={counts.changed}
        rows={report.changed}
        columns={CHANGED}
      />
      <Section title="Cars to add" total={counts.added} rows={report.added} columns={ADDED} />
    </>
  );
};
