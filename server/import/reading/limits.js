// The limits on a file's size. Below them, the work grows only as fast as the file does.
import { LIMITS } from '#rules';
import { Refusal } from '../../refusal.js';

const EXCESSES = {
  importBytes: (most) => `The file is larger than ${most / 2 ** 20} MB.`,
  importUnpackedBytes: (most) => `The workbook unpacks to more than ${most / 2 ** 20} MB.`,
  importRows: (_, most) => `The file has more than ${most} rows.`,
  importColumns: (_, most) => `The file has more than ${most} columns.`,
  importCells: (_, most) => `The file has more than ${most} cells.`,
  importCell: (_, most) => `The file has a cell of more than ${most} characters.`,
  importLine: (_, most) => `The file has a line of more than ${most} characters.`,
};

/** Refuses the file if `size` is past the limit of that name. `line` is where that was found. */
export const requireWithin = (limit, size, line) => {
  if (size <= LIMITS[limit]) return;
  const excess = EXCESSES[limit](LIMITS[limit], LIMITS[limit].toLocaleString('en'));
  throw new Refusal('too_large', { message: line ? `${excess} See line ${line}.` : excess });
};

export const unreadable = (message) => new Refusal('unreadable_file', { message });
