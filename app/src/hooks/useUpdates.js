import { fetchUpdates } from '../api/calls';
import { useStatus } from '../stores/session';
import { useServerList } from './useServerData';

/** The member's own updates that fit `filter`, newest first. */
export const useUpdates = (filter = {}) =>
  useServerList(['updates'], fetchUpdates, filter, { enabled: useStatus() === 'verified' });
