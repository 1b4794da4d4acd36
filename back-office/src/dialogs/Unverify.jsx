import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

export const Unverify = ({ member, ...dialog }) => (
  <FormDialog
    title={`Undo the verification of ${fullName(member)}`}
    submitLabel="Make pending"
    perform={postDecision(member, 'unverify')}
    {...dialog}
  >
    <p>
      For someone verified in error. They become pending again, and every message they received is
      taken back and held for the true owner. Cars that were transferred to them do not go back by
      themselves.
    </p>
    <NoteField />
  </FormDialog>
);
