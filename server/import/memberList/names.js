// The names in a member list, as people really write them.
import { checkName } from '#rules';
import {
  AND,
  isInitial,
  lastNameStart,
  nameOfCouple,
  withoutGeneration,
} from '../../search/names.js';
import { BadCell, checked } from '../reading/rows.js';

const TITLE =
  /^(mr|mrs|ms|miss|mx|dr|dr\.-ing|prof|sir|dame|rev|revd|hon|capt|col|maj|lt|sgt|herr|frau|dipl\.?-ing|ing|mme|mlle)\.?$/i;
// These count as degrees only in these capitals, since Do and Ma are last names.
const DEGREE = /[\s,]+(M\.?D|Ph\.?\s?D|D\.?D\.?S|DVM|Esq|CPA|MBA|OBE|MBE|CBE|[BM]Sc|P\.E|RN)\.?$/;
// A nickname stands between the names, and a remark before or after them.
const REMARK =
  /\b(deceased|dec'?d|died|estate of|the late|verstorben|décédée?|resigned|lapsed)\b|[†✝?\d@]/iu;
const HAS_REMARK = 'has a remark in it: take that out if they are to be invited';
const BRACKETED_END = /^[([]|[)\]]$/;

const isShouted = (word) => /\p{Lu}{2}/u.test(word) && !/\p{Ll}{3}/u.test(word) && !isInitial(word);

/** "Dupont" for DUPONT, and "McDonald" for MCDONALD. */
const recase = (word) =>
  isShouted(word)
    ? word
        .toLowerCase()
        .replace(
          /(^mc|^|[-'’])(\p{L})/gu,
          (_, lead, letter) => lead.replace('m', 'M') + letter.toUpperCase(),
        )
    : word;

const nameFrom = (firstWords, lastWords, generation) => ({
  // A first name of two capitals may be initials, as in "AJ".
  first_name: firstWords.map((word) => (word.length > 2 ? recase(word) : word)).join(' '),
  last_name: lastWords.map(recase).join(' ') + generation,
});

const withoutTitles = (text) => {
  const words = text.split(' ');
  // Also the "&" in "Mr & Mrs".
  const at = words.findIndex(
    (word, index) => !TITLE.test(word) && !(index > 0 && !` ${word} `.replace(AND, '')),
  );
  return at === -1 ? '' : words.slice(at).join(' ');
};

const clean = (text) => {
  let name = checked(checkName, text).replace(/\s+/g, ' ');
  if (REMARK.test(name)) throw new BadCell(HAS_REMARK);
  while (DEGREE.test(name)) name = name.replace(DEGREE, '');
  return name;
};

/** `[name, " Jr."]`, or `[name, ""]`. */
const splitGeneration = (name) => {
  const bare = withoutGeneration(name);
  return [bare, name.slice(bare.length).replace(/^[\s,]+/, ' ')];
};

const needed = (name) => {
  if (!name) throw new BadCell('needs a first and a last name');
  return name;
};

export const readFirstName = (text) => needed(withoutTitles(clean(text)));

export const readLastName = (text) => {
  const name = clean(text);
  if (BRACKETED_END.test(name)) throw new BadCell(HAS_REMARK);
  return splitGeneration(name).join('');
};

/** One person, as `{first_name, last_name, unsure}`. A lone word is a first name. */
const splitPerson = (text) => {
  const [name, generation] = splitGeneration(withoutTitles(text));
  const words = name.split(' ');
  if (words.length === 1) return { first_name: recase(name) + generation, last_name: '' };
  // In "DUPONT Jean", the capitals mark the last name.
  const shouted = words.findIndex((word) => !isShouted(word));
  const lastIsFirst = shouted > 0 && words.slice(0, shouted).join('').length > 2;
  const tail = words.findLastIndex((word) => !isShouted(word)) + 1;
  const marked = tail > 0 && tail < words.length;
  const at = lastIsFirst ? shouted : Math.min(marked ? tail : Infinity, lastNameStart(words));
  const parts = [words.slice(0, at), words.slice(at)];
  const hasMiddleName =
    !marked && words.slice(1, at).some((word) => !isInitial(word) && !/^[("“]/.test(word));
  return {
    ...nameFrom(...(lastIsFirst ? parts.reverse() : parts), generation),
    unsure: lastIsFirst || hasMiddleName,
  };
};

/** "Kim & Jo Müller", "Kim Abbott & Jo Zeller" or "Tom Hale & Sue". */
const splitPeople = (text) => {
  const [one, other, ...more] = withoutTitles(text).split(AND).map(splitPerson);
  if (more.length > 0) throw new BadCell('names more than two people');
  if (!other) return one;
  const lastName = other.last_name || one.last_name;
  const both = [one, other].map((person) => ({
    ...person,
    last_name: person.last_name || lastName,
  }));
  // "Mary Ann & Jo Lee" reads just as "Kim Abbott & Jo Zeller" does.
  return { ...nameOfCouple(...both), unsure: Boolean(one.last_name || other.unsure) };
};

/** "Harper, Alex", with a Jr. after either name. */
const splitAtComma = (last, first) => {
  const [firstName, afterFirst] = splitGeneration(withoutTitles(first));
  const [lastName, afterLast] = splitGeneration(last);
  return nameFrom(firstName.split(' '), lastName.split(' '), afterLast || afterFirst);
};

/** A whole name in one cell, as `{first_name, last_name, unsure}`. */
export const readWholeName = (text) => {
  const name = readLastName(text);
  const [, last, first] = name.match(/^([^,]*(?:, ?(?:[JS]r\.?|II|III|IV))?), ?(.+)$/) ?? [];
  const person = last ? splitAtComma(last, first) : splitPeople(name);
  [person.first_name, person.last_name].forEach(needed);
  return person;
};
