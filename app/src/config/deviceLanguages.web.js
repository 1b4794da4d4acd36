// Not through expo-localization, which also works out number formats and slows the start.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
