import { setTimeout as sleep } from 'node:timers/promises';
import knex from 'knex';
import { LRUCache } from 'lru-cache';
import { MIGRATIONS } from '../migrations/index.js';

const LOCK_WAIT_MS = 20_000;

const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  // An erased member must not linger in the file's free pages.
  'secure_delete = ON',
  // 4 MB: the system caches the file as well.
  'cache_size = -4000',
];

/** Knex prepares every query anew, which is a quarter of what a write costs. */
const reuseStatements = (connection) => {
  const prepare = connection.prepare.bind(connection);
  const recent = new LRUCache({ max: 200, memoMethod: (sql) => prepare(sql) });
  // A long one is a batch, which seldom comes again. A pragma may act as it is prepared.
  const isReusable = (sql) => sql.length < 1000 && /^(select|insert|update|delete)/.test(sql);
  connection.prepare = (sql) => (isReusable(sql) ? recent.memo(sql) : prepare(sql));
};

const prepareConnection = (connection, done) => {
  try {
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    reuseStatements(connection);
    done(null, connection);
  } catch (error) {
    done(error, connection);
  }
};

export const connect = (filename) =>
  knex({
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    // Errors reach the log, and bound values are people's data.
    compileSqlOnError: false,
    pool: { min: 1, max: 1, afterCreate: prepareConnection },
    log: { warn() {}, error() {} },
  });

export const migrate = async (db, migrations = MIGRATIONS) => {
  await db.raw('pragma journal_mode = WAL');
  const migrationSource = {
    getMigrations: async () => migrations,
    getMigrationName: ({ name }) => name,
    getMigration: async (migration) => migration,
  };
  await db.migrate.latest({ migrationSource });
};

/**
 * Runs `work` as one transaction. The write lock is taken first, so what `work` reads stays true
 * until it commits. While another process has the lock it waits here, not inside SQLite, where
 * waiting would stop the event loop. An error is marked `rolledBack` if it came before the commit.
 */
export const transact = async (db, work) => {
  const deadline = Date.now() + LOCK_WAIT_MS;
  for (;;) {
    let step = 'locking';
    try {
      return await db.transaction(async (trx) => {
        // Knex cannot say BEGIN IMMEDIATE, and a write that changes nothing takes the same lock.
        await trx('club').update({ demo: trx.ref('demo') });
        step = 'working';
        const result = await work(trx);
        step = 'committing';
        return result;
      });
    } catch (error) {
      const busy = step === 'locking' && error.code?.startsWith('SQLITE_BUSY');
      if (!busy || Date.now() > deadline) {
        throw Object.assign(error, { rolledBack: step !== 'committing' });
      }
      await sleep(20);
    }
  }
};

/** For the server's connection: hands a busy database back to `transact` almost at once. */
export const stopWaitingForLocks = (db) => db.raw('pragma busy_timeout = 2');
