import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { Checkbox } from '../components/Form.jsx';
import { postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

/** `member` may also be just `{id, name}`. */
export const Suspend = ({ member, ...dialog }) => (
  <FormDialog
    title={`Suspend ${member.name ?? fullName(member)}`}
    submitLabel="Suspend"
    perform={({ note, withdraw }) =>
      postDecision(member, 'suspend')({ note, withdraw_held: Boolean(withdraw) })
    }
    {...dialog}
  >
    <p>
      They are signed out and leave the directory. They keep their cars, and messages to those are
      held.
    </p>
    <NoteField />
    <Checkbox name="withdraw">Also withdraw the messages they sent that are still held</Checkbox>
  </FormDialog>
);
