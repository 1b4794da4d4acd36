import { promisify } from 'node:util';
import readXlsx from 'read-excel-file/node';
import yauzl from 'yauzl';
import { Refusal } from '../refusal.js';
import { requireRowCount, requireUnpackedSize, unreadable } from './index.js';
import { findPartialDates } from './workbookDates.js';

const listEntries = (zip) =>
  new Promise((resolve, reject) => {
    const entries = [];
    zip.on('entry', (entry) => entries.push(entry));
    zip.on('end', () => resolve(entries)).on('error', reject);
  });

/** The workbook's XML by path. Sizes and rows are held to the limits before anything is parsed. */
const unpack = async (bytes) => {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: false });
  const entries = await listEntries(zip);
  // yauzl fails an entry that unpacks to more than it declares.
  requireUnpackedSize(entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0));
  const parts = new Map();
  for (const entry of entries.filter(({ fileName }) => /\.(xml|rels)$/.test(fileName))) {
    const pieces = [];
    let rows = 0;
    const stream = await promisify(zip.openReadStream).call(zip, entry);
    for await (const piece of stream.setEncoding('utf8')) {
      // With the end of the last piece, since a tag can lie across two.
      rows += ((pieces.at(-1) ?? '').slice(-3) + piece).split('row>').length - 1;
      requireRowCount(rows);
      pieces.push(piece);
    }
    parts.set(entry.fileName, pieces.join(''));
  }
  return parts;
};

const asText = (value, dateLength = 10) =>
  value instanceof Date ? value.toISOString().slice(0, dateLength) : String(value ?? '');

export const readWorkbook = async (bytes) => {
  try {
    const dateLengths = findPartialDates(await unpack(bytes));
    return (await readXlsx(bytes)).map(({ sheet, data }, position) => {
      requireRowCount(data.length);
      const lengths = dateLengths[position];
      const rows = data.map((cells, row) =>
        cells.map((value, column) => asText(value, lengths?.[row]?.[column])),
      );
      return { name: sheet, read: (most) => ({ rows: rows.slice(0, most) }) };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The file is damaged, or not an XLSX workbook. Save it again as XLSX or CSV.');
  }
};
