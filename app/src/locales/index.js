import '../config/pluralRules';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { LIMITS, translateCountry } from '@owners/rules';
import { deviceLanguages } from '../config/deviceLanguages';
import en from './en.json';

/** English comes with the app. On the web, each other language is a file of its own. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => ({ translation: en }) },
  de: { name: 'Deutsch', load: () => import('./de') },
  fr: { name: 'Français', load: () => import('./fr') },
};

i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {
    // React shows text as text, so escaping would show as &amp;.
    escapeValue: false,
    defaultVariables: { limits: LIMITS },
  },
});

let wanted;
let countryNames = {};

/** A stored country in the present language. One that the club named itself stays as it is. */
export const countryName = (stored) => translateCountry(countryNames, stored);

/**
 * Switches words, dates and numbers to `chosen`, or to the device's language when it is null.
 * Fails, and changes nothing, when that language cannot be fetched.
 */
export const applyLanguage = async (chosen) => {
  const language = chosen ?? deviceLanguages().find((code) => LANGUAGES[code]) ?? 'en';
  wanted = language;
  const { translation, countries = {} } = await LANGUAGES[language].load();
  if (wanted !== language) return;
  i18next.addResourceBundle(language, 'translation', translation);
  countryNames = countries;
  dayjs.locale(language);
  i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
};
