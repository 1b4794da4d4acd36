import { fetchMe } from '../api/calls';
import { queryClient, refresh } from '../api/queryClient';
import { currentToken, noteOwnRecord, setStatus, useMemberId } from '../stores/session';
import { useServerData } from './useServerData';

const fetchWithStatus = async (signal) => {
  const token = currentToken();
  const me = await fetchMe(signal);
  setStatus(token, me.status);
  noteOwnRecord(me);
  return me;
};

/** The signed-in member's own record. */
export const useMe = () => {
  const id = useMemberId();
  return useServerData(['me'], fetchWithStatus, {
    enabled: Boolean(id),
    // The record is fetched again on verification, which must not take away a half-filled form.
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
  });
};

/** The queries in which the member's own record can appear. */
export const SHOWING_ME = ['me', 'vehicle', 'directory', 'profile'];

/** Shows a record that the server has just saved. It is fetched again too, in case it came late. */
export const showSavedMe = (me) => {
  if (noteOwnRecord(me)) queryClient.setQueriesData({ queryKey: ['me'] }, me);
  refresh(...SHOWING_ME);
};
