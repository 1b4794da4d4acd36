/**
 * The club's details in the reader's language, where they are still a new club's English
 * `defaults`.
 */
export const translateClub = (club, defaults, t) => {
  const untouched = Object.keys(defaults).filter((field) => club[field] === defaults[field]);
  return { ...club, ...Object.fromEntries(untouched.map((field) => [field, t(`club.${field}`)])) };
};
