import { z } from 'zod';
import * as rules from '#rules';
import * as office from '../controllers/officeRegister.js';
import * as register from '../controllers/register.js';
import { deleteVehicle, renamePlace, saveVehicle } from '../services/vehicles.js';
import * as answers from '../schemas/answers.js';
import * as inputs from '../schemas/inputs.js';

const { blankAsAbsent, name, optionalName, vinParam } = inputs;

const vehicleBody = z.strictObject({
  ...inputs.fieldSchemas(rules.VEHICLE),
  updated_at: z
    .string()
    .nullish()
    .meta({ description: 'The version being edited, or null for a new car' }),
});

export const officeRegisterRoutes = [
  {
    call: 'GET /admin/overview',
    summary: 'The counts on the back office’s first page, and the state of the backups',
    answer: answers.overview,
    handle: office.showOverview,
  },
  {
    call: 'GET /admin/vehicles',
    summary: 'Cars by number or by any words in their record',
    query: z.object({ search: blankAsAbsent(name), cursor: inputs.cursor() }),
    answer: answers.page(answers.vehicle, { total: z.number() }),
    handle: office.listVehicles,
  },
  {
    call: 'GET /admin/vehicles/:vin_number',
    summary: 'A car’s record',
    params: vinParam,
    answer: answers.vehicle,
    refusals: ['invalid_number', 'no_record'],
    handle: register.showVehicle,
  },
  {
    call: 'PUT /admin/vehicles/:vin_number',
    summary: 'Creates or replaces a car’s record',
    params: vinParam,
    body: vehicleBody,
    answer: answers.vehicle,
    refusals: ['invalid_number', 'edit_conflict'],
    handle: saveVehicle,
  },
  {
    call: 'DELETE /admin/vehicles/:vin_number',
    summary: 'Deletes a car’s record. Its owner and messages stay',
    params: vinParam,
    refusals: ['invalid_number', 'not_found'],
    handle: deleteVehicle,
  },
  {
    call: 'POST /admin/places/rename',
    summary: 'Renames or merges a country, region or city across all its cars',
    body: z
      .strictObject({ country: name, region: optionalName, city: optionalName, name })
      .superRefine(inputs.withoutGaps),
    answer: answers.renamedPlace,
    refusals: ['not_found'],
    handle: renamePlace,
  },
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
    handle: office.importFile,
  },
  {
    call: 'GET /admin/import',
    summary: 'The step that a running import has reached',
    answer: answers.importProgress,
    handle: (context) => ({ step: context.importStep }),
  },
  {
    call: 'GET /admin/export',
    summary: 'Every car, as CSV',
    download: 'text/csv',
    handle: office.exportFile,
  },
  {
    call: 'POST /admin/backup',
    summary:
      'A fresh copy of the whole database, for the administrator’s password. Recorded in History',
    body: z.strictObject({ password: inputs.typedPassword }),
    download: 'application/vnd.sqlite3',
    refusals: ['wrong_password'],
    handle: office.downloadBackup,
  },
].map((route) => ({ access: 'administrator', ...route }));
