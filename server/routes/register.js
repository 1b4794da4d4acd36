import { z } from 'zod';
import * as register from '../controllers/register.js';
import * as answers from '../schemas/answers.js';
import { blankAsAbsent, name, vinParam, withoutGaps } from '../schemas/inputs.js';
import { packedRegister } from '../schemas/packedRegister.js';

const part = blankAsAbsent(name);

export const registerRoutes = [
  {
    call: 'GET /vehicles/:vin_number',
    summary: 'A car’s record, with its owner card for a verified member',
    access: 'member_optional',
    params: vinParam,
    answer: answers.vehicleWithOwner,
    refusals: ['invalid_number', 'no_record'],
    handle: register.showVehicle,
  },
  {
    call: 'GET /locations',
    summary: 'Car counts one level below a place, or a city’s vehicle numbers',
    access: 'member_optional',
    query: z.object({ country: part, region: part, city: part }).superRefine(withoutGaps),
    answer: answers.locations,
    handle: register.listLocations,
  },
  {
    call: 'GET /register',
    summary: 'Every car’s public record, packed in columns, for a device to keep',
    access: 'anyone',
    answer: packedRegister,
    snapshot: true,
    handle: register.showRegister,
  },
];
