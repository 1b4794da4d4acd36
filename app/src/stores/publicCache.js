import { persisted } from './persisted';

const MOST_ENTRIES = 300;
// Well inside Android's 2 MB for one stored value.
const MOST_CHARACTERS = 400_000;

/** Viewed cars and location lists as `{key, data, fetchedAt, size}`, newest first. */
export const useCache = persisted('public-cache', { entries: [] });

const entryFor = (key) => (state) => state.entries.find((entry) => entry.key === key.join('\n'));

export const useCached = (key) => useCache(entryFor(key));
export const isCached = (key) => Boolean(entryFor(key)(useCache.getState()));

/** Only for public data. With no `data`, forgets the key. */
export const cachePublic = (parts, data) =>
  useCache.setState(({ entries }) => {
    const key = parts.join('\n');
    const fresh = data
      ? [{ key, data, fetchedAt: Date.now(), size: JSON.stringify(data).length }]
      : [];
    let total = 0;
    return {
      entries: [...fresh, ...entries.filter((entry) => entry.key !== key)]
        .slice(0, MOST_ENTRIES)
        .filter(({ size }) => (total += size) <= MOST_CHARACTERS),
    };
  });
