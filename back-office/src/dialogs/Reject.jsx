import { fullName, LIMITS } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { postDecision } from './memberCalls.js';

export const Reject = ({ member, ...dialog }) => (
  <FormDialog
    title={`Reject ${fullName(member)}`}
    submitLabel="Reject"
    perform={postDecision(member, 'reject')}
    {...dialog}
  >
    <p>The request and the account are erased. No e-mail is sent.</p>
    <Field
      as="textarea"
      name="reason"
      label="Reason (optional)"
      hint={`They read it if they sign in within ${LIMITS.declinedDays} days, and can apply again.`}
    />
  </FormDialog>
);
