// The pieces that request schemas are made of. An issue's message is the code of its problem.
import { z } from 'zod';
import * as rules from '#rules';
import { arrangeCouple } from '../search/names.js';

const { LIMITS } = rules;

const obeying = (check) => (typed, context) => {
  const problem = check(typed);
  if (problem) context.addIssue({ code: 'custom', message: problem, params: { most: check.most } });
};

const textOf = (tidy) => (check, maxLength) =>
  z.string().superRefine(obeying(check)).meta({ maxLength }).overwrite(tidy);

/** One line of text. */
export const text = textOf(rules.tidyLine);

/** Text that may have several lines. */
export const prose = textOf(rules.tidy);

/** Text that may be left out, or cleared with null or "". */
export const clearable = (check, maxLength, kind = text) =>
  kind(rules.optional(check), maxLength)
    .transform((value) => value || null)
    .nullish();

/** In a query, an empty value is the same as none. */
export const blankAsAbsent = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

export const name = text(rules.checkName, LIMITS.name);
export const optionalName = clearable(rules.checkName, LIMITS.name);
export const note = clearable(rules.checkUpdate, LIMITS.update, prose);
export const loginId = text(rules.checkLoginId, LIMITS.email).toLowerCase();
export const typedPassword = z.string().max(1024);
export const newPassword = z
  .string()
  .superRefine(obeying(rules.checkPassword))
  .meta({ minLength: LIMITS.passwordMin, maxLength: LIMITS.passwordMax });

export const newAdministrator = z.strictObject({ login_id: loginId, password: newPassword });

export const vinNumber = z
  .union([z.number(), z.string()])
  .superRefine(obeying(rules.checkNumber))
  .meta({ description: `1 to ${rules.HIGHEST_NUMBER}, or text such as "#00525" or a full VIN` })
  .transform(rules.readNumber);

const listEntry = z
  .union([z.number(), z.string()])
  .superRefine(
    obeying((entry) => (typeof entry === 'string' ? rules.checkNumbers : rules.checkNumber)(entry)),
  )
  .meta({ description: 'A number, or text with one or more numbers or VINs, such as "12, 345"' });

export const vinNumbers = (least) =>
  z
    .array(listEntry)
    .min(least, 'required')
    .max(LIMITS.vinsPerMember, 'too_many')
    .transform((entries) => rules.readNumbers(entries.join(';')).sort((a, b) => a - b))
    .refine((numbers) => numbers.length <= LIMITS.vinsPerMember, 'too_many');

export const someOf = (choices) =>
  z.array(z.enum(choices)).transform((chosen) => choices.filter((one) => chosen.includes(one)));

const FIELD_SCHEMAS = {
  number: () => vinNumber.optional(),
  vin: ({ check, limit }) =>
    clearable(check, limit)
      .transform((typed) => (typed ? rules.readFullVin(typed) : null))
      .optional(),
  choice: ({ choices }) => z.enum(choices).nullish(),
  choices: ({ choices }) =>
    z
      .partialRecord(z.enum(choices), z.boolean())
      .meta({ description: 'True or false for each one that changes' })
      .optional(),
  list: ({ check, limit, most }) =>
    z
      .array(text(check, limit))
      // Split as an import would, so that an export reads back the same.
      .transform((entries) => rules.splitOptions(entries.join(';')))
      .refine((entries) => entries.length <= most, 'too_many')
      .optional(),
};

/** A schema for each field of a table in rules/fields.js. Any kind not named above is text. */
export const fieldSchemas = (table) =>
  rules.mapFields(
    table,
    (rule) => FIELD_SCHEMAS[rule.kind]?.(rule) ?? clearable(rule.check, rule.limit),
  );

export const typedContact = Object.fromEntries(
  rules.TYPED_FIELDS.map((field) => [field, fieldSchemas(rules.CONTACT)[field]]),
);

export const ids = z.array(name).min(1).max(LIMITS.waitingPage);
export const idParam = z.object({ id: z.string() });
export const vinParam = z.object({ vin_number: vinNumber });

export const writeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

const readCursor = (cursor) => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
};

/** The `next` of an earlier page, which stands for a value of the schema `position`. */
export const cursor = (position = z.int()) =>
  blankAsAbsent(z.string().transform(readCursor).pipe(position));

/** Refuses a place with a gap above it, such as a city with no region. */
export const withoutGaps = (place, context) =>
  rules.PLACE_LEVELS.forEach((level, depth) => {
    if (!place[level] && rules.PLACE_LEVELS.slice(depth).some((below) => place[below])) {
      context.addIssue({ code: 'custom', message: 'required', path: [level] });
    }
  });

/** A person as an invitation or a join request names them. */
export const personSchema = (more) =>
  z
    .strictObject({
      first_name: name,
      last_name: name,
      vins: vinNumbers(1),
      ...typedContact,
      ...more,
    })
    .overwrite((person) => ({ ...person, ...arrangeCouple(person) }));
