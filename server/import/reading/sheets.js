// From a file's bytes to sheets, each `{name?, hidden?, codePage?, read(most)}`. `read` gives its
// rows, with every cell as text. `codePage` marks text that was not saved as Unicode.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LIMITS } from '#rules';
import { requireRowCount, unreadable } from './limits.js';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'cp1252'];
// Mac Roman has its small accented letters in this range. Offered for a file with none, it would
// be chosen for some short ones in Windows-1252, and Orléans would become OrlÈans.
const isMacLetter = (byte) => byte >= 0x87 && byte <= 0x9f;
const SEPARATORS = [',', ';', '\t', '|'];
const QUOTATION_MARK = 0x22;
const LINE_FEED = 0x0a;
const NOT_A_TABLE =
  'The file is not CSV, TSV or XLSX. Save it as one of those from your spreadsheet program.';

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

/** Line breaks outside quotation marks: enough to refuse a huge file without decoding it. */
const countRows = (bytes) => {
  let rows = 1;
  let quoted = false;
  // Not the last character, of one byte or two: a line break there starts no row.
  for (let at = 0; at < bytes.length - 2; at++) {
    if (bytes[at] === QUOTATION_MARK) quoted = !quoted;
    else if (bytes[at] === LINE_FEED && !quoted) rows++;
  }
  return rows;
};

/**
 * Title rows mislead the library's guess at the separator, so each reading is offered as a sheet,
 * and the one whose header names the most columns is taken.
 */
const readText = (bytes) => {
  requireRowCount(countRows(bytes));
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: bytes.some(isMacLetter) ? [...ENCODINGS, 'mac-roman'] : ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw unreadable(NOT_A_TABLE);
  // iconv-lite drops a byte order mark by itself, and has no separate name for UTF-8 with one.
  const text = iconv.decode(bytes, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((delimiter) => ({
    codePage: !/^utf/i.test(encoding),
    read: (most = LIMITS.importRows + 2) => {
      const options = { delimiter, newline: '\n', preview: most, fastMode: false };
      const { data, errors } = Papa.parse(text.replace(/\n$/, ''), options);
      requireRowCount(data.length);
      return { rows: data, brokenRow: errors[0]?.row };
    },
  }));
};

export const readSheets = async (bytes) => {
  if (bytes.length === 0) throw unreadable('The file is empty.');
  if (startsWith(bytes, 'd0cf11e0')) {
    throw unreadable(
      'This is an old XLS workbook, or one with a password. Save it as plain XLSX or CSV.',
    );
  }
  if (!startsWith(bytes, '504b')) return readText(bytes);
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(bytes);
};
