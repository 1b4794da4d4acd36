import { useQuery } from '@tanstack/react-query';
import { EVERYONE, queryClient } from '../api/queryClient';
import { fetchRegister } from '../api/register';
import { confirmCopy, replaceCopy, useRegisterCopy } from '../stores/registerCopy';
import { probe } from './useConnectionWatch';
import { useRefetchOnReturn } from './useServerData';

const RETRY_MS = 30_000;
const queryKey = ['register', EVERYONE];

const check = async ({ signal }) => {
  // The time is taken before the call, so that a lookup that is answered meanwhile counts as newer.
  const at = Date.now();
  try {
    const answer = await fetchRegister(useRegisterCopy.getState().copy?.download.etag, signal);
    await ('packed' in answer ? replaceCopy : confirmCopy)({ ...answer, at });
    return at;
  } catch (error) {
    if (!signal.aborted) probe();
    throw error;
  }
};

/**
 * Keeps the device's copy current. It is checked when the caller appears or comes back into view,
 * on return to the foreground and on reconnecting. Gives the last check's failure, if any.
 */
export const useRegisterCheck = () => {
  useRefetchOnReturn(queryKey);
  return useQuery({
    queryKey,
    queryFn: check,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  }).error;
};

/** Checks the copy at once. Call this when an answer from the server contradicts it. */
export const checkRegisterNow = () =>
  queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
