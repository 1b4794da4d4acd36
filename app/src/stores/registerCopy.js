import { create } from 'zustand';
import { countLocations, openRegister, PLACE_LEVELS } from '@owners/rules';
import { persisted } from './persisted';
import { useCache } from './publicCache';

/** Null for anything but a whole register. Places are counted when they are first asked for. */
const open = (download) => {
  const register = openRegister(download?.packed);
  if (!register) return null;
  let locations;
  return {
    download,
    size: register.size,
    find: register.find,
    locations: (path) => (locations ??= countLocations(register.list(PLACE_LEVELS)))(path),
  };
};

/** The device's `copy` of the public register. Its `download`, `{etag, packed, at}`, is stored. */
export const useRegisterCopy = persisted(
  'register',
  { copy: null },
  {
    partialize: ({ copy }) => ({ download: copy?.download }),
    merge: (stored) => ({ copy: open(stored?.download) }),
  },
);

/** True while the copy is in memory alone, because storage would not take it. */
export const useRefused = create(() => false);

const store = async (copy) => {
  const stored = await useRegisterCopy.setState({ copy });
  useRefused.setState(!stored, true);
};

/** Fails, and leaves the copy as it was, unless `download` is a whole register. */
export const replaceCopy = async (download) => {
  const copy = open(download);
  if (!copy) throw Object.assign(new Error('Not a whole register'), { code: 'server_error' });
  await store(copy);
};

/** Notes that `etag` was still the server's `at` that time. */
export const confirmCopy = async ({ etag, at }) => {
  await useCache.setState({ checked: { etag, at } });
  if (useRefused.getState()) await store(useRegisterCopy.getState().copy);
};

/** The copy with `at`, the last time that it was known to be current; or null. */
export const useCopy = () => {
  const { copy } = useRegisterCopy();
  const checked = useCache((cache) => cache.checked);
  if (!copy) return null;
  const { etag, at } = copy.download;
  return { ...copy, at: checked && checked.etag === etag ? Math.max(checked.at, at) : at };
};
