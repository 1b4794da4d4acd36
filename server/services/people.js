import { fold } from '../search/fold.js';

export const nameKey = ({ first_name, last_name }) => `${fold(last_name)} ${fold(first_name)}`;

const addressesOf = ({ email, second_email }) =>
  [email, second_email].filter(Boolean).map((address) => address.toLowerCase());

export const shareACar = (a, b) => a.vins.some((number) => b.vins.includes(number));

/**
 * Whether two records, such as an invitation and a request, are one person's. Households share an
 * address and strangers share a name, so two of name, address and car must agree.
 */
export const isSamePerson = (a, b) => {
  const sameAddress = addressesOf(a).some((address) => addressesOf(b).includes(address));
  return [nameKey(a) === nameKey(b), sameAddress, shareACar(a, b)].filter(Boolean).length >= 2;
};

/** Gives a function that finds those of `records` that are a given person's, without a search. */
export const indexPeople = (records) => {
  const index = new Map();
  // Whichever two things agree, one of them is the address or a car.
  const keysOf = (record) => [...addressesOf(record), ...record.vins];
  for (const record of records) {
    for (const key of keysOf(record)) index.get(key)?.push(record) ?? index.set(key, [record]);
  }
  return (person) =>
    [...new Set(keysOf(person).flatMap((key) => index.get(key) ?? []))].filter((record) =>
      isSamePerson(person, record),
    );
};
