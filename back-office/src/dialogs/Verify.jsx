import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { Checkbox } from '../components/Form.jsx';
import { pluralize } from '../format.js';
import { postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

export const Verify = ({ member, ...dialog }) => {
  const taken = member.cars.filter(({ holder }) => holder);
  const waiting = member.cars.reduce((sum, car) => sum + car.held_messages, 0);
  return (
    <FormDialog
      title={`Verify ${fullName(member)}`}
      submitLabel="Verify"
      perform={({ note, transfer }) =>
        postDecision(member, 'verify')({ note, transfer: Boolean(transfer) })
      }
      {...dialog}
    >
      <p>
        They will be listed, see other members and be able to write to them.
        {waiting > 0 && ` ${pluralize(waiting, 'waiting message')} will be delivered to them.`}
      </p>
      <NoteField label="How did you check ownership?" />
      {taken.length > 0 && (
        <Checkbox name="transfer" required>
          Transfer{' '}
          {taken.map((car) => `No. ${car.vin_number} from ${car.holder.name}`).join(' and ')}
        </Checkbox>
      )}
    </FormDialog>
  );
};
