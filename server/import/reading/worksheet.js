// From a worksheet's XML to rows of text.
import { requireRowCount } from './limits.js';
import { walkXml } from './xml.js';

// How a workbook writes the characters that XML cannot hold.
const unescaped = (text) =>
  text.includes('_x')
    ? text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
    : text;

/** Calls `onText` with all the text of each `holder` element, and `open` for every element. */
const walkTexts = (xml, holder, onText, open = () => {}) => {
  let text = '';
  let inValue = false;
  // A pronunciation guide has text of its own, which is no part of the cell's.
  let inGuide = false;
  walkXml(xml, {
    open(name, attributes) {
      if (name === holder) text = '';
      if (name === 'rPh') inGuide = true;
      inValue = !inGuide && (name === 'v' || name === 't');
      open(name, attributes);
    },
    text(value) {
      if (inValue) text += value;
    },
    close(name) {
      inValue = false;
      if (name === 'rPh') inGuide = false;
      if (name === holder) onText(unescaped(text));
    },
  });
};

export const readSharedStrings = (xml) => {
  const strings = [];
  if (xml) walkTexts(xml, 'si', (text) => strings.push(text));
  return strings;
};

const columnOf = (reference) => {
  let column = 0;
  for (let at = 0; reference[at] >= 'A'; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
};

const rowOf = (reference) => Number(reference.replace(/^\D+/, '')) - 1;

const put = (cells, column, text) => {
  while (cells.length < column) cells.push('');
  cells[column] = text;
};

/**
 * A merged cell speaks for each row that it spans, but only under its first heading. A row with
 * nothing of its own is just the lower part of a tall one.
 */
const fillMerged = (rows, range) => {
  const [first, last = first] = range.split(':');
  const column = columnOf(first);
  const text = rows[rowOf(first)]?.[column];
  if (!text) return;
  for (const cells of rows.slice(rowOf(first) + 1, rowOf(last) + 1)) {
    if (cells.length > 0) put(cells, column, text);
  }
};

export const readWorksheet = (xml, { strings, readNumber }) => {
  const rows = [];
  const merged = [];
  let [row, column] = [-1, -1];
  let [cell, isFormula] = [{}, false];

  const textOf = (value) => {
    const { t: type = 'n', s: style } = cell;
    // A formula that was never worked out is no empty cell.
    if (value === '') return isFormula && type !== 'str' ? '#VALUE!' : '';
    if (type === 's') return strings[value];
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' || type === 'd' ? readNumber(value, style) : value;
  };
  const onText = (value) => {
    const text = textOf(value);
    if (text === '') return;
    if (text === undefined) throw new Error('A shared string is missing.');
    requireRowCount(row + 1);
    while (rows.length <= row) rows.push([]);
    put(rows[row], column, text);
  };
  walkTexts(xml, 'c', onText, (name, attributes) => {
    if (name === 'c') {
      cell = attributes();
      isFormula = false;
      column = cell.r ? columnOf(cell.r) : column + 1;
    } else if (name === 'row') [row, column] = [(attributes().r ?? row + 2) - 1, -1];
    else if (name === 'f') isFormula = true;
    else if (name === 'mergeCell') merged.push(attributes().ref);
  });
  for (const range of merged) fillMerged(rows, range);
  return rows;
};
