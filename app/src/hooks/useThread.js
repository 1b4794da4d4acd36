import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { fetchMessage, fetchThread, markRead } from '../api/calls';
import { refresh } from '../api/queryClient';
import { useServerData, useServerList } from './useServerData';

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Only while someone can be looking. What fails is tried again at the next fetch. */
const useMarkingRead = ({ data, dataUpdatedAt }) => {
  const inView = [useIsFocused(), useInForeground()].every(Boolean);
  const underWay = useRef(new Set());
  useEffect(() => {
    const unread = (data?.items ?? []).filter(
      ({ id, received, read_at }) => received && !read_at && !underWay.current.has(id),
    );
    if (!inView || unread.length === 0) return;
    for (const { id } of unread) underWay.current.add(id);
    Promise.all(unread.map(({ id }) => markRead(id)))
      .then(
        () => refresh('messages'),
        () => {},
      )
      .finally(() => unread.forEach(({ id }) => underWay.current.delete(id)));
  }, [data, dataUpdatedAt, inView]);
};

export const useMessage = (id) =>
  useServerData(['messages', 'one', id], () => fetchMessage(id), { gcTime: 0 });

/** The exchange that a message belongs to, newest first, loaded at least as far back as it. */
export const useThread = (id) => {
  const thread = useServerList(['messages', 'thread'], fetchThread, { id }, { gcTime: 0 });
  const { data, hasNextPage, isFetching, error, fetchNextPage } = thread;
  const mustGoOn = hasNextPage && !isFetching && !error && !data.items.some((one) => one.id === id);
  useEffect(() => {
    if (mustGoOn) fetchNextPage();
  }, [mustGoOn, data, fetchNextPage]);
  useMarkingRead(thread);
  return thread;
};
