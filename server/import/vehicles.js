// The import of cars, for the runner.
import * as vehicles from '../models/vehicles.js';
import { loadPlaces } from '../services/placeTree.js';
import { saveImport } from '../services/vehicles.js';
import { planChanges } from './plan.js';
import { isLost } from './reading/rows.js';
import { completeRecord, decideDateOrder, readRecords } from './records.js';
import { CAR_ACTIONS, findOrigins } from './versions.js';

export { REGISTER_LAYOUT as layout } from './columns.js';

export const outdatedBy = [...CAR_ACTIONS, 'add_vehicle', 'import', 'forget_merge'];

const SHOWN = { added: 200, others: 2000 };

const firstOf = (items) => ({ total: items.length, items: items.slice(0, SHOWN.others) });

export const plan = async (db, table, { date_order, keep }) => {
  const register = new Map((await vehicles.all(db)).map((one) => [one.vin_number, one]));
  const planWith = async (order) => {
    const rows = readRecords(table, order);
    const usable = rows.filter((row) => !isLost(row));
    const origins = await findOrigins(db, usable, register);
    const records = usable.map((row) => completeRecord(table, row, origins, register));
    const { world } = await loadPlaces(db);
    const changes = planChanges(records, { register, origins, world }, keep === 'file');
    return { rows, isExport: origins.size > 0, ...changes };
  };
  const dates = date_order ? { order: date_order, question: null } : decideDateOrder(table);
  let changes = await planWith(dates.order);
  if (dates.question && changes.isExport) {
    // A spreadsheet may have rewritten an export's dates. The order that changes fewer of them is
    // right.
    const other = await planWith('mdy');
    if (other.unchanged !== changes.unchanged) dates.question = null;
    if (other.unchanged > changes.unchanged) changes = other;
  }
  const { rows, added, changed, unchanged, conflicts } = changes;
  const edits = changed.map(({ vehicle, note, ...edit }) => edit);
  return {
    rows,
    shown: [added, edits, conflicts],
    isOpen: Boolean(dates.question) || (conflicts.length > 0 && !keep),
    counts: { added: added.length, changed: changed.length, unchanged },
    report: {
      added: added.slice(0, SHOWN.added),
      changed: edits.slice(0, SHOWN.others),
      conflicts: firstOf(conflicts),
      kept_newer: firstOf(changes.keptNewer),
      stays_deleted: firstOf(changes.staysDeleted),
      spellings: firstOf(changes.spellings),
      date_question: dates.question,
    },
    save: (trx, actor, badLines) => saveImport(trx, actor, changes, badLines),
  };
};
