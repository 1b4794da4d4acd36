// From an XLSX file's bytes to its worksheets.
import { posix } from 'node:path';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { Refusal } from '../../refusal.js';
import { requireRowCount, requireUnpackedSize, unreadable } from './limits.js';
import { numberReader } from './workbookNumbers.js';
import { readWorksheet, readSharedStrings } from './worksheet.js';
import { listElements } from './xml.js';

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

/** What the part at `path` links to, each as `{id, kind, path}`. */
const linksOf = (parts, path) => {
  const { dir, base } = posix.parse(path);
  return listElements(parts.get(posix.join(dir, '_rels', `${base}.rels`)))
    .filter(({ tag }) => tag === 'Relationship')
    .map(({ Id, Type, Target }) => ({
      id: Id,
      kind: posix.basename(Type),
      path: posix.resolve('/', dir, Target).slice(1),
    }));
};

const readParts = (parts) => {
  const { path } = linksOf(parts, '').find(({ kind }) => kind === 'officeDocument');
  const links = linksOf(parts, path);
  const linked = (wanted) => parts.get(links.find(({ kind }) => kind === wanted)?.path);
  const elements = listElements(parts.get(path));
  const from1904 = elements.some(({ date1904 }) => date1904 === '1' || date1904 === 'true');
  const shared = {
    strings: readSharedStrings(linked('sharedStrings')),
    readNumber: numberReader(linked('styles'), from1904),
  };
  return elements.flatMap(({ tag, id, name, state = 'visible' }) => {
    // A chart has a tab too, but no cells.
    const link = tag === 'sheet' && links.find((one) => one.id === id && one.kind === 'worksheet');
    if (!link) return [];
    const rows = readWorksheet(parts.get(link.path), shared);
    return { name, hidden: state !== 'visible', read: (most) => ({ rows: rows.slice(0, most) }) };
  });
};

export const readWorkbook = async (bytes) => {
  try {
    return readParts(await unpack(bytes));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The file is damaged, or not an XLSX workbook. Save it again as XLSX or CSV.');
  }
};
