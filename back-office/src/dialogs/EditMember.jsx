import { TYPED_FIELDS } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { NotesField } from '../components/Notes.jsx';
import { FIELD_LABELS } from '../format.js';
import { memberPath } from './memberCalls.js';

export const EditMember = ({ member, ...dialog }) => (
  <FormDialog
    wide
    editsOnly
    title="Edit details"
    submitLabel="Save"
    perform={(edits) => client.patch(memberPath(member), edits)}
    {...dialog}
  >
    <p>
      A contact detail that you change is hidden from other members until its owner releases it
      again.
    </p>
    <div className="columns">
      {['first_name', 'last_name', ...TYPED_FIELDS].map((name) => (
        <Field key={name} name={name} label={FIELD_LABELS[name]} defaultValue={member[name]} />
      ))}
    </div>
    <NotesField notes={member.notes} />
  </FormDialog>
);
