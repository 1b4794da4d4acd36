import { persisted } from './persisted';

/** `chosen` is null while the app follows the device. */
export const useLanguage = persisted('language', { chosen: null });

export const chooseLanguage = (chosen) => useLanguage.setState({ chosen });
