import { fold } from '../search/fold.js';

export const nameKey = ({ first_name, last_name }) => `${fold(last_name)} ${fold(first_name)}`;

const addressOf = ({ email }) => email?.toLowerCase();

export const shareACar = (a, b) => a.vins.some((number) => b.vins.includes(number));

/**
 * Whether two records, such as an invitation and a request, are one person's. Households share an
 * address and strangers share a name, so two of name, address and car must agree.
 */
export const isSamePerson = (a, b) => {
  const sameAddress = Boolean(a.email) && addressOf(a) === addressOf(b);
  return [nameKey(a) === nameKey(b), sameAddress, shareACar(a, b)].filter(Boolean).length >= 2;
};

/** Gives a function that finds those of `records` that are a given person's, without a search. */
export const indexPeople = (records) => {
  const index = new Map();
  // Whichever two things agree, one of them is the address or a car.
  const keysOf = (record) => [addressOf(record), ...record.vins].filter(Boolean);
  for (const record of records) {
    for (const key of keysOf(record)) index.get(key)?.push(record) ?? index.set(key, [record]);
  }
  return (person) =>
    [...new Set(keysOf(person).flatMap((key) => index.get(key) ?? []))].filter((record) =>
      isSamePerson(person, record),
    );
};
