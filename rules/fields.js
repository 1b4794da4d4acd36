/** Stands for a missing country, region or city, in location rows and in queries. */
export const UNKNOWN = 'Unknown';

export const PLACE_LEVELS = ['country', 'region', 'city'];
export const TRANSMISSIONS = ['manual', 'automatic'];

/** The club's record of a car, in the order of the export file. All of it is public. */
export const VEHICLE_FIELDS = [
  'vin_number',
  'full_vin',
  'build_date',
  'exterior',
  'interior',
  'transmission',
  'options',
  'original_market',
  ...PLACE_LEVELS,
  'last_seen',
];

export const MEMBER_STATUSES = ['pending', 'verified', 'suspended'];
export const RELEASABLE_FIELDS = ['email', 'phone', 'city', 'club', 'preferences'];
export const PREFERENCES = ['open_to_visits', 'parts_swap', 'technical_help', 'events'];
export const UPDATE_TYPES = ['vin_correction', 'comment', 'suggestion'];

/** The socket's close code for a session that is not, or no longer, live. */
export const SESSION_ENDED = 4401;
/** The close code for a member's oldest socket, when they open one too many. */
export const SOCKET_REPLACED = 4409;

export const fullName = (member) => `${member.first_name} ${member.last_name}`;

/** Which of `choices` are on, once `switches` (true or false, by choice) are applied to `on`. */
export const switched = (choices, on, switches) =>
  choices.filter((choice) => switches[choice] ?? on.includes(choice));

/**
 * What another verified member sees of `member`. Profiles, search rows, owner cards and the
 * member's own preview all come from here, and nothing else decides it.
 */
export const releasedView = (member, { viewerIsBlocked = false } = {}) => {
  const { id, first_name, last_name, vins } = member;
  const view = { id, first_name, last_name, vins };
  for (const field of member.released) {
    const withheld = viewerIsBlocked && (field === 'email' || field === 'phone');
    if (!withheld && member[field] != null) view[field] = member[field];
  }
  return view;
};

/** `['Canada', 'Ontario']` as `{country, region}`, the way queries name a place. */
export const placeAt = (path) =>
  Object.fromEntries(path.map((name, depth) => [PLACE_LEVELS[depth], name]));
