/** What a new club starts with, as the first migration wrote it. */
const DEFAULT_CLUB = {
  name: 'Owners Directory',
  contact: 'The club’s registrar',
  rules: [
    'The directory is for owners, and for club matters only.',
    'Do not copy it, pass it on or use it for advertising.',
    'Be courteous. Abusive or unwanted messages lead to suspension.',
    'Tell the club when you buy or sell a car.',
  ].join('\n'),
};

/** The club's details, with each that it has not written itself in the reader's language. */
export const translateClub = (club, t) => {
  const untouched = Object.keys(DEFAULT_CLUB).filter(
    (field) => club[field] === DEFAULT_CLUB[field],
  );
  return { ...club, ...Object.fromEntries(untouched.map((field) => [field, t(`club.${field}`)])) };
};
