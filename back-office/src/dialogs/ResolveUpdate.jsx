import { REPORT } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';

export const Resolve = ({ update, ...dialog }) => (
  <FormDialog
    title={`Resolve ${update.reference}`}
    submitLabel="Resolve"
    perform={(values) => client.post(`/admin/updates/${update.id}/resolve`, values)}
    {...dialog}
  >
    {update.text && <blockquote className="text">{update.text}</blockquote>}
    {update.type === REPORT && <p>The member sees only that their report was dealt with.</p>}
    {update.type !== REPORT && update.member_id && (
      <Field
        as="textarea"
        name="reply"
        label="Reply (optional)"
        hint={`${update.member_name} reads this in the app.`}
      />
    )}
  </FormDialog>
);

export const Reopen = ({ update, ...dialog }) => (
  <FormDialog
    title={`Reopen ${update.reference}`}
    submitLabel="Reopen"
    perform={() => client.post(`/admin/updates/${update.id}/reopen`)}
    {...dialog}
  >
    <p>It goes back in the queue{update.reply && ', and the member no longer sees the reply'}.</p>
  </FormDialog>
);
