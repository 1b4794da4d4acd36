import { persisted } from './persisted';

// Version 1 held the club, viewed cars and location lists as `{key, data, fetchedAt}`.
const fromEntries = ({ entries }) => {
  const { club = null, ...viewed } = Object.fromEntries(
    entries.map(({ key, data, fetchedAt }) => [key, { data, at: fetchedAt }]),
  );
  return { club, viewed };
};

/**
 * What the device keeps beside its copy of the register.
 *
 * - `club`: its name, contact and rules, as `{data, at}`
 * - `checked`: the `etag` that the server last confirmed and `at` what time, so that an unchanged
 *   copy need not be written again
 * - `homeScreenOffered`: whether the advice to add the app to the Home Screen was dismissed
 * - `viewed`: what an earlier release had cached. Nothing is added, and the first copy replaces it
 */
export const useCache = persisted(
  'public-cache',
  { club: null, checked: null, viewed: {} },
  { version: 2, migrate: fromEntries },
);

export const keepClub = (data) => useCache.setState({ club: { data, at: Date.now() } });

/** `{data, at}` for a key such as `['vehicle', 525]`, if an earlier release had cached it. */
export const viewedEarlier = (key) => (state) => state.viewed[key.join('\n')];
