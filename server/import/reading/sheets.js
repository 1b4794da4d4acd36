// From a file's bytes to its sheets, each `{name?, hidden?, read(onlyFirst)}`. `read` gives the
// rows that are not empty, as `{line, cells}`, with every cell as trimmed text.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LIMITS } from '#rules';
import { requireWithin, unreadable } from './limits.js';

const UNICODE_OR_WESTERN = ['utf-8', 'utf-8-sig', 'utf-16', 'cp1252'];
const USUAL = [1252, 1250, 1251, 1253, 1254, 1257].map((page) => `windows-${page}`);
const MOST_WORDS = 10;
const BROKEN = 'has a quotation mark that is misplaced or never closed.';
const NOT_A_TABLE = 'The file is not CSV, TSV or XLSX. Save it as one of those.';
const OLD_XLS = 'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV.';
const SEPARATORS = [',', ';', '\t', '|'];

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

/**
 * Title rows mislead the library's guess at the separator, so each reading is offered as a sheet.
 */
const sheetOf = (text, delimiter) => ({
  read(onlyFirst) {
    const rows = [];
    let [line, cellCount] = [0, 0];
    const step = ({ data: all, errors }, parser) => {
      const cells = all.map((cell) => cell.trim());
      cells.length = cells.findLastIndex(Boolean) + 1;
      line++;
      if (cells.length > 0) rows.push({ line, cells, width: all.length });
      if (onlyFirst) return void (line >= onlyFirst && parser.abort());
      if (errors.length > 0) throw unreadable(`Line ${line} ${BROKEN}`);
      requireWithin('importRows', rows.length - 1);
      requireWithin('importColumns', cells.length, line);
      requireWithin('importCells', (cellCount += all.length));
      for (const { length } of all) requireWithin('importCell', length, line);
    };
    const part = onlyFirst ? text.slice(0, LIMITS.importLine) : text;
    Papa.parse(part, { delimiter, newline: '\n', fastMode: false, step });
    return rows;
  },
});

/** Words that between them show the file's accented letters, as each of `encodings` reads them. */
const listReadings = (bytes, encodings) => {
  const [seen, words, readings] = [new Set(), [], new Map()];
  for (const [word] of bytes.toString('latin1').matchAll(/[\w\x80-\xff]{1,40}/g)) {
    const fresh = word.match(/[\x80-\xff]/g)?.filter((letter) => !seen.has(letter)) ?? [];
    for (const letter of fresh) seen.add(letter);
    if (fresh.length > 0 && words.push(Buffer.from(word, 'latin1')) === MOST_WORDS) break;
  }
  for (const encoding of words.length > 0 ? encodings : []) {
    const read = words.map((word) => iconv.decode(word, encoding));
    if (!readings.has(String(read))) readings.set(String(read), { encoding, words: read });
  }
  return [...readings.values()];
};

const readText = (bytes, chosen) => {
  const options = { includeEncodings: UNICODE_OR_WESTERN, maxBytes: bytes.length };
  const found = chosen ?? chardet.detect(bytes, options).encoding;
  if (!found) throw unreadable(NOT_A_TABLE);
  // iconv-lite drops a byte order mark by itself, and has no separate name for UTF-8 with one.
  const encoding = found.toLowerCase().replace(/-sig$/, '');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // The library makes all of a row's cells before it shows any.
  for (const [{ length }] of text.matchAll(/^.{9999}.*/gm)) requireWithin('importLine', length);
  const readings = /^utf/.test(encoding)
    ? []
    : listReadings(bytes, [encoding, ...USUAL, 'macintosh', 'cp850']);
  return { sheets: SEPARATORS.map((one) => sheetOf(text, one)), encoding, readings };
};

/** Gives `{sheets, encoding, readings}`. There are `readings` if the text is not Unicode. */
export const readSheets = async (bytes, encoding) => {
  if (bytes.length === 0) throw unreadable('The file is empty.');
  if (startsWith(bytes, 'd0cf11e0')) throw unreadable(OLD_XLS);
  if (!startsWith(bytes, '504b')) return readText(bytes, encoding);
  const { readWorkbook } = await import('./workbook.js');
  return { sheets: await readWorkbook(bytes), encoding: null, readings: [] };
};
