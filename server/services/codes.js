// One-time codes, as people read them out and type them.
import { randomInt } from 'node:crypto';
import { digest } from '../tokens.js';

// No 0, 1, I, L or O: a code is read out over the phone.
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const group = () => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** Each group of four letters holds nearly 20 bits. */
export const randomCode = (groups = 3) => Array.from({ length: groups }, group).join('-');

export const hashCode = (code) => digest(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
