// From an XLSX file's bytes to its worksheets. Each part is parsed as it is unpacked.
import { posix } from 'node:path';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { Refusal } from '../../refusal.js';
import { requireWithin, unreadable } from './limits.js';
import { numberReader } from './workbookNumbers.js';
import { readSharedStrings, readWorksheet } from './worksheet.js';
import { listElements } from './xml.js';

/** Gives a function from a part's path, in any case, to the pieces of its text. */
const openZip = async (bytes) => {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: false });
  const entries = new Map();
  zip.on('entry', (entry) => entries.set(entry.fileName.toLowerCase(), entry));
  await new Promise((resolve, reject) => zip.on('end', resolve).on('error', reject));
  // yauzl fails an entry that unpacks to more than it declares.
  requireWithin(
    'importUnpackedBytes',
    [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0),
  );
  return async function* (path) {
    const stream = await promisify(zip.openReadStream).call(zip, entries.get(path.toLowerCase()));
    yield* stream.setEncoding('utf8');
  };
};

/** What the part at `path` links to, each as `{id, kind, path}`. */
const linksOf = async (part, path) => {
  const { dir, base } = posix.parse(path);
  return (await listElements(part(posix.join(dir, '_rels', `${base}.rels`))))
    .filter(({ tag }) => tag === 'Relationship')
    .map(({ Id, Type, Target }) => ({
      id: Id,
      kind: posix.basename(Type),
      path: posix.resolve('/', dir, Target).slice(1),
    }));
};

const readParts = async (part) => {
  const { path } = (await linksOf(part, '')).find(({ kind }) => kind === 'officeDocument');
  const links = await linksOf(part, path);
  const linked = (wanted) =>
    links.filter(({ kind }) => kind === wanted).map((link) => part(link.path))[0] ?? ['<none/>'];
  const elements = await listElements(part(path));
  const from1904 = elements.some(({ date1904 }) => date1904 === '1' || date1904 === 'true');
  const shared = {
    strings: await readSharedStrings(linked('sharedStrings')),
    readNumber: numberReader(await listElements(linked('styles')), from1904),
    cellCount: 0,
  };
  const sheets = [];
  for (const { id, name, state = 'visible' } of elements.filter(({ tag }) => tag === 'sheet')) {
    // A chart has a tab too, but no cells.
    const link = links.find((one) => one.id === id && one.kind === 'worksheet');
    const rows = link && (await readWorksheet(part(link.path), shared));
    const read = (onlyFirst) => (onlyFirst ? rows.filter(({ line }) => line <= onlyFirst) : rows);
    if (link) sheets.push({ name, hidden: state !== 'visible', read });
  }
  return sheets;
};

export const readWorkbook = (bytes) =>
  openZip(bytes)
    .then(readParts)
    .catch((error) => {
      if (error instanceof Refusal) throw error;
      throw unreadable(
        'The file is damaged, or not an XLSX workbook. Save it again as XLSX or CSV.',
      );
    });
