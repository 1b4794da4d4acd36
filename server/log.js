import pino from 'pino';

/**
 * A line that cannot be written, as on a full disk, is dropped. Pino's own stream would end the
 * process, and then retry for ever on the way out.
 */
const standardOutput = () => process.stdout.on('error', () => {});

/** Logs failures and upkeep, never requests: those hold tokens, searches and messages. */
export const createLog = (destination = standardOutput()) =>
  pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: ({ code, stack }) => ({ code, stack }) },
    },
    destination,
  );
