import { z } from 'zod';
import * as spreadsheets from '../controllers/officeImport.js';
import * as answers from '../schemas/registerAnswers.js';
import { blankAsAbsent, name } from '../schemas/inputs.js';

export const officeImportRoutes = [
  {
    call: 'POST /admin/import',
    summary: 'Previews or saves a CSV, TSV or XLSX file. With any bad row, nothing is saved',
    upload: true,
    query: z.object({
      dry_run: z.stringbool().default(false),
      date_order: blankAsAbsent(z.enum(['dmy', 'mdy'])),
      plan: blankAsAbsent(name).meta({ description: 'A preview’s `plan`: saves only that' }),
    }),
    answer: answers.importReport,
    refusals: ['unreadable_file', 'import_running', 'edit_conflict'],
    handle: spreadsheets.importFile,
  },
  {
    call: 'GET /admin/import',
    summary: 'The step that a running import has reached',
    answer: answers.importProgress,
    handle: spreadsheets.showProgress,
  },
  {
    call: 'GET /admin/export',
    summary: 'Every car, as CSV',
    download: 'text/csv',
    handle: spreadsheets.exportFile,
  },
].map((route) => ({ access: 'administrator', ...route }));
