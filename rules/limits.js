export const HIGHEST_NUMBER = 20105;

export const LIMITS = {
  name: 100,
  email: 254,
  phone: 40,
  passwordMin: 12,
  passwordMax: 128,
  resetCodeHours: 48,
  vinsPerMember: 50,
  options: 50,
  queryMin: 2,
  message: 250,
  messagesPerDay: 20,
  update: 2000,
  updatesPerDay: 50,
  clubRules: 5000,
  page: 25,
  importBytes: 20 * 1024 * 1024,
  importUnpackedBytes: 100 * 1024 * 1024,
  importRows: 100_000,
};
