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

/** Gives a function that finds the last of `records` that is a given person's, without a search. */
export const indexPeople = (records) => {
  // One key for each way in which two things can agree.
  const keysOf = (record) => {
    const name = nameKey(record);
    const addresses = addressesOf(record);
    const withCars = [name, ...addresses].flatMap((one) =>
      record.vins.map((number) => `${one} ${number}`),
    );
    return [...addresses.map((address) => `${name} ${address}`), ...withCars];
  };
  const index = new Map(records.flatMap((record, at) => keysOf(record).map((key) => [key, at])));
  return (person) => records[Math.max(-1, ...keysOf(person).map((key) => index.get(key) ?? -1))];
};
