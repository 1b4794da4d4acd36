// From a worksheet's XML to rows of text.
import { seek } from '../../search/seek.js';
import { requireWithin } from './limits.js';
import { walkXml } from './xml.js';

// How a workbook writes the characters that XML cannot hold.
const unescaped = (text) =>
  text.includes('_x')
    ? text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
    : text;

/** Calls `onText` with all the text of each `holder` element, and `open` for every element. */
const walkTexts = (pieces, holder, onText, open = () => {}) => {
  let text = '';
  let inValue = false;
  // A pronunciation guide has text of its own, which is no part of the cell's.
  let inGuide = false;
  return walkXml(pieces, {
    open(name, attributes) {
      if (name === holder) text = '';
      if (name === 'rPh') inGuide = true;
      inValue = !inGuide && (name === 'v' || name === 't');
      open(name, attributes);
    },
    text(value) {
      if (inValue) requireWithin('importCell', (text += value).length);
    },
    close(name) {
      inValue = false;
      if (name === 'rPh') inGuide = false;
      if (name === holder) onText(unescaped(text).trim());
    },
  });
};

export const readSharedStrings = async (pieces) => {
  const strings = [];
  await walkTexts(pieces, 'si', (text) => requireWithin('importCells', strings.push(text)));
  return strings;
};

const columnOf = (reference) => {
  let column = 0;
  for (let at = 0; reference[at] >= 'A'; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
};

const lineOf = (reference) => Number(reference.replace(/^\D+/, ''));

/** `shared` is what all of a workbook's sheets use, and has their `cellCount` so far. */
export const readWorksheet = async (pieces, shared) => {
  const { strings, readNumber } = shared;
  const [rows, merged] = [new Map(), []];
  let [line, column] = [0, -1];
  let [cell, isFormula] = [{}, false];

  const put = ({ cells }, at, text) => {
    requireWithin('importCells', (shared.cellCount += Math.max(at + 1 - cells.length, 1)));
    while (cells.length < at) cells.push('');
    cells[at] = text;
  };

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
    requireWithin('importColumns', column + 1, line);
    if (!rows.has(line)) requireWithin('importRows', rows.set(line, { line, cells: [] }).size - 1);
    put(rows.get(line), column, text);
  };

  await walkTexts(pieces, 'c', onText, (name, attributes) => {
    if (name === 'c') {
      cell = attributes();
      isFormula = false;
      column = cell.r ? columnOf(cell.r) : column + 1;
    } else if (name === 'row') [line, column] = [Number(attributes().r ?? line + 1), -1];
    else if (name === 'f') isFormula = true;
    else if (name === 'mergeCell') merged.push(attributes().ref.split(':'));
  });

  // A merged cell speaks for each row that it spans, but only under its first heading. A row with
  // nothing of its own is just the lower part of a tall one.
  const filled = [...rows.values()];
  for (const [first, last = first] of merged) {
    const [at, end] = [columnOf(first), lineOf(last)];
    const text = rows.get(lineOf(first))?.cells[at];
    const next = seek(filled, (row) => row.line <= lineOf(first));
    for (let index = next; text && filled[index]?.line <= end; index++)
      put(filled[index], at, text);
  }
  return filled;
};
