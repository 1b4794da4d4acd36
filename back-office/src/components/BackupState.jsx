import dayjs from 'dayjs';
import { Link } from 'react-router';
import { formatDateTime } from '../format.js';
import { Notice } from './Page.jsx';

const COPY_EVERY_DAYS = 30;

const Failing = ({ failure, children }) => (
  <Notice tone="bad">
    {children} Tell whoever runs the club’s server.
    <div className="text">
      Last try, {formatDateTime(failure.failed_at)}: {failure.cause}
    </div>
    The server tries again every half hour.
  </Notice>
);

export const BackupState = ({ backup, copy }) => {
  const last = backup.made_at
    ? `Last good backup: ${formatDateTime(backup.made_at)}.`
    : 'There is no checked backup yet.';
  const leftAt = [copy.copied_at, copy.downloaded_at].filter(Boolean).sort().at(-1);
  const left = leftAt
    ? `A copy last left the server’s disk on ${formatDateTime(leftAt)}.`
    : 'No copy has left the server’s disk yet.';
  const isDue = !leftAt || dayjs().diff(leftAt, 'day') >= COPY_EVERY_DAYS;
  return (
    <>
      {backup.failure ? (
        <Failing failure={backup.failure}>
          <b>Backups are failing.</b> {last}
        </Failing>
      ) : (
        <p className="quiet">
          {last} {!isDue && left}
        </p>
      )}
      {copy.failure && (
        <Failing failure={copy.failure}>
          <b>Backups are not reaching the second folder.</b>
        </Failing>
      )}
      {isDue && (
        <Notice tone="waiting">
          {left} If that disk fails, its backups go with it.{' '}
          <Link to="/import">Download a backup</Link>, and keep it somewhere private.
        </Notice>
      )}
    </>
  );
};
