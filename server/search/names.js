// What the words of a name are: the rules that the import, the member ID and the search share.
import { checkName } from '#rules';

/** What joins the two people of a couple. */
export const AND = /\s*[&+/]\s*|\s+(?:and|und|et)\s+/i;

/** Jr. or III, with what leads up to it, at the end of a name. */
const GENERATION = /[\s,]+(?:[JS]n?r\.?|[JS]N?R\.?|[js]n?r\.?|jun\.|sen\.|II|III|IV)$/;

/** A word that starts a last name, as in "Anna van der Berg" and "Jim St. Clair". */
const PARTICLE =
  /^(van|von|vom|vander|de[lnr]?|della|delle|degli|d[aiu]|d[ao]s|dal|l[aeo]|te[nr]?|zu[mr]?|ste?\.?|saint|ma?c|o|el|al|bin|ibn|ben|af|op|in|'t)$/i;

export const isInitial = (word) => /^(\p{L}\.?|(\p{L}\.-?)+)$/u.test(word);

/** "Brandt" for "Brandt Jr.". */
export const withoutGeneration = (name) => name.replace(GENERATION, '');

/**
 * Where the last name begins among two or more `words`. Al and Ben are names unless written small.
 */
export const lastNameStart = (words) => {
  const isParticle = (word) => PARTICLE.test(word) && !/^(Al|Ben|O|In|El)$/.test(word);
  const at = words.findIndex((word, index) => index > 0 && isParticle(word));
  if (at !== -1) return at;
  // The V of "Arno Hale V" is no name by itself.
  return words.length - (words.length > 2 && isInitial(words.at(-1)) ? 2 : 1);
};

/**
 * A couple with two last names is stored as "Kim Abbott & Jo" and "Zeller". This gives the partner in
 * such a first name, as `{first_name, last_name, start}`, where `start` is that of the last name.
 */
export const partnerIn = (firstName) => {
  const [partner, other] = firstName.split(AND);
  const words = other ? withoutGeneration(partner).split(' ') : [];
  if (words.length < 2 || isInitial(words.at(-1))) return undefined;
  const first_name = words.slice(0, lastNameStart(words)).join(' ');
  const start = first_name.length + 1;
  return { first_name, last_name: partner.slice(start), start };
};

/** One listing's names for two people. */
export const nameOfCouple = (one, other) => ({
  first_name: [
    one.last_name.toLowerCase() === other.last_name.toLowerCase()
      ? one.first_name
      : `${one.first_name} ${one.last_name}`,
    other.first_name,
  ].join(' & '),
  last_name: other.last_name,
});

/** Gives each of "Kim & Jo" and "Abbott & Zeller" their own last name. Any other name stays. */
export const arrangeCouple = ({ first_name, last_name }) => {
  const [firsts, lasts] = [first_name.split(AND), last_name.split(AND)];
  if (firsts.length !== 2 || lasts.length !== 2 || ![...firsts, ...lasts].every(Boolean)) {
    return { first_name, last_name };
  }
  const arranged = nameOfCouple(
    ...[0, 1].map((at) => ({ first_name: firsts[at], last_name: lasts[at] })),
  );
  return checkName(arranged.first_name) ? { first_name, last_name } : arranged;
};
