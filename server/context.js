import { Memory } from './memory/memory.js';
import { stopWaitingForLocks, transact } from './models/database.js';
import { Sockets } from './realtime/sockets.js';
import { Throttles } from './services/throttles.js';
import { logEmptier } from './storage/scrubber.js';

const FOLLOW_MS = 250;
const SCRUB_MS = 1000;

/** The running application: what every controller gets as its first argument. */
export const openContext = async ({ db, file, settings, log }) => {
  await stopWaitingForLocks(db);
  const memory = new Memory(db, log);
  await memory.load();
  const sockets = new Sockets(memory, log);
  const following = setInterval(() => memory.catchUp(), FOLLOW_MS).unref();
  const emptyLog = logEmptier(db);
  // A failure is tried again, and the next write reports a disk that is at fault.
  const scrubbing = setInterval(() => emptyLog().catch(() => {}), SCRUB_MS).unref();

  return {
    db,
    file,
    settings,
    log,
    memory,
    sockets,
    throttles: new Throttles(settings),
    /** Set if the server started with no administrator. */
    setupTokenHash: null,
    /** Set while an import runs. */
    importStep: null,
    /** Has the server back up soon, once its upkeep has started. */
    requestUpkeep() {},

    /**
     * Runs `work(trx, notify)` as one transaction. Once it commits, memory catches up and the events
     * given to `notify(memberId, event)` go out, both before the caller answers.
     */
    async write(work) {
      const events = [];
      const result = await transact(db, (trx) => work(trx, (...event) => events.push(event)));
      await memory.catchUp();
      for (const [memberId, event] of events) await sockets.send(memberId, event);
      return result;
    },

    async close() {
      clearInterval(following);
      clearInterval(scrubbing);
      sockets.close();
      await memory.catchUp();
      await db.destroy();
    },
  };
};
