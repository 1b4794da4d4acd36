// Leaving an account, and changing its password.
import { changePassword, deleteAccount, fetchMe, signOut } from '../api/calls';
import { failure } from '../api/client';
import { discardAllDrafts } from '../stores/drafts';
import { endSession, useSession } from '../stores/session';
import { discardWithdrawals } from '../stores/withdrawals';
import { sendWithdrawals } from './useReleasing';

const ASK_AGAIN_MS = 2000;

/** Works with no connection too: without its token, the server's session is of use to nobody. */
export const signOutNow = () => {
  const { access_token, member_id } = useSession.getState().session;
  // The waiting withdrawals need the session, so they are tried before it ends.
  sendWithdrawals()
    .then(() => signOut(access_token))
    .catch(() => {});
  discardAllDrafts(member_id);
  endSession();
};

const isUnanswered = ({ code }) => code === 'no_connection';

/**
 * Makes a call. If its answer is lost, this asks `hasHappened` until the server can say. It also asks
 * after the refusal that a repeat would get, since a browser may repeat a call by itself.
 */
const makingSure = async (call, refusalOfRepeat, hasHappened) => {
  // A call that is answered first shows that the session is live, and the server in reach.
  await fetchMe();
  const error = await call().then(
    () => null,
    (refusal) => refusal,
  );
  if (!error) return;
  if (!isUnanswered(error) && error.code !== refusalOfRepeat) throw error;
  for (;;) {
    const outcome = await hasHappened().catch(() => undefined);
    if (outcome === true) return;
    if (outcome === false) throw isUnanswered(error) ? failure('not_done') : error;
    await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
  }
};

/** The code with which the server refuses `call`, or null. It fails if the server does not say. */
const refusalOf = (call) =>
  call.then(
    () => null,
    (error) =>
      isUnanswered(error) || error.code === 'server_error' ? Promise.reject(error) : error.code,
  );

export const changePasswordSurely = (passwords) => {
  // Changing the new password to itself succeeds only if the first change went through.
  const again = { ...passwords, current_password: passwords.password };
  return makingSure(
    () => changePassword(passwords),
    'wrong_password',
    async () => !(await refusalOf(changePassword(again))),
  );
};

/** Deletes the account, and leaves nothing of the member on the device. */
export const deleteAccountSurely = async ({ password }, onDeleted) => {
  // This is noted first, since the socket may report the session's end before the call answers.
  const { session } = useSession.getState();
  const isGone = async () =>
    (await refusalOf(fetchMe(undefined, session.access_token))) === 'session_expired';
  await makingSure(() => deleteAccount({ password }), 'session_expired', isGone);
  onDeleted();
  discardAllDrafts(session.member_id);
  discardWithdrawals(session.member_id);
  endSession();
};
