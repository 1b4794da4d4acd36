import { connect, transact } from '../models/database.js';
import * as history from '../models/history.js';
import * as vehicles from '../models/vehicles.js';
import { Refusal } from '../refusal.js';
import { nextStamp } from '../services/vehicles.js';
import { digest } from '../tokens.js';
import { findTable } from './columns.js';
import { planChanges } from './plan.js';
import { readRecords } from './records.js';
import { readSheets } from './sheets.js';

// The report's counts are complete; its lists stop where nobody would read on.
const SHOWN = { added: 200, changed: 2000, bad: 2000 };

const save = async (trx, actor, { added, changed }) => {
  const stamped = ({ vehicle, stored }) => ({ ...vehicle, updated_at: nextStamp(stored) });
  await vehicles.saveAll(trx, [...added, ...changed].map(stamped));
  await history.recordAll(trx, actor, [
    ...changed.map(({ vehicle, before, after }) => ({
      action: 'import_change',
      vins: [vehicle.vin_number],
      before,
      after,
    })),
    {
      action: 'import',
      vins: added.map(({ vehicle }) => vehicle.vin_number),
      note: `${added.length} added, ${changed.length} changed`,
    },
  ]);
};

export const runImport = async (
  { file, bytes, actor, dryRun, dateOrder, previewedPlan },
  onStep,
) => {
  const sheets = await readSheets(bytes);
  onStep('checking');
  const table = findTable(sheets);
  const { records, bad, dateQuestion } = readRecords(table, dateOrder);
  const saving = !dryRun && bad.length === 0 && !dateQuestion;

  const planAndSave = async (db) => {
    const { added, changed, unchanged } = planChanges(records, await vehicles.all(db));
    const newCars = added.map(({ vehicle }) => vehicle);
    const edits = changed.map(({ vehicle: { vin_number }, before, after }) => ({
      vin_number,
      before,
      after,
    }));
    const plan = digest(JSON.stringify([newCars, edits]));
    if (saving && previewedPlan && previewedPlan !== plan) {
      const message =
        'The register has changed since the preview. Nothing was saved: preview again.';
      throw new Refusal('edit_conflict', { message });
    }
    if (saving && added.length + changed.length > 0) {
      onStep('saving');
      await save(db, actor, { added, changed });
    }
    return {
      saved: saving,
      counts: { added: added.length, changed: changed.length, unchanged, bad: bad.length },
      added: newCars.slice(0, SHOWN.added),
      changed: edits.slice(0, SHOWN.changed),
      bad: bad.slice(0, SHOWN.bad),
      ignored_columns: table.ignoredColumns,
      ignored_sheets: table.ignoredSheets,
      date_question: dateQuestion,
      plan,
    };
  };

  const db = connect(file);
  try {
    return await (saving ? transact(db, planAndSave) : planAndSave(db));
  } finally {
    await db.destroy();
  }
};
