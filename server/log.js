import pino from 'pino';

/** Logs failures and upkeep, never requests: those hold tokens, searches and messages. */
export const createLog = (destination) =>
  pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: ({ code, stack }) => ({ code, stack }) },
    },
    destination,
  );
