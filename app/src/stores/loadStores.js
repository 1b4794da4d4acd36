import { useAllDrafts } from './drafts';
import { useLanguage } from './language';
import { useCache } from './publicCache';
import { useRegisterCopy } from './registerCopy';
import { useSession } from './session';
import { useAllWithdrawals } from './withdrawals';

// Named one by one: a module runs only when first used, so a store cannot sign itself up in time.
export const loadStores = () =>
  Promise.all(
    [useSession, useAllDrafts, useAllWithdrawals, useCache, useRegisterCopy, useLanguage].map(
      (store) => store.persist.rehydrate(),
    ),
  );
