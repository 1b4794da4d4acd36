import '../config/pluralRules';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { LIMITS } from '@owners/rules';
import { deviceLanguages } from '../config/deviceLanguages';
import de from './de.json';
import en from './en.json';
import fr from './fr.json';

export const LANGUAGES = {
  en: { name: 'English', translation: en },
  de: { name: 'Deutsch', translation: de },
  fr: { name: 'Français', translation: fr },
};

i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(LANGUAGES).map(([code, { translation }]) => [code, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {
    // React shows text as text, so escaping would show as &amp;.
    escapeValue: false,
    defaultVariables: { limits: LIMITS },
  },
});

/** Switches words, dates and numbers to `chosen`, or to the device's language when it is null. */
export const applyLanguage = (chosen) => {
  const language = chosen ?? deviceLanguages().find((code) => LANGUAGES[code]) ?? 'en';
  dayjs.locale(language);
  i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
};
