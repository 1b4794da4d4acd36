import { useState } from 'react';
import { Link } from 'react-router';
import { client } from '../api/client.js';
import { useClub, useData } from '../api/data.js';
import { endSession } from '../api/session.js';
import { FormDialog, DialogButton, ResultDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { Loaded, Notice, Page } from '../components/Page.jsx';
import { Table } from '../components/Table.jsx';
import { showCode } from '../dialogs/ResetCode.jsx';
import { formatDateTime } from '../format.js';
import { NewPasswordFields, postWithPassword } from './SignIn.jsx';

const Add = (dialog) => (
  <FormDialog
    title="Add an administrator"
    submitLabel="Add"
    perform={postWithPassword('/admin/administrators')}
    {...dialog}
  >
    <p>They can do all that you can. Give them the password yourself; they can change it.</p>
    <Field label="Administrator ID" name="login_id" required />
    <NewPasswordFields />
  </FormDialog>
);

const ChangePassword = (dialog) => (
  <FormDialog
    title="Change your password"
    submitLabel="Save"
    perform={postWithPassword('/admin/password')}
    {...dialog}
  >
    <Field
      label="Current password"
      name="current_password"
      type="password"
      autoComplete="current-password"
      required
    />
    <NewPasswordFields label="New password" />
  </FormDialog>
);

const ClubContact = () => (
  <Notice tone="waiting">
    Members who need help are sent to “{useClub().contact}”. If that is this person, first change it
    under <Link to="/club">Club</Link>.
  </Notice>
);

const ResetCode = ({ administrator: { id, login_id }, onClose }) => (
  <ResultDialog
    title={`Reset code for ${login_id}`}
    submitLabel="Issue code"
    perform={() => client.post(`/admin/administrators/${id}/reset-code`)}
    showResult={showCode}
    onClose={onClose}
  >
    <p>Whoever has the code can do all that you can, so make sure who is asking.</p>
  </ResultDialog>
);

const Remove = ({ administrator: { id, login_id }, ...dialog }) => (
  <FormDialog
    title={`Remove ${login_id}`}
    submitLabel="Remove"
    perform={() => client.delete(`/admin/administrators/${id}`)}
    {...dialog}
  >
    <p>They are signed out at once. What they did stays in the history.</p>
    <ClubContact />
  </FormDialog>
);

export const Administrators = () => {
  const [changed, setChanged] = useState(false);
  const columns = ({ items, you }) => ({
    ID: ({ id, login_id }) => (id === you ? `${login_id} (you)` : login_id),
    Added: ({ created_at }) => formatDateTime(created_at),
    'Last signed in': ({ signed_in_at }) => (signed_in_at ? formatDateTime(signed_in_at) : 'Never'),
    Actions: (one) => (
      <>
        {one.id === you && (
          <DialogButton
            dialog={ChangePassword}
            label="Change password"
            onSuccess={() => setChanged(true)}
          />
        )}
        {one.id !== you && (
          <DialogButton dialog={ResetCode} label="Reset code" administrator={one} />
        )}
        {items.length > 1 && (
          <DialogButton
            dialog={Remove}
            label="Remove"
            administrator={one}
            onSuccess={one.id === you ? endSession : null}
          />
        )}
      </>
    ),
  });
  return (
    <Page
      title="Administrators"
      actions={<DialogButton dialog={Add} label="Add an administrator" main />}
    >
      {changed && <Notice tone="good">Your password is changed.</Notice>}
      <Loaded query={useData('/admin/administrators')}>
        {(data) => <Table label="Administrators" rows={data.items} columns={columns(data)} />}
      </Loaded>
    </Page>
  );
};
