import { fetchMe, signOut } from '../api/calls';
import { queryClient, refresh } from '../api/queryClient';
import { discardAllDrafts } from '../stores/drafts';
import { currentToken, endSession, setStatus, useMemberId, useSession } from '../stores/session';
import { useServerData } from './useServerData';

const fetchWithStatus = async (signal) => {
  const token = currentToken();
  const me = await fetchMe(signal);
  setStatus(token, me.status);
  return me;
};

/** The signed-in member's own record. */
export const useMe = () => {
  const id = useMemberId();
  return useServerData(['me'], fetchWithStatus, {
    enabled: Boolean(id),
    // Being verified fetches it anew, which must not take away a half-filled form.
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
  });
};

/** The queries in which the member's own record can appear. */
export const SHOWING_ME = ['me', 'vehicle', 'directory', 'profile'];

/** Shows a record that the server has just saved. It is fetched again too, in case it came late. */
export const showSavedMe = (me) => {
  queryClient.setQueriesData({ queryKey: ['me'] }, (shown) => (shown?.id === me.id ? me : shown));
  refresh(...SHOWING_ME);
};

/** Leaves nothing of the member on the device. */
export const forgetMember = (id) => {
  discardAllDrafts(id);
  endSession();
};

/** Works with no connection too: without its token, the server's session is of use to nobody. */
export const signOutNow = () => {
  const { access_token, member_id } = useSession.getState().session;
  forgetMember(member_id);
  signOut(access_token).catch(() => {});
};
