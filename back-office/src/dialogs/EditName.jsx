import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { memberPath } from './memberCalls.js';

export const EditName = ({ member, ...dialog }) => (
  <FormDialog
    editsOnly
    title="Edit name"
    submitLabel="Save"
    perform={(names) => client.patch(memberPath(member), names)}
    {...dialog}
  >
    <Field label="First name" name="first_name" defaultValue={member.first_name} required />
    <Field label="Last name" name="last_name" defaultValue={member.last_name} required />
  </FormDialog>
);
