import { describeProblem } from '#rules';

/** Every way the server says no: code, HTTP status and default sentence. */
export const REFUSALS = {
  invalid_input: [400, 'The request is not valid.'],
  invalid_number: [400, 'Not a valid number'],
  query_too_short: [400, 'Type at least two characters.'],
  wrong_code: [400, 'That code is wrong or has expired.'],
  unreadable_file: [400, 'The file cannot be read.'],
  sign_in_required: [401, 'Sign in first.'],
  session_expired: [401, 'Your session has ended. Sign in again.'],
  wrong_credentials: [401, 'Wrong ID or password.'],
  awaiting_verification: [403, 'Your account is awaiting verification.'],
  suspended: [403, 'This account is suspended.'],
  declined: [403, 'The club declined this request.'],
  wrong_password: [403, 'That is not your current password.'],
  wrong_link: [
    403,
    'This set-up link is not valid. Use the one the server printed when it last started.',
  ],
  own_vin: [403, 'You cannot message your own VIN.'],
  blocked: [403, 'This message cannot be sent to that VIN.'],
  not_found: [404, 'Not found.'],
  no_record: [404, 'No record for this number'],
  key_reused: [409, 'That Idempotency-Key was used for different content.'],
  unblock_first: [
    409,
    'You have blocked this member, so they could not answer. Unblock them first.',
  ],
  withdrawn: [409, 'That message was sent, and has been withdrawn since.'],
  unreachable: [409, 'That member is no longer in the directory.'],
  recipient_changed: [409, 'That car no longer belongs to that member. Nothing was sent.'],
  already_delivered: [409, 'That message has been delivered, so it cannot be withdrawn.'],
  vin_taken: [409, 'Another member holds that VIN.'],
  wrong_status: [409, 'The member’s status has changed and no longer allows this.'],
  already_used: [409, 'That invitation has been used.'],
  superseded: [409, 'Something newer was decided about each of its cars. Make a new invitation.'],
  withdrawn_since: [409, 'That was withdrawn after this request was made. Nothing was released.'],
  edit_conflict: [409, 'Someone else changed this in the meantime. Nothing was saved.'],
  last_administrator: [409, 'The last administrator cannot be removed.'],
  no_successor: [409, 'No other administrator has signed in yet. Stay until one of them has.'],
  import_running: [409, 'Another import is running. Try again when it ends.'],
  too_large: [413, 'The request is too large.'],
  daily_limit: [429, 'Daily limit reached'],
  too_many_requests: [429, 'Too many requests. Wait a little and try again.'],
  server_error: [500, 'The server could not finish this.'],
  unavailable: [503, 'The server cannot read its database just now. Try again shortly.'],
};

export class Refusal extends Error {
  /**
   * `fields` maps a field to its problem's code; `reason` is a person's words; `retryAfter` is in
   * seconds.
   */
  constructor(code, { message, fields, limits, reason, retryAfter } = {}) {
    const [status, sentence] = REFUSALS[code];
    super(message ?? sentence);
    Object.assign(this, { code, status, fields, limits, reason, retryAfter });
  }
}

/** `limits` has the most characters for each field that is too long. */
export const refuseFields = (fields, limits) => {
  const sentences = Object.entries(fields).map(
    ([field, code]) => `${field} ${describeProblem(code, limits?.[field])}`,
  );
  return new Refusal('invalid_input', { message: `${sentences.join('; ')}.`, fields, limits });
};

/** `record` itself, or a 404 when there is none. */
export const orNotFound = (record) => {
  if (!record) throw new Refusal('not_found');
  return record;
};
