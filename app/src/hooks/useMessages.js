import { fetchBlocks, fetchMessages } from '../api/calls';
import { useStatus } from '../stores/session';
import { useServerData, useServerList } from './useServerData';

const LIFT_CHECK_MS = 30_000;

export const useMessageBox = (box) =>
  useServerList(
    ['messages'],
    fetchMessages,
    { box },
    {
      enabled: useStatus() === 'verified',
      // No event says that the daily limit has lifted.
      refetchInterval: ({ state }) => state.data?.pages[0].sends_left === 0 && LIFT_CHECK_MS,
    },
  );

export const useBlocks = () => useServerData(['blocks'], fetchBlocks);

export const useIsBlocked = (id) => useBlocks().data?.items.some((blocked) => blocked.id === id);
