import { persisted } from './persisted';

// Up to version 2, the store also kept the cars and places that had been viewed.
const migrate = ({ entries, viewed, ...kept }) => {
  const club = entries?.find(({ key }) => key === 'club');
  return club ? { club: { data: club.data, at: club.fetchedAt } } : kept;
};

/**
 * What the device keeps beside its copy of the register.
 *
 * - `club`: its name, contact and rules, as `{data, at}`
 * - `checked`: the `etag` that the server last confirmed and `at` what time, so that an unchanged
 *   copy need not be written again
 * - `homeScreenOffered`: whether the advice to add the app to the Home Screen was dismissed
 */
export const useCache = persisted(
  'public-cache',
  { club: null, checked: null },
  { version: 3, migrate },
);

export const keepClub = (data) => useCache.setState({ club: { data, at: Date.now() } });
