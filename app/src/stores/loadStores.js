import { useAllDrafts } from './drafts';
import { useLanguage } from './language';
import { useCache } from './publicCache';
import { useRegisterCopy } from './registerCopy';
import { useSession } from './session';
import { useAllWithdrawals } from './withdrawals';

// The stores are listed here because a module runs only when first used, too late to add itself.
export const loadStores = () =>
  Promise.all(
    [useSession, useAllDrafts, useAllWithdrawals, useCache, useRegisterCopy, useLanguage].map(
      (store) => store.persist.rehydrate(),
    ),
  );
