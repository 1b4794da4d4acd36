import { bulkInsert } from '../models/bulkInsert.js';
import { connect, transact } from '../models/database.js';
import * as history from '../models/history.js';
import * as vehicles from '../models/vehicles.js';
import { Refusal } from '../refusal.js';
import { loadPlaces } from '../services/placeTree.js';
import { nextStamp } from '../services/vehicles.js';
import { digest } from '../tokens.js';
import { REGISTER_LAYOUT } from './columns.js';
import { planChanges } from './plan.js';
import { memoize } from './reading/memoize.js';
import { readSheets } from './reading/sheets.js';
import { describeTable, findTable } from './reading/table.js';
import { readRecords } from './records.js';
import { findOrigins } from './versions.js';

// The report's counts are complete; its lists stop where nobody would read on.
const SHOWN = { added: 200, others: 2000 };

const firstOf = (items) => ({ total: items.length, items: items.slice(0, SHOWN.others) });

const makePlan = async (db, records, fileWins) => {
  const register = new Map((await vehicles.all(db)).map((one) => [one.vin_number, one]));
  const origins = await findOrigins(db, records, register);
  const { world } = await loadPlaces(db);
  return planChanges(records, { register, origins, world }, fileWins);
};

const save = async (trx, actor, { added, changed }, badLines) => {
  const stampAfter = memoize(nextStamp);
  const stamped = (vehicle) => ({ ...vehicle, updated_at: stampAfter(vehicle.updated_at) });
  const cars = [...added, ...changed.map(({ vehicle }) => vehicle)];
  await vehicles.saveAll(trx, cars.map(stamped), bulkInsert);
  const leftOut = badLines > 0 ? `, ${badLines} left out in whole or in part` : '';
  const entries = [
    ...changed.map(({ vehicle, before, after }) => ({
      action: 'import_change',
      vins: [vehicle.vin_number],
      before,
      after,
    })),
    {
      action: 'import',
      vins: added.map(({ vin_number }) => vin_number),
      note: `${added.length} added, ${changed.length} changed${leftOut}`,
    },
  ];
  await history.recordAll(trx, actor, entries, bulkInsert);
};

export const runImport = async ({ file, bytes, actor, choices }, onStep) => {
  const sheets = await readSheets(bytes);
  onStep('checking');
  const table = findTable(sheets, REGISTER_LAYOUT, choices);
  const { records, bad, dateQuestion } = readRecords(table, choices.date_order);
  const isClear = !table.question && !dateQuestion && (bad.length === 0 || choices.skip_bad);
  const maySave = !choices.dry_run && Boolean(isClear);

  const planAndSave = async (db) => {
    const plan = await makePlan(db, records, choices.keep === 'file');
    const { added, changed, unchanged, conflicts } = plan;
    const edits = changed.map(({ vehicle: { vin_number }, before, after, changedOnBothSides }) => ({
      vin_number,
      before,
      after,
      changed_on_both_sides: changedOnBothSides,
    }));
    const fingerprint = digest(JSON.stringify([added, edits, conflicts]));
    if (maySave && choices.plan && choices.plan !== fingerprint) {
      const message =
        'The register has changed since the preview. Nothing was saved: preview again.';
      throw new Refusal('edit_conflict', { message });
    }
    const saved = maySave && (conflicts.length === 0 || Boolean(choices.keep));
    if (saved && added.length + changed.length > 0) {
      onStep('saving');
      await save(db, actor, plan, bad.length);
    }
    return {
      saved,
      counts: { added: added.length, changed: changed.length, unchanged, bad: bad.length },
      added: added.slice(0, SHOWN.added),
      changed: edits.slice(0, SHOWN.others),
      bad: bad.slice(0, SHOWN.others),
      conflicts: firstOf(conflicts),
      stays_deleted: firstOf(plan.staysDeleted),
      spellings: firstOf(plan.spellings),
      ...describeTable(table),
      date_question: dateQuestion,
      plan: fingerprint,
    };
  };

  const db = connect(file);
  try {
    // A preview too reads the cars and their history as of one moment.
    return await (maySave ? transact(db, planAndSave) : db.transaction(planAndSave));
  } finally {
    await db.destroy();
  }
};
