import { z } from 'zod';
import * as spreadsheets from '../controllers/officeImport.js';
import * as answers from '../schemas/registerAnswers.js';
import { importChoices } from '../schemas/importing.js';
import { blankAsAbsent } from '../schemas/inputs.js';

export const officeImportRoutes = [
  {
    call: 'POST /admin/import',
    summary: 'Previews or saves a CSV, TSV or XLSX file. With an open question, nothing is saved',
    upload: true,
    query: importChoices.extend({
      date_order: blankAsAbsent(z.enum(['dmy', 'mdy'])),
      keep: blankAsAbsent(z.enum(['register', 'file'])).meta({
        description: 'Whose value stands in each of the `conflicts`',
      }),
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
