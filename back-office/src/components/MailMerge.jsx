// The server sends no mail, so the administrator's own mail program writes to many people at once.
import dayjs from 'dayjs';
import Papa from 'papaparse';
import { saveFile } from '../api/client.js';

export const saveMergeFile = (name, rows) => {
  // Without the byte order mark, Excel reads UTF-8 as the local code page.
  const csv = `\ufeff${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;
  saveFile(new Blob([csv], { type: 'text/csv' }), `${name}-${dayjs().format('YYYY-MM-DD')}.csv`);
};

/** Stands for each column of a merge file in a letter: `{{first_name}}`. */
export const placeholders = (...columns) =>
  Object.fromEntries(columns.map((column) => [column, `{{${column}}}`]));

export const LetterText = ({ subject, body }) => (
  <label className="field">
    <span>A letter to go with the file. Each word in braces stands for one of its columns.</span>
    <textarea
      readOnly
      rows={10}
      value={`${subject}\n\n${body}`}
      onFocus={({ target }) => target.select()}
    />
  </label>
);
