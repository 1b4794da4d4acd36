import { client } from '../api/client.js';

export const memberPath = (member, action = '') =>
  `/admin/members/${member.id}${action && `/${action}`}`;

/** A form's `perform` for one of the decisions about a member. */
export const postDecision = (member, action) => (values) =>
  client.post(memberPath(member, action), values);

/** The numbers whose checkbox or radio button, named "`name` NUMBER", is on in a form's values. */
const chosenCars = (values, name) =>
  Object.entries(values)
    .filter(([field, value]) => field.startsWith(`${name} `) && value === 'on')
    .map(([field]) => Number(field.split(' ')[1]));

export const givingCars = (values) => ({
  transfer: Boolean(values.transfer),
  transfer_reason: values.transfer_reason,
  hand_on: chosenCars(values, 'hand_on'),
});

export const takingCars = (values) => ({
  take_back: chosenCars(values, 'take_back'),
  give_back: chosenCars(values, 'give_back'),
});

/** The ids of the holdings that a form shows: those of the given members and cars. */
export const holdingsShown = (...records) =>
  records.flatMap(({ holdings }) => holdings.map(({ id }) => id));
