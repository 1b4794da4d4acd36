import { setTimeout as sleep } from 'node:timers/promises';
import { scrubIsDue, withoutCheckpoints } from '../models/scrubbing.js';
import { runInChildProcess } from '../childProcess.js';

const LOOK_EVERY_MS = 250;
const LONGEST_PAUSE_MS = 600_000;
const SCRUBBING = new URL('../models/scrubbing.js', import.meta.url);

/** Scrubs `file` after each erasure. Gives a function that stops it and waits for a round under way. */
export const startScrubber = ({ db, file, log }) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const scrub = () => runInChildProcess(SCRUBBING, 'scrubFile', file);
  const run = async () => {
    let pause = LOOK_EVERY_MS;
    while (!signal.aborted) {
      try {
        if (await scrubIsDue(db)) await withoutCheckpoints(db, scrub);
        pause = LOOK_EVERY_MS;
      } catch (error) {
        log.error(error, 'Erased details could not be scrubbed from the file');
        pause = Math.min(pause * 2, LONGEST_PAUSE_MS);
      }
      await sleep(pause, null, { signal }).catch(() => {});
    }
  };
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
};
