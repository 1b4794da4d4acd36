import { useState } from 'react';
import { checkNumbers, fullName, optional, PROBLEMS, readNumbers } from '@owners/rules';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Checkbox, Field } from '../components/Form.jsx';
import { Notice } from '../components/Page.jsx';
import { pluralize } from '../format.js';
import {
  earlierCars,
  HandOn,
  MemberLoader,
  receivedFor,
  TakeBack,
  Transfer,
} from './CarChoices.jsx';
import { chosenCars, memberPath } from './memberCalls.js';

const without = (numbers, others) => numbers.filter((number) => !others.includes(number));
const asLines = (numbers) => [...new Set(numbers)].join('\n');

const WhyRemoved = ({ member, number }) => {
  const messages = pluralize(receivedFor(member, number), 'message');
  const radio = { type: 'radio', name: `take_back ${number}`, required: true };
  return (
    <fieldset>
      <legend>Why does No. {number} go?</legend>
      <Checkbox {...radio} value="sold">
        It was sold: they keep its {messages}
      </Checkbox>
      <Checkbox {...radio}>
        It was entered by mistake: take back {messages} for its true owner
      </Checkbox>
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
  const enabled = listed && numbers.length > 0;
  const cars =
    useData(memberPath(member, 'cars'), { vins: numbers.join(';') }, { enabled }).data?.items ?? [];

  const save = (values) =>
    client.put(memberPath(member, 'vins'), {
      vins: typed.trim() ? [typed] : [],
      expected_vins: expected,
      transfer: Boolean(values.transfer),
      take_back: chosenCars(values, 'take_back'),
      hand_on: chosenCars(values, 'hand_on'),
    });
  const combine = () => {
    const [added, removed] = [without(numbers, expected), without(expected, numbers)];
    setTyped(asLines([...without(member.vins, removed), ...added]));
    setExpected(member.vins);
  };

  return (
    <FormDialog title={`Cars of ${fullName(member)}`} submitLabel="Save" perform={save} {...dialog}>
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
      {listed &&
        !problem &&
        without(expected, numbers).map((number) => (
          <WhyRemoved key={number} member={member} number={number} />
        ))}
      {without(earlierCars(member), [...numbers, ...expected]).map((number) => (
        <TakeBack key={number} member={member} number={number} />
      ))}
      <Transfer cars={cars} />
      <HandOn cars={cars} />
    </FormDialog>
  );
};

/** `member` may be just `{id}`. */
export const EditCars = ({ member, ...dialog }) => (
  <MemberLoader member={member} onClose={dialog.onClose}>
    {(current) => <CarsForm member={current} {...dialog} />}
  </MemberLoader>
);
