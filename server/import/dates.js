// Dates as people type them, to 1981, 1981-03 or 1981-03-17.
import { normalize } from '#rules';
import { fold } from '../search/fold.js';

const MONTH_NAMES = ['en', 'de', 'fr'].flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => fold(names.format(Date.UTC(2000, month))));
});
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_OF_DAY = /(,?\s|T)\d{1,2}:\d\d.*$/;

const monthNamed = (word) => {
  // Excel's German abbreviation for März is not the start of the name.
  const start = fold(word).replace(/^mrz$/, 'marz');
  const months = MONTH_NAMES.flatMap((name, at) => (name.startsWith(start) ? [(at % 12) + 1] : []));
  return start.length >= 3 && new Set(months).size === 1 ? String(months[0]) : null;
};

const fromNamedMonth = (words, at) => {
  const month = monthNamed(words[at]);
  const [a, b, ...rest] = words.toSpliced(at, 1);
  if (!month || !a || rest.length > 0) return null;
  // "17-Mar" is a day with no year, but "81-Sep" is a month.
  if (!b) return at === 0 || Number(a) > 31 ? { year: a, month } : null;
  return a.length === 4 ? { year: a, month, day: b } : { year: b, month, day: a };
};

const fromNumbers = ([a, b, c, ...rest]) => {
  if (!a || rest.length > 0) return null;
  if (!b && a.length === 8) return { year: a.slice(0, 4), month: a.slice(4, 6), day: a.slice(6) };
  if (a.length === 4) return { year: a, month: b, day: c };
  if (!b) return Number(a) > 31 || a === '0' ? { year: a.padStart(2, '0') } : null;
  if (!c) return Number(b) > 31 ? { year: b, month: a } : null;
  return Number(a) > 31 ? { year: a, month: b, day: c } : { year: c, either: [a, b] };
};

/** `{year, month?, day?}`, or `{year, either}` when day and month depend on the file; or null. */
export const splitDate = (typed) => {
  const text = normalize(typed, 'NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})[.,]0$/, '$1')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b|\bof\b/gi, '');
  if (/[^\p{L}\d\s./,'’-]/u.test(text)) return null;
  const words = text.match(/\p{L}+|\d+/gu) ?? [];
  const named = words.findIndex((word) => /\D/.test(word));
  const parts = named === -1 ? fromNumbers(words) : fromNamedMonth(words, named);
  return /^(\d\d){1,2}$/.test(parts?.year) ? parts : null;
};

// What databases and spreadsheets write for "no date".
const isPlaceholderYear = (year) => year === '9999' || (year.length === 4 && Number(year) <= 1904);

/** What a date shows of the file's order: "dmy", "mdy", "open" if it needs one, or nothing. */
export const orderShownBy = ({ year, either }) => {
  if (!either || isPlaceholderYear(year)) return null;
  const [first, second] = either.map(Number);
  if (first > 12) return 'dmy';
  if (second > 12) return 'mdy';
  return first === second ? null : 'open';
};

const withCentury = (year, rest) => {
  if (year.length === 4) return `${year}${rest}`;
  return `20${year}${rest}` > new Date().toISOString() ? `19${year}${rest}` : `20${year}${rest}`;
};

/** The date's text, still to be checked, or undefined for a placeholder. */
export const joinDate = ({ year, month, day, either }, order) => {
  if (either) [month, day] = order === 'dmy' ? either.toReversed() : either;
  const parts = [month, day].filter(Boolean).map((part) => `-${part.padStart(2, '0')}`);
  // A day or month of zero means that it is not known.
  const rest = parts.join('').replace(/(-00)+$/, '');
  if (isPlaceholderYear(year) || (year === '00' && !rest)) return undefined;
  const date = withCentury(year, rest);
  return date === '1970-01-01' ? undefined : date;
};
