import { setTimeout as sleep } from 'node:timers/promises';
import { scrubIsDue } from '../models/scrubbing.js';
import { inWorker } from '../worker.js';

const LOOK_EVERY_MS = 250;
const PAUSE_AFTER_FAILURE_MS = 10_000;
const SCRUBBING = new URL('../models/scrubbing.js', import.meta.url);

/** Scrubs `file` after each erasure. Gives a function that stops it and waits for a round under way. */
export const startScrubber = ({ db, file, log }) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const run = async () => {
    while (!signal.aborted) {
      let pause = LOOK_EVERY_MS;
      try {
        if (await scrubIsDue(db)) await inWorker(SCRUBBING, 'scrubFile', file);
      } catch (error) {
        log.error(error, 'Erased details could not be scrubbed from the file');
        pause = PAUSE_AFTER_FAILURE_MS;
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
