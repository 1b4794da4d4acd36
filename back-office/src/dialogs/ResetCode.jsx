import dayjs from 'dayjs';
import { fullName, WAYS_TO_REACH } from '@owners/rules';
import { useData } from '../api/data.js';
import { ResultDialog } from '../components/Dialog.jsx';
import { Notice } from '../components/Page.jsx';
import { FIELD_LABELS, formatDate, formatDateTime } from '../format.js';
import { postDecision } from './memberCalls.js';

export const showCode = ({ code, login_id, expires_at }) => (
  <>
    <p className="code">{code}</p>
    <p>
      They enter it under “Forgot password”, with their ID <b>{login_id}</b>. It works once, until{' '}
      {formatDateTime(expires_at)}, and is not shown again.
    </p>
  </>
);

const RECENT_DAYS = 30;

/** Whoever has borrowed an account would first change where its reset code is sent. */
const RecentChanges = ({ member }) => {
  const entries =
    useData('/admin/history', { member_id: member.id }, { queryKey: ['recent', member.id] }).data
      ?.items ?? [];
  return entries
    .filter(({ created_at }) => dayjs().diff(created_at, 'day') < RECENT_DAYS)
    .flatMap(({ id, actor, before, created_at }) =>
      WAYS_TO_REACH.filter((field) => field in { ...before }).map((field) => (
        <Notice key={`${id} ${field}`} tone="waiting">
          {FIELD_LABELS[field]} was changed on {formatDate(created_at)} by{' '}
          {actor.replace(/[()]/g, '')}. Before that it was {before[field] ?? 'empty'}.
        </Notice>
      )),
    );
};

export const ResetCode = ({ member, onClose }) => (
  <ResultDialog
    title={`Reset code for ${fullName(member)}`}
    submitLabel="Issue code"
    perform={postDecision(member, 'reset-code')}
    showResult={showCode}
    onClose={onClose}
  >
    <p>Whoever has the code can take over this account, so make sure who is asking.</p>
    <RecentChanges member={member} />
  </ResultDialog>
);
