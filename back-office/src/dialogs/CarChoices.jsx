// What the administrator may choose for a car, in any dialog that gives or takes one.
import { useState } from 'react';
import { useData } from '../api/data.js';
import { DialogLoader } from '../components/Dialog.jsx';
import { Checkbox } from '../components/Form.jsx';
import { formatPeriod, pluralize } from '../format.js';
import { memberPath } from './memberCalls.js';

/** Calls `children` with the member as they are now, with what they received for each car. */
export const MemberLoader = ({ member, onClose, children }) => (
  <DialogLoader query={useData(memberPath(member))} title="Member" onClose={onClose}>
    {children}
  </DialogLoader>
);

/** What the server says of the cars among `numbers`, once it has answered for them. */
export const useCars = (path, numbers) =>
  useData(path, { vins: numbers.join(';') }, { enabled: numbers.length > 0 }).data?.items;

const TransferChoice = ({ taken }) => {
  const [ticked, setTicked] = useState(false);
  const what = taken.map((car) => `No. ${car.vin_number} from ${car.holder.name}`).join(' and ');
  const count = taken.reduce((sum, { holdings }) => sum + holdings[0].messages, 0);
  const messages = pluralize(count, 'message');
  const reason = { type: 'radio', name: 'transfer_reason', required: true };
  return (
    <>
      <Checkbox name="transfer" required onChange={({ target }) => setTicked(target.checked)}>
        Transfer {what}
      </Checkbox>
      {ticked && (
        <fieldset>
          <legend>Why does the holder lose it?</legend>
          <Checkbox {...reason} value="sold">
            They sold it, and keep the {messages} that they received for it
          </Checkbox>
          <Checkbox {...reason} value="mistake">
            They never owned it. Move the {messages} that they received to this member
          </Checkbox>
        </fieldset>
      )}
    </>
  );
};

export const Transfer = ({ cars }) => {
  const taken = cars.filter(({ holder }) => holder);
  // The key clears the tick when the holdings change, since it was given for the earlier ones.
  const key = String(taken.map(({ holdings }) => holdings[0].id));
  return taken.length > 0 && <TransferChoice key={key} taken={taken} />;
};

export const HandOn = ({ cars }) =>
  cars
    .map(({ stranded_holding }) => stranded_holding)
    .filter((holding) => holding?.messages > 0)
    .map((holding) => (
      <Checkbox key={holding.id} name={`hand_on ${holding.vin_number}`}>
        Hand on {pluralize(holding.messages, 'message')} that a deleted member received while they
        had No. {holding.vin_number} {formatPeriod(holding)}. Tick this only if that member never
        owned the car.
      </Checkbox>
    ));

/** The holding that taking a car's messages back would act on. */
export const lastHolding = (member, number) =>
  member.holdings.find(({ vin_number }) => vin_number === number);

/** The cars that a member no longer holds but has messages for. */
export const earlierCars = ({ received, vins }) =>
  received.map(({ vin_number }) => vin_number).filter((number) => !vins.includes(number));

/** Offers to undo the transfer that began a holding, which is about to be called a mistake. */
export const GiveBack = ({ holding: { vin_number, taken_from, end_reason } }) =>
  !end_reason &&
  taken_from &&
  taken_from.status !== 'pending' && (
    <Checkbox name={`give_back ${vin_number}`}>
      Give No. {vin_number} back to {taken_from.name}, from whom it was transferred
    </Checkbox>
  );

export const TakeBack = ({ holding }) => {
  const { vin_number, end_reason, messages } = holding;
  const [ticked, setTicked] = useState(!end_reason);
  return (
    <>
      <Checkbox
        name={`take_back ${vin_number}`}
        checked={ticked}
        onChange={() => setTicked(!ticked)}
      >
        No. {vin_number}, listed {formatPeriod(holding)}: take back {pluralize(messages, 'message')}{' '}
        for its true owner
      </Checkbox>
      {ticked && <GiveBack holding={holding} />}
    </>
  );
};
