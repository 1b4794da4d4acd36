import { fullName, INVITATION_STATUSES } from '@owners/rules';
import { useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Checkbox } from '../components/Form.jsx';
import { WithLinkAddress } from '../components/LinkAddress.jsx';
import { MailLink } from '../components/MailLink.jsx';
import { MemberListImport } from '../components/MemberListImport.jsx';
import { Filter, Page, Pill, SearchBox } from '../components/Page.jsx';
import { ListTable, MemberLink } from '../components/Table.jsx';
import { Invite, Reissue, ReissueAll, Revoke } from '../dialogs/InvitationDialogs.jsx';
import { formatDateTime } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const STATUSES = [
  ['', 'All'],
  ...INVITATION_STATUSES.map((one) => [one, one[0].toUpperCase() + one.slice(1)]),
];

const COLUMNS = {
  Name: (one) =>
    one.member_id ? (
      <MemberLink member={{ id: one.member_id, name: fullName(one) }} />
    ) : (
      fullName(one)
    ),
  'E-mail': ({ email }) => <MailLink address={email} />,
  Cars: ({ vins, vouches_for, status }) => {
    const lost = status === 'used' ? [] : vins.filter((number) => !vouches_for.includes(number));
    return (
      <>
        {vins.join(', ')}
        {lost.length > 0 && (
          <div className="quiet">A newer decision stands for No. {lost.join(', ')}.</div>
        )}
      </>
    );
  },
  Status: ({ status, expires_at }) => (
    <>
      <Pill>{status}</Pill>
      {status === 'open' && <div className="quiet">until {formatDateTime(expires_at)}</div>}
    </>
  ),
  Actions: (one) => (
    <>
      {one.status === 'open' && <DialogButton dialog={Revoke} label="Revoke" invitation={one} />}
      {one.vouches_for.length > 0 && (
        <DialogButton dialog={Reissue} label="Reissue" invitation={one} />
      )}
    </>
  ),
};

export const Invitations = () => {
  const [search, setSearch] = useAddressState('search');
  const [status, setStatus] = useAddressState('status');
  const [thisWeek, setThisWeek] = useAddressState('this_week');
  const filter = { search: search.trim(), status, this_week: Boolean(thisWeek) };
  const list = useList('/admin/invitations', filter);
  return (
    <Page
      title="Invitations"
      actions={<DialogButton dialog={Invite} label="Invite an owner" main />}
    >
      <WithLinkAddress>
        <MemberListImport />
        <div className="tools">
          <SearchBox label="Name, e-mail or car" value={search} onChange={setSearch} />
          <Filter label="Status" options={STATUSES} value={status} onChange={setStatus} />
          <Checkbox checked={filter.this_week} onChange={() => setThisWeek(thisWeek ? '' : 'yes')}>
            Used or expiring within a week
          </Checkbox>
          {['open', 'expired'].includes(status) &&
            list.data?.reissuable > 0 &&
            !list.isPlaceholderData && (
              <DialogButton
                dialog={ReissueAll}
                label={`Reissue all ${status}`}
                filter={filter}
                count={list.data.reissuable}
              />
            )}
        </div>
        <ListTable
          label="Invitations"
          list={list}
          columns={COLUMNS}
          empty={
            search || status || thisWeek ? 'No invitation matches.' : 'Nobody has been invited yet.'
          }
        />
      </WithLinkAddress>
    </Page>
  );
};
