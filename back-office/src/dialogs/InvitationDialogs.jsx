import { useState } from 'react';
import { checkNumbers, fullName, KNOWN_FIELDS, LIMITS, readNumbers } from '@owners/rules';
import { client } from '../api/client.js';
import { useClub } from '../api/data.js';
import { FormDialog, ResultDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { MailMerge, OneLink, saveMailMerge } from '../components/InvitationLinks.jsx';
import { CarsInQuestion } from '../components/MemberCars.jsx';
import { Notice } from '../components/Page.jsx';
import { FIELD_LABELS, pluralize } from '../format.js';
import { useCars } from './CarChoices.jsx';

const showLink = (invitation) => <OneLink invitation={invitation} />;

export const Invite = ({ number = '', ...dialog }) => {
  const [typed, setTyped] = useState(String(number));
  const cars = useCars('/admin/cars', checkNumbers(typed) ? [] : readNumbers(typed));
  return (
    <ResultDialog
      wide
      title="Invite an owner"
      submitLabel="Invite"
      perform={({ vins, ...person }) =>
        client.post('/admin/invitations', { ...person, vins: [vins] })
      }
      showResult={showLink}
      {...dialog}
    >
      <p>Whoever uses the invitation is verified for these cars, with no further check.</p>
      <div className="columns">
        <Field label="First name" name="first_name" required />
        <Field label="Last name" name="last_name" required />
        <Field label="E-mail (optional)" name="email" inputMode="email" />
        <Field
          label="Numbers or VINs"
          name="vins"
          hint="Separate several with ;"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          required
        />
        {KNOWN_FIELDS.map((field) => (
          <Field key={field} name={field} label={`${FIELD_LABELS[field]} (optional)`} />
        ))}
      </div>
      {cars && <CarsInQuestion label="These cars" cars={cars} />}
      {cars?.some(({ invited }) => invited) && (
        <Notice tone="waiting">
          This invitation takes the place of the earlier one for that car.
        </Notice>
      )}
      {cars?.some(({ holder }) => holder) && (
        <Notice tone="waiting">
          While another member holds a car, this invitation gives only a join request.
        </Notice>
      )}
    </ResultDialog>
  );
};

export const Reissue = ({ invitation, ...dialog }) => (
  <ResultDialog
    title={`Reissue for ${fullName(invitation)}`}
    submitLabel="Reissue"
    perform={() => client.post(`/admin/invitations/${invitation.id}/reissue`)}
    showResult={showLink}
    {...dialog}
  >
    <p>
      They get a new link for No. {invitation.vouches_for.join(', ')}, good for{' '}
      {LIMITS.invitationDays} days. The earlier one stops working.
    </p>
  </ResultDialog>
);

export const ReissueAll = ({ filter, filter: { status, search }, count, ...dialog }) => {
  const club = useClub();
  return (
    <ResultDialog
      wide
      title={`Reissue ${pluralize(count, `${status} invitation`)}`}
      submitLabel="Reissue all"
      perform={async () => {
        const { items } = await client.post('/admin/invitations/reissue', filter);
        if (items.length === 0) throw new Error(`There are no ${status} invitations.`);
        saveMailMerge(items, club);
        return items;
      }}
      showResult={(items) => <MailMerge invitations={items} />}
      {...dialog}
    >
      <p>
        {search && `These are the ones that fit “${search}”. `}
        You get a file of new links, good for {LIMITS.invitationDays} days.
        {status === 'open' && ' The links that you have sent so far stop working.'}
      </p>
    </ResultDialog>
  );
};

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
