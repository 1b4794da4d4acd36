// Files that are small or simple, and would take an unguarded reader minutes or gigabytes.
import { strToU8, zipSync } from 'fflate';

const link = (id, kind, target) => `<Relationship Id="${id}" Type="x/${kind}" Target="${target}"/>`;
const text = (reference, value) => `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
const lines = (count, make) => Array.from({ length: count }, (_, at) => make(at + 2)).join('');

/** A workbook whose one sheet has the heading VIN, from its shared strings, and then `rows`. */
export const workbook = (rows, after = '') => {
  const parts = {
    '_rels/.rels': `<r>${link('a', 'officeDocument', 'xl/workbook.xml')}</r>`,
    'xl/workbook.xml': '<workbook><sheet name="Cars" r:id="s"/></workbook>',
    'xl/_rels/workbook.xml.rels': `<r>${link('s', 'worksheet', 'sheet.xml')}${link('t', 'sharedStrings', 'sharedStrings.xml')}</r>`,
    'xl/SharedStrings.xml': '<sst><si><t>VIN</t></si></sst>',
    'xl/sheet.xml': `<worksheet><row r="1"><c t="s"><v>0</v></c></row>${rows}${after}</worksheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
};

const car = (line) => `<row r="${line}"><c><v>${line}</v></c></row>`;
const [CARS, LIST] = ['/admin/import', '/admin/invitations/import'];

/** For each: where it is sent, how it is made, and its refusal, unless it is to be read. */
export const HOSTILE_FILES = {
  '20,000 people with one name': [
    LIST,
    () => `Name,Email,Car\n${lines(20_000, (at) => `Jo Smith,${at}@example.org,${at}\n`)}`,
  ],
  '20,000 people with one address': [
    LIST,
    () =>
      `First,Last,Email,Car\n${lines(20_000, (at) => `Jo,Smith${[...String(at)].map((digit) => 'abcdefghij'[digit]).join('')},jo@example.org,${at}\n`)}`,
  ],
  'A name of 300 KB of spaces': [
    LIST,
    () => `Name,Car\nJo${' '.repeat(300_000)}Smith,1`,
    /cell of more than 32,767 characters. See line 2/,
  ],
  '500 names of 30 KB of spaces': [
    LIST,
    () => `Name,Car\n${lines(500, (at) => `Jo${' '.repeat(30_000 + at)}Smith,1\n`)}`,
  ],
  'A cell of 18 MB': [
    CARS,
    () => `VIN,Colour\n1,${'x'.repeat(18e6)}`,
    /more than 1,000,000 characters/,
  ],
  'A line of 18 MB of commas': [
    CARS,
    () => `VIN\n1${','.repeat(18e6)}`,
    /more than 1,000,000 characters/,
  ],
  'A workbook with a cell of 18 MB': [
    CARS,
    () => workbook(`<row>${text('A2', 'x'.repeat(18e6))}</row>`),
    /cell of more than/,
  ],
  'A workbook with a cell at ZZZZZZZ2': [
    CARS,
    () => workbook(`<row>${text('ZZZZZZZ2', 'x')}</row>`),
    /more than 500 columns/,
  ],
  'A workbook of overlapping merges': [
    CARS,
    () => workbook(lines(20_000, car), '<mergeCell ref="A2:A20000"/>'.repeat(50_000)),
    /5,000,000 cells/,
  ],
  'A workbook with 300,000 empty rows': [
    CARS,
    () => workbook(car(2) + '<row><c s="1"/></row>'.repeat(300_000)),
  ],
  '20 MB of one-digit rows': [CARS, () => `VIN\n${'1\n'.repeat(1e7)}`, /more than 100,000 rows/],
  'A workbook of 100,001 rows': [
    CARS,
    () => workbook(lines(100_001, car)),
    /more than 100,000 rows/,
  ],
  'A file with 300,000 empty rows': [CARS, () => `VIN,Colour\n1,Red\n${',\n'.repeat(300_000)}`],
};
