import { useState } from 'react';
import { checkNumbers, fullName, optional, PROBLEMS, readNumbers } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Checkbox, Field } from '../components/Form.jsx';
import { CarsInQuestion } from '../components/MemberCars.jsx';
import { Notice } from '../components/Page.jsx';
import { pluralize } from '../format.js';
import {
  earlierCars,
  GiveBack,
  HandOn,
  lastHolding,
  MemberLoader,
  TakeBack,
  Transfer,
  useCars,
} from './CarChoices.jsx';
import { givingCars, holdingsShown, memberPath, takingCars } from './memberCalls.js';

const without = (numbers, others) => numbers.filter((number) => !others.includes(number));
const asLines = (numbers) => [...new Set(numbers)].join('\n');

const WhyRemoved = ({ holding }) => {
  const [isMistake, setIsMistake] = useState(false);
  const messages = pluralize(holding.messages, 'message');
  const radio = { type: 'radio', name: `take_back ${holding.vin_number}`, required: true };
  return (
    <fieldset>
      <legend>Why does No. {holding.vin_number} go?</legend>
      <Checkbox {...radio} value="sold" onChange={() => setIsMistake(false)}>
        It was sold: they keep its {messages}
      </Checkbox>
      <Checkbox {...radio} onChange={() => setIsMistake(true)}>
        It was entered by mistake: take back {messages} for its true owner
      </Checkbox>
      {isMistake && <GiveBack holding={holding} />}
    </fieldset>
  );
};

const CarsForm = ({ member, adding = [], ...dialog }) => {
  // The cars that the editing started from: the server refuses a save over any others.
  const [expected, setExpected] = useState(member.vins);
  const [typed, setTyped] = useState(asLines([...member.vins, ...adding]));
  const numbers = readNumbers(typed);
  const problem = optional(checkNumbers)(typed);
  const listed = member.status !== 'pending';
  const cars = useCars(memberPath(member, 'cars'), problem ? [] : numbers) ?? [];
  const holdingsOf = (list) => list.map((number) => lastHolding(member, number)).filter(Boolean);
  const save = (values) =>
    client.put(memberPath(member, 'vins'), {
      vins: typed.trim() ? [typed] : [],
      expected_vins: expected,
      expected_holdings: holdingsShown(member, ...cars),
      ...givingCars(values),
      ...takingCars(values),
    });
  const combine = () => {
    const [added, removed] = [without(numbers, expected), without(expected, numbers)];
    setTyped(asLines([...without(member.vins, removed), ...added]));
    setExpected(member.vins);
  };

  return (
    <FormDialog
      wide
      title={`Cars of ${fullName(member)}`}
      submitLabel="Save"
      perform={save}
      {...dialog}
    >
      <Field
        as="textarea"
        name="vins"
        label="Numbers or VINs, one on each line"
        rows={4}
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        hint={
          problem ? `An entry ${PROBLEMS[problem]}.` : `Read as: ${numbers.join(', ') || 'no cars'}`
        }
      />
      {String(expected) !== String(member.vins) && (
        <Notice tone="waiting">
          Their cars have changed since you opened this, and are now:{' '}
          {member.vins.join(', ') || 'none'}.{' '}
          <button type="button" onClick={combine}>
            Add my changes to those
          </button>
        </Notice>
      )}
      {cars.length > 0 && <CarsInQuestion label="These cars" cars={cars} memberId={member.id} />}
      {listed &&
        !problem &&
        holdingsOf(without(expected, numbers)).map((holding) => (
          <WhyRemoved key={holding.id} holding={holding} />
        ))}
      {holdingsOf(without(earlierCars(member), [...numbers, ...expected])).map((holding) => (
        <TakeBack key={holding.id} holding={holding} />
      ))}
      {listed && <Transfer cars={cars} />}
      {listed && <HandOn cars={cars} />}
    </FormDialog>
  );
};

/** `member` may be just `{id}`. */
export const EditCars = ({ member, ...dialog }) => (
  <MemberLoader member={member} onClose={dialog.onClose}>
    {(current) => <CarsForm member={current} {...dialog} />}
  </MemberLoader>
);
