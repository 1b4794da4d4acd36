import { useState } from 'react';
import { fullName } from '@owners/rules';
import { LIVE, useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Evidence } from '../components/Evidence.jsx';
import { MailLink } from '../components/MailLink.jsx';
import { MemberCars } from '../components/MemberCars.jsx';
import { Loaded, Notice, Page, SearchBox } from '../components/Page.jsx';
import { MemberLink, ShowMore } from '../components/Table.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { Reject } from '../dialogs/Reject.jsx';
import { Unverify } from '../dialogs/Unverify.jsx';
import { Verify } from '../dialogs/Verify.jsx';
import { formatDateTime } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const Request = ({ member, onVerified }) => (
  <section className="card" aria-label={`${fullName(member)}, ${member.login_id}`}>
    <header>
      <div>
        <h2>
          <MemberLink member={{ id: member.id, name: fullName(member) }} />
        </h2>
        <p>
          <MailLink address={member.email} />{' '}
          <span className="quiet">· asked {formatDateTime(member.created_at)}</span>
        </p>
      </div>
      <div className="actions">
        <DialogButton dialog={EditCars} label="Edit cars" member={member} />
        <DialogButton dialog={Reject} label="Reject" member={member} />
        <DialogButton dialog={Verify} label="Verify" main member={member} onSuccess={onVerified} />
      </div>
    </header>
    <Evidence member={member} />
    <MemberCars member={member} />
  </section>
);

export const JoinRequests = () => {
  const [search, setSearch] = useAddressState('search');
  const list = useList('/admin/members', { status: 'pending', search: search.trim() }, LIVE);
  const [verified, setVerified] = useState(null);
  return (
    <Page title="Join requests">
      <div className="tools">
        <SearchBox label="Name, e-mail, ID or car" value={search} onChange={setSearch} />
      </div>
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
            <p className="card empty">
              {search.trim()
                ? 'No request matches.'
                : 'Nobody is waiting. New requests from the app appear here.'}
            </p>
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
