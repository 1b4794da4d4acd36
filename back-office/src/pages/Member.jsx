import { useNavigate, useParams } from 'react-router';
import { CONTACT, fullName, RELEASABLE_FIELDS, standingOf } from '@owners/rules';
import { queryClient, useData } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Evidence } from '../components/Evidence.jsx';
import { HistoryTable } from '../components/HistoryTable.jsx';
import { HoldingsOfMember } from '../components/Holdings.jsx';
import { MailLink } from '../components/MailLink.jsx';
import { MemberCars } from '../components/MemberCars.jsx';
import { Notes } from '../components/Notes.jsx';
import { Loaded, Notice, Page, Pill } from '../components/Page.jsx';
import { DeleteMember } from '../dialogs/DeleteMember.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { EditMember } from '../dialogs/EditMember.jsx';
import { EndMembership } from '../dialogs/EndMembership.jsx';
import { Reinstate } from '../dialogs/Reinstate.jsx';
import { Reject } from '../dialogs/Reject.jsx';
import { ResetCode } from '../dialogs/ResetCode.jsx';
import { Suspend } from '../dialogs/Suspend.jsx';
import { Unverify } from '../dialogs/Unverify.jsx';
import { Verify } from '../dialogs/Verify.jsx';
import { CHOICE_LABELS, FIELD_LABELS, formatDateTime, formatValue } from '../format.js';

const contactValue = (member, field) => {
  const { kind } = CONTACT[field];
  if (kind === 'email') return <MailLink address={member[field]} />;
  return formatValue(
    kind === 'choices' ? member[field].map((one) => CHOICE_LABELS[one]) : member[field],
  );
};

const Details = ({ member }) => {
  const navigate = useNavigate();
  const { status } = member;
  const offer = (label, dialog, more) => (
    <DialogButton label={label} dialog={dialog} member={member} {...more} />
  );
  const leaving = {
    onSuccess: () => {
      // The member is gone, so the page is left before anything is fetched again.
      queryClient.removeQueries({ queryKey: [`/admin/members/${member.id}`] });
      navigate('/members', { replace: true });
    },
  };
  const facts = {
    Status: <Pill>{standingOf(member)}</Pill>,
    'Member ID': member.login_id,
    ...Object.fromEntries(
      RELEASABLE_FIELDS.map((field) => [FIELD_LABELS[field], contactValue(member, field)]),
    ),
    'Released to members':
      member.released.map((field) => FIELD_LABELS[field]).join(', ') || 'Nothing',
    'Asked to join': formatDateTime(member.created_at),
  };
  return (
    <>
      {status === 'verified' && member.vins.length === 0 && (
        <Notice tone="waiting">
          This member has no car. They stay verified until you decide otherwise.
        </Notice>
      )}
      <section className="card">
        <dl className="columns">
          {Object.entries(facts).map(([label, value]) => (
            <div key={label}>
              <dt className="quiet">{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
        <Evidence member={member} />
        <div className="tools">
          {status === 'pending' && offer('Verify', Verify, { main: true })}
          {status === 'suspended' && offer('Reinstate', Reinstate, { main: true })}
          {offer('Edit details', EditMember)}
          {offer('Edit cars', EditCars)}
          {offer('Reset code', ResetCode)}
          {status === 'verified' && offer('Suspend', Suspend)}
          {!['pending', 'left'].includes(standingOf(member)) &&
            offer('End membership', EndMembership)}
          {status !== 'pending' && offer('Verified in error', Unverify)}
          {status === 'pending'
            ? offer('Reject', Reject, leaving)
            : offer('Delete', DeleteMember, leaving)}
        </div>
      </section>
      <Notes notes={member.notes} />
      <h2>Cars</h2>
      <MemberCars member={member} />
      <h2>Holdings</h2>
      <HoldingsOfMember holdings={member.holdings} />
      <h2>History</h2>
      <HistoryTable filter={{ member_id: member.id }} />
    </>
  );
};

export const Member = () => {
  const query = useData(`/admin/members/${encodeURIComponent(useParams().id)}`);
  return (
    <Page title={query.data ? fullName(query.data) : 'Member'}>
      <Loaded query={query}>{(member) => <Details key={member.id} member={member} />}</Loaded>
    </Page>
  );
};
