// What the administrator may choose for a car, in any dialog that gives or takes one.
import { useData } from '../api/data.js';
import { DialogLoader } from '../components/Dialog.jsx';
import { Checkbox } from '../components/Form.jsx';
import { pluralize } from '../format.js';
import { memberPath } from './memberCalls.js';

/** Calls `children` with the member as they are now, with what they received for each car. */
export const MemberLoader = ({ member, onClose, children }) => (
  <DialogLoader query={useData(memberPath(member))} title="Member" onClose={onClose}>
    {children}
  </DialogLoader>
);

export const Transfer = ({ cars, ...checkbox }) => {
  const taken = cars.filter(({ holder }) => holder);
  const what = taken.map((car) => `No. ${car.vin_number} from ${car.holder.name}`).join(' and ');
  // Keyed, since a tick is consent for the cars and people that it named.
  return (
    what && (
      <Checkbox key={what} name="transfer" {...checkbox}>
        Transfer {what}
      </Checkbox>
    )
  );
};

export const HandOn = ({ cars }) =>
  cars
    .filter(({ stranded_messages }) => stranded_messages > 0)
    .map(({ vin_number, stranded_messages }) => (
      <Checkbox key={vin_number} name={`hand_on ${vin_number}`}>
        Hand on {pluralize(stranded_messages, 'message')} that a deleted member received for No.{' '}
        {vin_number}. Only if that member never owned it: after a sale they are the seller’s.
      </Checkbox>
    ));

export const receivedFor = (member, number) =>
  member.received.find(({ vin_number }) => vin_number === number)?.messages ?? 0;

/** The cars that a member no longer holds but has messages for. */
export const earlierCars = ({ received, vins }) =>
  received.map(({ vin_number }) => vin_number).filter((number) => !vins.includes(number));

export const TakeBack = ({ member, number, ...checkbox }) => (
  <Checkbox name={`take_back ${number}`} {...checkbox}>
    No. {number}
    {!member.vins.includes(number) && ', held earlier'}: take back{' '}
    {pluralize(receivedFor(member, number), 'message')} for its true owner
  </Checkbox>
);
