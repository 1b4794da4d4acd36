// The parts of any import, whatever its table holds. Each takes what `useImport` gives.
import { useState } from 'react';
import { useData } from '../api/data.js';
import { formatCount, pluralize } from '../format.js';
import { Checkbox, Field } from './Form.jsx';
import { Failure, Notice } from './Page.jsx';
import { Table } from './Table.jsx';

const STEPS = { reading: 'Reading the file…', checking: 'Checking the rows…', saving: 'Saving…' };
const IGNORE = 'ignore';

const Progress = ({ uploaded }) => {
  const { data } = useData('/admin/import', null, { refetchInterval: 200 });
  const step = Object.keys(STEPS).indexOf(data?.step);
  return (
    <label className="progress" role="status">
      {STEPS[data?.step] ?? 'Sending the file…'}
      <progress max={4} value={step === -1 ? uploaded : step + 1} />
    </label>
  );
};

/** `ifLost` says what to do when the answer to saving never came. */
export const FileChooser = ({ importing, ifLost }) => {
  const { file, open, choose, isPending, uploaded, error, answerLost } = importing;
  const take = ({ target }) => {
    if (target.files[0]) open(target.files[0]);
    // So that the same file, once corrected, can be chosen again.
    target.value = '';
  };
  const isFinal = !file?.bytes || ['unreadable_file', 'too_large'].includes(error?.code);
  return (
    <>
      <div className="tools">
        <label className="button main">
          Choose a file
          <input type="file" accept=".csv,.tsv,.txt,.xlsx" disabled={isPending} onChange={take} />
        </label>
        <span className="text">{file?.name}</span>
        {isPending && <Progress uploaded={uploaded} />}
      </div>
      <Failure error={answerLost ? { message: ifLost } : error} onRetry={isFinal ? null : choose} />
    </>
  );
};

/** Nothing can tell a code page from the text alone, but a person can at a glance. */
export const EncodingChoice = ({ importing: { lastReport, choices, reread } }) => {
  // In a fixed order, since the report lists the one in use first.
  const [readings] = useState(lastReport.readings);
  if (readings.length === 0) return null;
  return (
    <fieldset>
      <legend>This file was not saved as Unicode. Which line is spelled right?</legend>
      {readings.map(({ encoding, words }) => (
        <Checkbox
          key={encoding}
          type="radio"
          name="encoding"
          checked={choices.encoding === encoding}
          onChange={() => reread({ encoding })}
        >
          <span>
            <b>{words.join(', ')}</b> <span className="quiet">({encoding})</span>
          </span>
        </Checkbox>
      ))}
      <p className="quiet">If none is, save the file as CSV UTF-8 or XLSX and choose it again.</p>
    </fieldset>
  );
};

/**
 * Saves what is previewed. While it cannot, it says why: the first of `obstacles`, or one of its
 * own.
 */
export const SaveButton = ({
  importing: { report, lastReport, choices, save },
  obstacles,
  children,
}) => {
  const reason = [
    lastReport.readings.length > 0 &&
      !choices.encoding &&
      'First choose the line that is spelled right.',
    lastReport.column_question && 'First choose what the columns hold.',
    lastReport.counts.bad > 0 &&
      !choices.skip_bad &&
      'First correct the bad rows, or leave them out.',
    ...obstacles,
  ].find(Boolean);
  return (
    <div className="tools">
      <button className="main" disabled={!report || Boolean(reason)} onClick={save}>
        {children}
      </button>
      <span className="quiet">{reason}</span>
    </div>
  );
};

/** The sheet, and what each column is taken for. `labels` names each field that one can be. */
export const ReadingChoices = ({ importing: { lastReport, choices, reread }, labels }) => {
  if (!lastReport || lastReport.saved) return null;
  const { sheets, columns, column_question } = lastReport;
  const sheet = choices.sheet ?? lastReport.sheet;
  const chosen = Object.fromEntries((choices.column ?? []).map((one) => one.split('=')));
  const take = (number, field) => {
    const others = Object.entries(chosen).filter(
      ([, one]) => [IGNORE, 'notes'].includes(one) || one !== field,
    );
    const all = { ...Object.fromEntries(others), [number]: field };
    reread({ column: Object.entries(all).map((pair) => pair.join('=')) });
  };
  return (
    <>
      <h3>How the file is read</h3>
      {column_question && <Notice tone="waiting">{column_question}</Notice>}
      <div className="columns">
        {sheet && (
          <Field
            as="select"
            label="Sheet"
            value={sheet}
            onChange={({ target }) => reread({ sheet: target.value, column: [], date_order: null })}
          >
            {sheets.map((name) => (
              <option key={name} value={name}>
                {name}
              </option>
            ))}
          </Field>
        )}
        {sheet === lastReport.sheet &&
          columns.map(({ number, heading, field, example }) => (
            <Field
              key={number}
              as="select"
              label={`“${heading}”`}
              hint={example ?? 'Empty'}
              value={chosen[number] ?? field ?? IGNORE}
              onChange={({ target }) => take(number, target.value)}
            >
              {Object.entries({ ...labels, [IGNORE]: 'Ignore this column' }).map(([one, label]) => (
                <option key={one} value={one}>
                  {label}
                </option>
              ))}
            </Field>
          ))}
      </div>
    </>
  );
};

/** One of a report's lists, which may be only the first of `total`. */
export const ReportList = ({ title, total, items, columns, children }) =>
  total > 0 && (
    <>
      <h3>
        {title}
        {total > items.length &&
          `: the first ${formatCount(items.length)} of ${formatCount(total)}`}
      </h3>
      {children}
      <Table label={title} columns={columns} rows={items} />
    </>
  );

const BAD = { Line: (row) => row.line, Cause: (row) => row.cause };
const LEFT_OUT = { 'Left out': (row) => (row.leaves_out === 'row' ? 'The row' : 'These cells') };

export const BadLines = ({ importing: { lastReport, choices, choose } }) => {
  const { counts, bad } = lastReport;
  return (
    <ReportList
      title="Bad rows"
      total={counts.bad}
      items={bad}
      columns={choices.skip_bad ? { ...BAD, ...LEFT_OUT } : BAD}
    >
      <Notice tone={choices.skip_bad ? 'waiting' : 'bad'}>
        {pluralize(counts.bad, 'row')} cannot be read in full. Correct the file in your spreadsheet
        program and choose it again, or:
        <Checkbox
          checked={Boolean(choices.skip_bad)}
          onChange={({ target }) => choose({ skip_bad: target.checked })}
        >
          Leave out the cells and rows listed here, and save the rest
        </Checkbox>
      </Notice>
    </ReportList>
  );
};
