import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { fullName, LIMITS } from '@owners/rules';
import { client } from '../api/client.js';
import { DialogButton } from '../components/Dialog.jsx';
import { WithLinkAddress } from '../components/LinkAddress.jsx';
import { Loaded, Page } from '../components/Page.jsx';
import { canBeReminded, RemindAll, RemindOne } from '../components/Reminders.jsx';
import { CarLink, MemberLink, PagedTable } from '../components/Table.jsx';
import { Invite } from '../dialogs/InvitationDialogs.jsx';
import { formatDate, pluralize } from '../format.js';

const fetchWaiting = async (cursor) => {
  const { unread, held, next } = await client.get('/admin/waiting', { params: { cursor } });
  const rest = next ? await fetchWaiting(next) : { unread: [], held: [] };
  return { unread: [...unread, ...rest.unread], held: [...held, ...rest.held] };
};

const oldestFirst = (rows) => rows.toSorted((a, b) => (a.oldest_at < b.oldest_at ? -1 : 1));

const HOW_MANY = {
  Messages: ({ count }) => count,
  Oldest: ({ oldest_at }) => formatDate(oldest_at),
};

const UNREAD = {
  Member: (one) => <MemberLink member={{ id: one.member_id, name: fullName(one) }} />,
  ...HOW_MANY,
  'Last reminded': ({ reminded_at }) => (reminded_at ? formatDate(reminded_at) : 'Never'),
  Actions: (one) => <RemindOne member={one} />,
};

const HELD = {
  Car: ({ vin_number }) => <CarLink number={vin_number} />,
  ...HOW_MANY,
  Actions: ({ vin_number, holder, invited }) => {
    if (holder)
      return (
        <span>
          <MemberLink member={holder} /> is suspended
        </span>
      );
    if (!invited)
      return <DialogButton dialog={Invite} label="Invite an owner" number={vin_number} />;
    return (
      <Link to={`/invitations?search=${vin_number}`}>
        The {invited.status} invitation for {invited.name}
      </Link>
    );
  },
};

export const Waiting = () => (
  <Page title="Waiting">
    <Loaded query={useQuery({ queryKey: ['/admin/waiting'], queryFn: () => fetchWaiting() })}>
      {({ unread, held }) => {
        const reachable = unread.filter(canBeReminded);
        return (
          <WithLinkAddress>
            <h2>Unread for over {LIMITS.unreadDays} days</h2>
            {reachable.length > 0 && (
              <div className="tools">
                <DialogButton
                  dialog={RemindAll}
                  label={`Remind ${pluralize(reachable.length, 'member')}`}
                  members={reachable}
                  main
                />
              </div>
            )}
            <PagedTable
              label="Unread messages"
              columns={UNREAD}
              rows={oldestFirst(unread)}
              rowKey="member_id"
              empty="Nobody needs a reminder."
            />
            <h2>Held until an owner joins</h2>
            <PagedTable
              label="Held messages"
              columns={HELD}
              rows={oldestFirst(held)}
              rowKey="vin_number"
              empty="No message is held."
            />
          </WithLinkAddress>
        );
      }}
    </Loaded>
  </Page>
);
