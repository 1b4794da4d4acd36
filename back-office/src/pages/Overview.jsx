import { lazy, Suspense } from 'react';
import { Link } from 'react-router';
import { client } from '../api/client.js';
import { useChange, useData } from '../api/data.js';
import { BackupState } from '../components/BackupState.jsx';
import { Failure, Loaded, Loading, Notice, Page } from '../components/Page.jsx';
import { formatCount, formatDate, formatDateTime, pluralize } from '../format.js';

const NoChart = () => <Notice tone="bad">The chart could not be loaded. Reload the page.</Notice>;

// The chart library is most of the office's weight, and only this page needs it.
const CountryChart = lazy(() =>
  import('../components/CountryChart.jsx').catch(() => ({ default: NoChart })),
);

const TO_DO = [
  ['waiting_requests', 'Waiting requests', '/requests'],
  ['open_updates', 'Open updates', '/updates'],
  ['unread_members', 'Members with unread messages', '/waiting'],
  ['held_messages', 'Held messages', '/waiting'],
  [
    'invitations_expiring',
    'Invitations that expire within a week',
    '/invitations?status=open&this_week=yes',
  ],
];
const CLUB = [
  ['cars', 'Cars', '/vehicles'],
  ['members', 'Verified members', '/members?status=verified'],
  [
    'invitations_used',
    'Invitations used in the last week',
    '/invitations?status=used&this_week=yes',
  ],
];

const Counts = ({ title, figures, overview }) => (
  <>
    <h2>{title}</h2>
    <div className="counts">
      {figures.map(([name, label, to]) => (
        <Link key={name} to={to} className={overview[name] === 0 ? 'none' : undefined}>
          <b>{formatCount(overview[name])}</b> {label}
        </Link>
      ))}
    </div>
  </>
);

const LOST = {
  members: 'new member',
  sales: 'sale',
  messages: 'message',
  administrators: 'new administrator',
};

const RestoreNotice = ({ backup_made_at, restored_at, unconfirmed, lost }) => {
  const dismissing = useChange(() => client.delete('/admin/overview/restore'));
  const losses = Object.entries(LOST).map(([kind, noun]) =>
    lost ? pluralize(lost[kind], noun) : `${noun}s`,
  );
  return (
    <Notice tone="waiting">
      <p>
        <b>
          The backup of {formatDateTime(backup_made_at)} was restored on {formatDate(restored_at)}.
        </b>{' '}
        What was added after the backup is lost: {losses.join(', ')}. Enter changes to the register
        again, and <Link to="/invitations?status=expired">reissue the open invitations</Link>.
      </p>
      {unconfirmed > 0 && (
        <p>
          Sales, suspensions and deletions since then are not known, so{' '}
          <Link to="/members">review the owners</Link>. The contact details of{' '}
          {pluralize(unconfirmed, 'member')} stay hidden until they confirm them in the app.
        </p>
      )}
      <Failure error={dismissing.error} />
      <button onClick={() => dismissing.mutate()}>I have dealt with this</button>
    </Notice>
  );
};

export const Overview = () => (
  <Page title="Overview">
    <Loaded query={useData('/admin/overview')}>
      {(overview) => (
        <>
          {overview.restore && <RestoreNotice {...overview.restore} />}
          <Counts title="What needs you today" figures={TO_DO} overview={overview} />
          <BackupState {...overview} />
          <Counts title="The club" figures={CLUB} overview={overview} />
          {overview.cars === 0 ? (
            <Notice>
              The register is empty. Start with <Link to="/import">importing your spreadsheet</Link>
              , give <Link to="/club">your club’s name and contact</Link>, then{' '}
              <Link to="/invitations">invite your members</Link>.
            </Notice>
          ) : (
            <section className="card">
              <h2>
                <Link to="/places">Cars by country</Link>
              </h2>
              <Suspense fallback={<Loading />}>
                <CountryChart countries={overview.countries} />
              </Suspense>
            </section>
          )}
        </>
      )}
    </Loaded>
  </Page>
);
