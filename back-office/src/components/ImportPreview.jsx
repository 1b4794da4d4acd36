import { fieldsOfKind, mapFields, VEHICLE } from '@owners/rules';
import {
  FIELD_LABELS,
  formatDetails,
  formatCount,
  formatNumbers,
  formatPlace,
  formatValue,
} from '../format.js';
import {
  BadLines,
  EncodingChoice,
  ReadingChoices,
  ReportList,
  SaveButton,
} from './ImportSteps.jsx';
import { Filter, Notice } from './Page.jsx';
import { Changes } from './Table.jsx';

const COLUMN_LABELS = {
  ...mapFields(VEHICLE, (_, field) => FIELD_LABELS[field]),
  notes: FIELD_LABELS.notes,
  row_version: 'Version of an exported row',
};
const DATE_ORDERS = [
  ['dmy', 'Day first (31/12)'],
  ['mdy', 'Month first (12/31)'],
];
const SIDES = [
  ['register', 'Keep the register’s'],
  ['file', 'Take the file’s'],
];

const CONFLICTS = {
  Number: (row) => row.vin_number,
  'In the register': ({ register }) => (register ? <Changes after={register} /> : 'Deleted'),
  'In the file': ({ file }) => <Changes after={file} />,
};
const CHANGED = {
  Number: (row) => row.vin_number,
  'Old and new': (row) => (
    <>
      <Changes {...row} />
      {row.changed_on_both_sides && (
        <div className="quiet">Also changed in the register since the export.</div>
      )}
    </>
  ),
};
const SPELLINGS = {
  'In the file': (row) => row.typed,
  'Stored as': (row) => formatValue(row.kept),
  Cars: (row) => formatCount(row.cars),
};
const dateColumn = (field) => [
  FIELD_LABELS[field],
  (car) => <span className="date">{formatValue(car[field])}</span>,
];
const ADDED = {
  Number: (car) => car.vin_number,
  'Full VIN': (car) => formatValue(car.full_vin),
  ...Object.fromEntries(fieldsOfKind(VEHICLE, 'date').map(dateColumn)),
  Details: (car) => (
    <>
      {formatDetails(car)}
      <div className="text quiet">{car.notes}</div>
    </>
  ),
  Place: (car) => formatValue(formatPlace(car)),
};

const Summary = ({ importing: { lastReport } }) => {
  const { counts, ignored_columns, ignored_sheets, stays_deleted } = lastReport;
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
      {stays_deleted.total > 0 && (
        <Notice>
          Deleted since the export, and not brought back: {formatNumbers(stays_deleted.items)}.
        </Notice>
      )}
    </>
  );
};

/** What a file would do to the register, and the ways to go on. */
export const ImportPreview = ({ importing }) => {
  const { lastReport, choices, choose, reread, error } = importing;
  const { counts, conflicts, spellings, column_question, date_question } = lastReport;
  const isRead = !error && !column_question && !date_question;
  return (
    <>
      <EncodingChoice importing={importing} />
      {date_question && (
        <Notice tone="waiting">{date_question} Which comes first in this file?</Notice>
      )}
      {(date_question || choices.date_order) && (
        <Filter
          label="Order of dates"
          options={DATE_ORDERS}
          value={choices.date_order}
          onChange={(date_order) => reread({ date_order })}
        />
      )}
      {isRead && <Summary importing={importing} />}
      <SaveButton
        importing={importing}
        obstacles={[
          date_question && 'First choose the order of dates.',
          conflicts.total > 0 && !choices.keep && 'First choose which values stand.',
          counts.added + counts.changed === 0 && 'There is nothing to save.',
        ]}
      >
        Save to the register
      </SaveButton>
      {isRead && (
        <>
          <BadLines importing={importing} />
          <ReportList title="Changed on both sides" {...conflicts} columns={CONFLICTS}>
            <Notice tone="waiting">
              Since the export, these were changed both in the register and in the file. Choose
              which stand.
            </Notice>
            <Filter
              label="Which values stand"
              options={SIDES}
              value={choices.keep}
              onChange={(keep) => choose({ keep })}
            />
          </ReportList>
        </>
      )}
      <ReadingChoices importing={importing} labels={COLUMN_LABELS} />
      {isRead && (
        <>
          <ReportList title="Places stored under another name" {...spellings} columns={SPELLINGS} />
          <ReportList
            title="Newer in the register, and kept"
            {...lastReport.kept_newer}
            columns={CONFLICTS}
          />
          <ReportList
            title="Cars to change"
            total={counts.changed}
            items={lastReport.changed}
            columns={CHANGED}
          />
          <ReportList
            title="Cars to add"
            total={counts.added}
            items={lastReport.added}
            columns={ADDED}
          />
        </>
      )}
    </>
  );
};
