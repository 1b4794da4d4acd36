import { useState } from 'react';
import { fullName } from '@owners/rules';
import { useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { MemberCars } from '../components/MemberCars.jsx';
import { Loaded, Notice, Page } from '../components/Page.jsx';
import { MemberLink, ShowMore } from '../components/Table.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { Reject } from '../dialogs/Reject.jsx';
import { Unverify } from '../dialogs/Unverify.jsx';
import { Verify } from '../dialogs/Verify.jsx';
import { formatDateTime } from '../format.js';

const Request = ({ member, onVerified }) => (
  <section className="card" aria-label={`${fullName(member)}, ${member.login_id}`}>
    <header>
      <div>
        <h2>
          <MemberLink member={{ id: member.id, name: fullName(member) }} />
        </h2>
        <p>
          {member.email ?? 'No e-mail address'}{' '}
          <span className="quiet">· asked {formatDateTime(member.created_at)}</span>
        </p>
      </div>
      <div className="actions">
        <DialogButton dialog={EditCars} label="Edit cars" member={member} />
        <DialogButton dialog={Reject} label="Reject" member={member} />
        <DialogButton dialog={Verify} label="Verify" main member={member} onSuccess={onVerified} />
      </div>
    </header>
    <MemberCars member={member} />
  </section>
);

export const JoinRequests = () => {
  const list = useList('/admin/members', { status: 'pending' });
  const [verified, setVerified] = useState(null);
  return (
    <Page title="Join requests">
      {verified && (
        <Notice tone="good">
          {fullName(verified)} is verified.{' '}
          <DialogButton
            dialog={Unverify}
            label="Undo"
            member={verified}
            onSuccess={() => setVerified(null)}
          />
        </Notice>
      )}
      <Loaded query={list}>
        {({ items }) =>
          items.length === 0 ? (
            <p className="card empty">Nobody is waiting. New requests from the app appear here.</p>
          ) : (
            items.map((member) => (
              <Request key={member.id} member={member} onVerified={setVerified} />
            ))
          )
        }
      </Loaded>
      <ShowMore list={list} />
    </Page>
  );
};
