// The shapes of answers, for the OpenAPI file. The tests hold every answer to them.
import { z } from 'zod';
import * as rules from '#rules';

export const shape = z.strictObject;
export const string = z.string();
export const maybe = string.nullable();
export const time = z.string().meta({ format: 'date-time' });
export const count = z.number();
export const numbers = z.array(count);
const status = z.enum(rules.MEMBER_STATUSES);

const FIELD_SHAPES = {
  number: () => count,
  choice: ({ choices }) => z.enum(choices).nullable(),
  choices: ({ choices }) => z.array(z.enum(choices)),
  list: () => z.array(string),
};
const fieldShape = (rule, text = maybe) => FIELD_SHAPES[rule.kind]?.(rule) ?? text;

export const list = (item, more) => shape({ items: z.array(item), ...more });
export const page = (item, more) => list(item, { next: maybe, ...more });

export const club = shape({
  name: string,
  contact: string,
  rules: string,
  demo: z.boolean(),
  address: string.optional().meta({ description: 'PUBLIC_URL, if it is set' }),
});
export const person = shape({ id: string, name: string });
export const receipt = shape({ reference: string });
export const token = shape({ access_token: string, expires_at: time });
export const session = token.extend({ member_id: string, status });
export const joinRequest = shape({ member_id: string, login_id: string, status });
export const resetCode = shape({ login_id: string, code: string, expires_at: time });
export const administrator = shape({
  id: string,
  login_id: string,
  created_at: time,
  signed_in_at: time.nullable(),
});

const listed = shape({ id: string, first_name: string, last_name: string, vins: numbers });
const directoryRow = listed.extend({ city: string.optional() });

const slice = (name) =>
  numbers
    .optional()
    .meta({ description: `Start and end of the match in ${name}, in UTF-16 units` });
const match = directoryRow.extend({
  matched: slice('last_name'),
  matched_first: slice('first_name'),
});

export const directory = page(match, {
  total: count,
  suggestions: z.array(string),
  town_total: count
    .optional()
    .meta({ description: 'If a name finds nobody: how many it finds as lives_in' }),
  has_record: z.boolean().optional(),
});

export const profile = directoryRow.extend({
  ...rules.mapFields(rules.CONTACT, (rule) => fieldShape(rule, string).optional()),
  phone_link: string.optional().meta({ description: 'A tel: link, if phone is surely one number' }),
});

export const member = listed.extend({
  login_id: string,
  status,
  ...rules.mapFields(rules.CONTACT, (rule) => fieldShape(rule)),
  reminders: z.boolean().meta({ description: 'Whether the club may e-mail about unread messages' }),
  proof: maybe,
  left_at: time.nullable(),
  released: z.array(z.enum(rules.RELEASABLE_FIELDS)),
  released_version: count,
  to_confirm: z.array(z.enum(rules.RELEASABLE_FIELDS)).meta({
    description: 'Released before a restore, and hidden until released or withdrawn anew',
  }),
  created_at: time,
});

export const vehicle = shape({
  ...rules.mapFields(rules.VEHICLE, (rule) => fieldShape(rule)),
  updated_at: time,
});

export const officeVehicle = vehicle.extend({ notes: maybe });

export const vehicleWithOwner = vehicle.extend({ owner: directoryRow.optional() });

const locationCount = shape({
  level: z.enum(rules.PLACE_LEVELS),
  country: string,
  region: maybe,
  city: maybe,
  count,
});

export const locations = list(z.union([locationCount, count]));

export const message = shape({
  id: string,
  sender_member_id: string,
  sender_vin: count.nullable(),
  target_vin: count.nullable(),
  reply_to: maybe,
  body: string,
  state: z.enum(['delivered', 'held']),
  created_at: time,
  delivered_at: time.nullable(),
  read_at: time.nullable(),
  received: z.boolean(),
  can_reply: z.boolean(),
  other_party: person.nullable(),
});

export const messageBox = page(message, {
  unread: count,
  sends_left: count,
  limit_lifts_at: time.nullable(),
});

const personWithStatus = person.extend({ status });

const holding = shape({
  id: count,
  vin_number: count,
  member_id: maybe,
  member: personWithStatus.nullable().meta({ description: 'Null once they are deleted' }),
  taken_from: personWithStatus.nullable(),
  started_at: time.nullable(),
  ended_at: time.nullable(),
  end_reason: z.enum(['sold', 'mistake', 'deleted']).nullable(),
  messages: count,
});

export const carInQuestion = shape({
  vin_number: count,
  vehicle: officeVehicle.nullable(),
  held_messages: count,
  stranded_messages: count.meta({ description: 'How many hand_on would move' }),
  stranded_holding: holding.nullable().meta({ description: 'The one that hand_on acts on' }),
  holdings: z.array(holding).meta({ description: 'Newest first' }),
  holder: personWithStatus.nullable(),
  claimants: z.array(personWithStatus),
  invited: person.extend({ status: z.enum(['open', 'expired']) }).nullable(),
});

export const memberWithCars = member.extend({
  cars: z.array(carInQuestion),
  invited_for: numbers.nullable(),
});

export const memberInFull = memberWithCars.extend({
  notes: maybe,
  holdings: z.array(holding).meta({ description: 'Newest first' }),
  received: z
    .array(shape({ vin_number: count, messages: count }))
    .meta({ description: 'How many messages take_back would move for each car' }),
});

export const invitee = shape({
  first_name: string,
  last_name: string,
  email: maybe,
  second_email: maybe.meta({ description: 'A partner’s address, which gets the same link' }),
  ...Object.fromEntries(rules.KNOWN_FIELDS.map((field) => [field, maybe])),
  vins: numbers,
});
export const issuedInvitation = invitee.extend({ id: string, code: string, expires_at: time });
export const invitationLookup = invitee.extend({
  vouches_for: numbers.meta({ description: 'Those of vins about which nothing newer was decided' }),
});
export const invitation = invitationLookup.extend({
  id: string,
  status: z.enum(rules.INVITATION_STATUSES),
  member_id: maybe,
  created_at: time,
  expires_at: time,
});

export const ownUpdate = shape({
  id: string,
  reference: string,
  type: z.enum(rules.QUEUED_TYPES),
  vin_number: count.nullable(),
  text: string,
  status: z.enum(rules.UPDATE_STATUSES),
  reply: maybe,
  unseen: z.boolean().meta({ description: 'Resolved since the member last looked' }),
  created_at: time,
});

export const update = ownUpdate.extend({
  member_id: maybe,
  member_name: maybe,
  reported_text: maybe,
  reported_member: personWithStatus.nullable(),
});

export const values = z.record(string, z.unknown());

export const historyEntry = shape({
  id: count,
  actor: string,
  action: string,
  member: person.nullable(),
  vins: numbers,
  before: values.nullable(),
  after: values.nullable(),
  note: maybe,
  created_at: time,
});

const failure = shape({ failed_at: time, cause: string }).nullable();

export const overview = shape({
  cars: count,
  members: count,
  waiting_requests: count,
  open_updates: count,
  held_messages: count,
  unread_members: count.meta({ description: 'As many as GET /admin/waiting lists' }),
  invitations_used: count.meta({ description: 'In the last seven days' }),
  invitations_expiring: count.meta({ description: 'In the next seven days' }),
  countries: z.array(locationCount),
  restore: shape({
    backup_made_at: time,
    restored_at: time,
    unconfirmed: count.meta({ description: 'Members of whom nothing since the backup is known' }),
    lost: shape({
      members: count,
      sales: count,
      messages: count,
      administrators: count,
    }).nullable(),
  }).nullable(),
  backup: shape({ made_at: time.nullable(), failure }),
  copy: shape({ copied_at: time.nullable(), downloaded_at: time.nullable(), failure }),
});

export const refusal = shape({
  error: shape({
    code: string,
    message: string,
    fields: z.record(string, string).optional(),
    limits: z.record(string, count).optional(),
    reason: string.optional(),
  }),
});
