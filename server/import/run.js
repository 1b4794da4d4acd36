// Runs any import. A kind of import is a module with its table's `layout`, the history actions that
// a plan is `outdatedBy`, and `plan(db, table, choices)`. That gives the `rows` it read, what the
// preview has `shown`, whether a question `isOpen`, its `counts` and `report`, and a way to `save`.
import { connect, transact } from '../models/database.js';
import * as history from '../models/history.js';
import { Refusal } from '../refusal.js';
import { digest } from '../tokens.js';
import { listBadLines } from './reading/rows.js';
import { readSheets } from './reading/sheets.js';
import { describeTable, findTable } from './reading/table.js';

const BAD_LINES_SHOWN = 2000;
const TRIES = 3;

const CHANGED = 'The records have changed since the preview. Nothing was saved: preview again.';

export const runImport = async ({ module, file, bytes, actor, choices }, onStep) => {
  const kind = await import(module);
  const { sheets, ...decoding } = await readSheets(bytes, choices.encoding);
  onStep('checking');
  const table = findTable(sheets, kind.layout, choices);
  const db = connect(file);
  try {
    for (let tries = 0; tries < TRIES; tries++) {
      // Planning takes no write lock, so that members can go on writing meanwhile.
      const seen = await history.lastEntry(db);
      const plan = await db.transaction((trx) => kind.plan(trx, table, choices));
      const bad = listBadLines(plan.rows);
      const report = {
        ...plan.report,
        ...describeTable(table),
        ...decoding,
        counts: { ...plan.counts, bad: bad.length },
        bad: bad.slice(0, BAD_LINES_SHOWN),
        plan: digest(JSON.stringify(plan.shown)),
      };
      if (!choices.dry_run && choices.plan && choices.plan !== report.plan) break;
      const isOpen = table.question || plan.isOpen || (bad.length > 0 && !choices.skip_bad);
      if (choices.dry_run || isOpen) return { ...report, saved: false };
      onStep('saving');
      const saved = await transact(db, async (trx) => {
        if (await history.hasSince(trx, seen, kind.outdatedBy)) return null;
        return { ...report, ...(await plan.save(trx, actor, bad.length)), saved: true };
      });
      if (saved) return saved;
    }
    throw new Refusal('edit_conflict', { message: CHANGED });
  } finally {
    await db.destroy();
  }
};
