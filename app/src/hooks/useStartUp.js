import { useEffect, useState } from 'react';
import { loadFonts } from '../config/fonts';
import { applyLanguage } from '../locales';
import { useOnline } from '../stores/connection';
import { useLanguage } from '../stores/language';
import { loadStores } from '../stores/loadStores';

// A language that cannot be fetched leaves the present one, until the connection is back.
const followLanguage = () => applyLanguage(useLanguage.getState().chosen).catch(() => {});

/** True once what the device has stored, the language and the fonts are at hand. */
export const useStartUp = () => {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // A font that fails to load is no obstacle, since the app works in the system's font.
    Promise.allSettled([loadStores().then(followLanguage), loadFonts()]).then(() => setReady(true));
    const stops = [useLanguage.subscribe(followLanguage), useOnline.subscribe(followLanguage)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return ready;
};
