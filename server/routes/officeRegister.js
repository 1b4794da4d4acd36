import { z } from 'zod';
import * as rules from '#rules';
import * as office from '../controllers/officeRegister.js';
import * as answers from '../schemas/answers.js';
import * as inputs from '../schemas/inputs.js';
import { placeMerge, renamedPlace, twinPlaces } from '../schemas/registerAnswers.js';

const { blankAsAbsent, name, optionalName, vinParam } = inputs;

const vehicleBody = z.strictObject({
  ...inputs.fieldSchemas(rules.VEHICLE),
  notes: inputs.note.meta({ description: 'Private. They are kept if this is left out' }),
  updated_at: z
    .string()
    .nullish()
    .meta({ description: 'The version being edited, or null for a new car' }),
});

export const officeRegisterRoutes = [
  {
    call: 'GET /admin/vehicles',
    summary: 'Cars by number or by any words in their record',
    query: z.object({ search: blankAsAbsent(name), cursor: inputs.cursor() }),
    answer: answers.page(answers.officeVehicle, { total: z.number() }),
    handle: office.listVehicles,
  },
  {
    call: 'GET /admin/vehicles/:vin_number',
    summary: 'A car’s record',
    params: vinParam,
    answer: answers.officeVehicle,
    refusals: ['invalid_number', 'no_record'],
    handle: office.showVehicle,
  },
  {
    call: 'PUT /admin/vehicles/:vin_number',
    summary: 'Creates or replaces a car’s record',
    params: vinParam,
    body: vehicleBody,
    answer: answers.officeVehicle,
    refusals: ['invalid_number', 'edit_conflict'],
    handle: office.saveVehicle,
  },
  {
    call: 'DELETE /admin/vehicles/:vin_number',
    summary: 'Deletes a car’s record. Its owner and messages stay',
    params: vinParam,
    refusals: ['invalid_number', 'not_found'],
    handle: office.deleteVehicle,
  },
  {
    call: 'POST /admin/places/rename',
    summary: 'Renames or merges a country, region or city across all its cars',
    query: z.object({ dry_run: z.stringbool().default(false) }),
    body: z
      .strictObject({ country: name, region: optionalName, city: optionalName, name })
      .superRefine(inputs.withoutGaps),
    answer: renamedPlace,
    refusals: ['not_found'],
    handle: office.renamePlace,
  },
  {
    call: 'POST /admin/places/move',
    summary: 'Gives a country to all the cars of a region that has none',
    body: z.strictObject({ region: name, country: name }),
    answer: renamedPlace,
    refusals: ['not_found'],
    handle: office.moveRegion,
  },
  {
    call: 'GET /admin/places/twins',
    summary: 'Neighbouring places that look like one, such as TX and Texas',
    answer: answers.list(twinPlaces),
    handle: office.listTwins,
  },
  {
    call: 'GET /admin/places/merges',
    summary: 'The renames and merges that imports and edits follow',
    answer: answers.list(placeMerge),
    handle: office.listMerges,
  },
  {
    call: 'DELETE /admin/places/merges/:id',
    summary: 'Forgets a merge. No car changes',
    params: z.object({ id: z.coerce.number().int() }),
    refusals: ['not_found'],
    handle: office.forgetMerge,
  },
].map((route) => ({ access: 'administrator', ...route }));
