const WITH_SESSION = ['session_expired', 'unavailable'];

const BY_ACCESS = {
  anyone: [],
  member_optional: WITH_SESSION,
  member: ['sign_in_required', ...WITH_SESSION],
  verified: ['sign_in_required', ...WITH_SESSION, 'awaiting_verification'],
  administrator: ['sign_in_required', 'session_expired'],
};

const ANY_CALL = ['invalid_input', 'too_large', 'too_many_requests', 'server_error'];

/** Every error code that a route can answer with. */
export const refusalsOf = (route) => [...ANY_CALL, ...BY_ACCESS[route.access], ...route.refusals];
