// Excel turns a typed "Sep 1981" into 1 September, and only the cell's format remembers that no
// day was given. read-excel-file does not report formats, so they are looked up here.

const MONTH_AND_YEAR = 7;
const YEAR = 4;
const BUILT_IN_FORMATS = { 17: 'mmm-yy' };

const tags = (xml = '', name) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
const attribute = (tag, name) => tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];

/** How much of YYYY-MM-DD a number format shows, unless it is all or none. */
const shownLength = (format = '') => {
  const letters = format.replace(/&quot;.*?&quot;|\[[^\]]*\]|\\./g, '').toLowerCase();
  if (!letters.includes('y') || letters.includes('d')) return undefined;
  return letters.includes('m') ? MONTH_AND_YEAR : YEAR;
};

const lengthsByStyle = (styles = '') => {
  const formats = { ...BUILT_IN_FORMATS };
  for (const tag of tags(styles, 'numFmt')) {
    formats[attribute(tag, 'numFmtId')] = attribute(tag, 'formatCode');
  }
  const cellStyles =
    styles.split(/<\/?(?:\w+:)?cellXfs\b/)[1]?.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((tag) => shownLength(formats[attribute(tag, 'numFmtId')]));
};

/** For each sheet in order, `[row][column]` gives the length of a date shown without its day. */
export const findPartialDates = (parts) => {
  const byStyle = lengthsByStyle(parts.get('xl/styles.xml'));
  if (!byStyle.some(Boolean)) return [];
  const links = tags(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  return tags(parts.get('xl/workbook.xml'), 'sheet').map((sheet) => {
    const link = links.find((tag) => attribute(tag, 'Id') === attribute(sheet, '\\w+:id'));
    const path = `xl/${attribute(link, 'Target').replace(/^\/xl\//, '')}`;
    const lengths = [];
    for (const cell of tags(parts.get(path), 'c')) {
      const length = byStyle[cell.match(/\ss="(\d+)"/)?.[1]];
      if (!length) continue;
      const [, letters, row] = cell.match(/\sr="([A-Z]+)(\d+)"/);
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      (lengths[row - 1] ??= [])[column - 1] = length;
    }
    return lengths;
  });
};
