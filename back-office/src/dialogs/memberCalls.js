import { client } from '../api/client.js';

export const memberPath = (member, action = '') =>
  `/admin/members/${member.id}${action && `/${action}`}`;

/** A form's `perform` for one of the decisions about a member. */
export const postDecision = (member, action) => (values) =>
  client.post(memberPath(member, action), values);
