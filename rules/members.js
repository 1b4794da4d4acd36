import { CONTACT, fieldsOfKind } from './fields.js';

export const MEMBER_STATUSES = ['pending', 'verified', 'suspended'];

export const INVITATION_STATUSES = ['open', 'used', 'expired', 'revoked'];

export const WAYS_TO_REACH = fieldsOfKind(CONTACT, 'email', 'phone');

export const fullName = (member) => `${member.first_name} ${member.last_name}`;

/**
 * A member's status in the back office's words. One who has left is locked out as a suspended one
 * is.
 */
export const standingOf = ({ status, left_at }) =>
  status === 'suspended' && left_at ? 'left' : status;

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
    const withheld = viewerIsBlocked && WAYS_TO_REACH.includes(field);
    if (!withheld && member[field] != null) view[field] = member[field];
  }
  return view;
};
