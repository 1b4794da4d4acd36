import { persisted } from './persisted';
import { secretStorage } from './secretStorage';

/**
 * `session` is the server's answer to signing in, with `own` added: the little of the member's record
 * that the app needs with no connection. `loginId` prefills Sign In. `expired` is set when
 * the server ended the session, until the user has been told.
 */
export const useSession = persisted(
  'session',
  { session: null, loginId: '', expired: false },
  { storage: secretStorage, partialize: ({ session, loginId }) => ({ session, loginId }) },
);

const { getState, setState } = useSession;

export const currentToken = () => getState().session?.access_token;
export const currentMemberId = () => getState().session?.member_id;

export const startSession = (session, loginId) => setState({ session, loginId, expired: false });
export const endSession = () => setState({ session: null, loginId: '', expired: false });
export const rememberLoginId = (loginId) => setState({ loginId });
export const dismissExpiry = () => setState({ expired: false });

// These two name the token they are about, since a slow answer can outlive its session.

export const expireSession = (token) => {
  if (token && token === currentToken()) setState({ session: null, expired: true });
};

export const setStatus = (token, status) => {
  const { session } = getState();
  if (token && token === session?.access_token && status !== session.status) {
    setState({ session: { ...session, status } });
  }
};

/** Answers can arrive out of order, so one that is older than the last is passed over. */
export const noteOwnRecord = ({ id, vins, released, released_version, to_confirm }) => {
  const { session } = getState();
  if (session?.member_id !== id || released_version < session.own?.released_version) return false;
  const own = { vins, released, released_version, to_confirm };
  if (JSON.stringify(own) !== JSON.stringify(session.own))
    setState({ session: { ...session, own } });
  return true;
};

/** Missing until the server has answered once in this session. */
export const useOwn = () => useSession(({ session }) => session?.own);

export const useMemberId = () => useSession(({ session }) => session?.member_id);

/** "visitor", "pending" or "verified". */
export const useStatus = () => useSession(({ session }) => session?.status ?? 'visitor');
