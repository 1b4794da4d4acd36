import { useEffect, useState } from 'react';
import { loadFonts } from '../config/fonts';
import { applyLanguage } from '../locales';
import { useLanguage } from '../stores/language';
import { loadStores } from '../stores/loadStores';

/** True once the stored session, drafts, language and fonts are at hand. Needs no connection. */
export const useStartUp = () => {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // Settled, not fulfilled: the app is usable in the system's font.
    Promise.allSettled([loadStores(), loadFonts()]).then(() => {
      applyLanguage(useLanguage.getState().chosen);
      setReady(true);
    });
    return useLanguage.subscribe(({ chosen }) => applyLanguage(chosen));
  }, []);
  return ready;
};
