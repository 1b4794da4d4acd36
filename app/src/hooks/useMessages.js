import { useEffect } from 'react';
import { fetchBlocks, fetchMessage, fetchMessages, markRead } from '../api/calls';
import { refresh } from '../api/queryClient';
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

/** Opening a message marks it as read. If that fails, it is tried again at the next fetch. */
export const useOpenedMessage = (id) => {
  const query = useServerData(['message', id], () => fetchMessage(id));
  const unread = query.data?.received && !query.data.read_at;
  useEffect(() => {
    if (unread)
      markRead(id).then(
        () => refresh('messages', 'message'),
        () => {},
      );
  }, [id, unread, query.dataUpdatedAt]);
  return query;
};

export const useBlocks = () => useServerData(['blocks'], fetchBlocks);
