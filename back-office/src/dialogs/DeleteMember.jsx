import { fullName } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { memberPath } from './memberCalls.js';

export const DeleteMember = ({ member, ...dialog }) => (
  <FormDialog
    title={`Delete ${fullName(member)}`}
    submitLabel="Delete for good"
    perform={() => client.delete(memberPath(member))}
    {...dialog}
  >
    <p>
      This erases the person, from the history too, and the messages they sent. Their cars stay in
      the register. It cannot be undone.
    </p>
  </FormDialog>
);
