import { Readable } from 'node:stream';
import { today } from '../clock.js';
import { exportVehicles, importVehicles } from '../import/index.js';
import { Refusal } from '../refusal.js';

/** A handler that gives an upload to `run(job, onStep)`. One import runs at a time. */
export const importingWith =
  (run) =>
  async (context, { body, query, administrator }) => {
    if (context.importStep) throw new Refusal('import_running');
    context.importStep = 'reading';
    try {
      const job = {
        file: context.file,
        bytes: body,
        actor: administrator.login_id,
        choices: query,
      };
      const report = await run(job, (step) => (context.importStep = step));
      await context.memory.catchUp();
      if (report.saved) context.requestUpkeep();
      return report;
    } finally {
      context.importStep = null;
    }
  };

export const importFile = importingWith(importVehicles);

export const showProgress = ({ importStep }) => ({ step: importStep });

export const exportFile = async ({ file }) => ({
  name: `vehicles-${today()}.csv`,
  stream: Readable.from(await exportVehicles(file)),
});
