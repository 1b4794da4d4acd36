import { fullName, LIMITS } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog, ResultDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { MailMerge, OneLink, saveMailMerge } from '../components/InvitationLinks.jsx';

const showLink = (invitation) => <OneLink invitation={invitation} />;

export const Invite = (dialog) => (
  <ResultDialog
    title="Invite an owner"
    submitLabel="Invite"
    perform={({ vins, ...person }) =>
      client.post('/admin/invitations', { ...person, vins: [vins] })
    }
    showResult={showLink}
    {...dialog}
  >
    <p>Whoever uses the invitation is verified for these cars, with no further check.</p>
    <Field label="First name" name="first_name" required />
    <Field label="Last name" name="last_name" required />
    <Field label="E-mail (optional)" name="email" inputMode="email" />
    <Field label="Numbers or VINs" name="vins" hint="Separate several with ;" required />
  </ResultDialog>
);

export const Reissue = ({ invitation, ...dialog }) => (
  <ResultDialog
    title={`Reissue for ${fullName(invitation)}`}
    submitLabel="Reissue"
    perform={() => client.post(`/admin/invitations/${invitation.id}/reissue`)}
    showResult={showLink}
    {...dialog}
  >
    <p>
      They get a new link, good for {LIMITS.invitationDays} days. The earlier one stops working.
    </p>
  </ResultDialog>
);

export const ReissueAll = ({ status, ...dialog }) => (
  <ResultDialog
    title={`Reissue all ${status} invitations`}
    submitLabel="Reissue all"
    perform={async () => {
      const { items } = await client.post('/admin/invitations/reissue', { status });
      if (items.length === 0) throw new Error(`There are no ${status} invitations.`);
      saveMailMerge(items);
      return items;
    }}
    showResult={(items) => <MailMerge invitations={items} />}
    {...dialog}
  >
    <p>
      You get a file of new links, good for {LIMITS.invitationDays} days.
      {status === 'open' && ' The links that you have sent so far stop working.'}
    </p>
  </ResultDialog>
);

export const Revoke = ({ invitation, ...dialog }) => (
  <FormDialog
    title={`Revoke for ${fullName(invitation)}`}
    submitLabel="Revoke"
    perform={() => client.post(`/admin/invitations/${invitation.id}/revoke`)}
    {...dialog}
  >
    <p>The link stops working. Their details are erased after {LIMITS.endedInvitationDays} days.</p>
  </FormDialog>
);
