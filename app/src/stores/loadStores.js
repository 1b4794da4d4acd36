import { useAllDrafts } from './drafts';
import { useLanguage } from './language';
import { useCache } from './publicCache';
import { useRegisterCopy } from './registerCopy';
import { useSession } from './session';

// Named one by one: a module runs only when first used, so a store cannot sign itself up in time.
export const loadStores = () =>
  Promise.all(
    [useSession, useAllDrafts, useCache, useRegisterCopy, useLanguage].map((store) =>
      store.persist.rehydrate(),
    ),
  );
