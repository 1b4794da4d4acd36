import Papa from 'papaparse';
import { FORMULA } from './reading/rows.js';

/** It starts with a byte order mark, without which Excel reads UTF-8 as the local code page. */
export const toCsv = (rows) => `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
