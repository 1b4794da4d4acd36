import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { postDecision } from './memberCalls.js';

export const Reject = ({ member, ...dialog }) => (
  <FormDialog
    title={`Reject ${fullName(member)}`}
    submitLabel="Reject"
    perform={postDecision(member, 'reject')}
    {...dialog}
  >
    <p>
      The request and the account are erased. No e-mail is sent: tell them yourself, if you wish.
    </p>
  </FormDialog>
);
