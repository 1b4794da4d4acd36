import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

export const Reinstate = ({ member, ...dialog }) => (
  <FormDialog
    title={`Reinstate ${fullName(member)}`}
    submitLabel="Reinstate"
    perform={postDecision(member, 'reinstate')}
    {...dialog}
  >
    <p>They can sign in again, and get the messages that were held meanwhile.</p>
    <NoteField />
  </FormDialog>
);
