import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { pluralize } from '../format.js';
import { HandOn, Transfer } from './CarChoices.jsx';
import { givingCars, holdingsShown, postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

export const Verify = ({ member, ...dialog }) => {
  const waiting = member.cars.reduce((sum, car) => sum + car.held_messages, 0);
  const verify = (values) =>
    postDecision(
      member,
      'verify',
    )({
      note: values.note,
      ...givingCars(values),
      expected_vins: member.vins,
      expected_holdings: holdingsShown(...member.cars),
    });
  return (
    <FormDialog
      title={`Verify ${fullName(member)}`}
      submitLabel="Verify"
      perform={verify}
      {...dialog}
    >
      <p>
        They will be listed{member.vins.length > 0 && <b> with No. {member.vins.join(', ')}</b>},
        see other members and be able to write to them.
        {waiting > 0 && ` ${pluralize(waiting, 'waiting message')} will be delivered to them.`}
      </p>
      <NoteField label="How did you check ownership?" />
      <Transfer cars={member.cars} />
      <HandOn cars={member.cars} />
    </FormDialog>
  );
};
