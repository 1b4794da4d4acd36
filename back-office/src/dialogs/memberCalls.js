import { client } from '../api/client.js';

export const memberPath = (member, action = '') =>
  `/admin/members/${member.id}${action && `/${action}`}`;

/** A form's `perform` for one of the decisions about a member. */
export const postDecision = (member, action) => (values) =>
  client.post(memberPath(member, action), values);

/** The numbers whose checkbox or radio button, named "`name` NUMBER", is on in a form's values. */
export const chosenCars = (values, name) =>
  Object.entries(values)
    .filter(([field, value]) => field.startsWith(`${name} `) && value === 'on')
    .map(([field]) => Number(field.split(' ')[1]));
