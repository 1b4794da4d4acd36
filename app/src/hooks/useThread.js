import { useEffect, useState } from 'react';
import { fetchMessage, fetchThread } from '../api/calls';
import { useServerData, useServerList } from './useServerData';

export const useMessage = (id) =>
  useServerData(['messages', 'one', id], () => fetchMessage(id), { gcTime: 0 });

/** A new message pushes the oldest off the last page. It stays, since someone may be reading it. */
const withPushedOff = (items, earlier) => [
  ...items,
  ...earlier.slice(earlier.findIndex(({ id }) => id === items.at(-1).id) + 1 || earlier.length),
];

/**
 * The conversation that a message belongs to. Its `data` comes once it reaches back to that message
 * and to the first unread one: the `items`, newest first, and the earlier of those two as `startId`.
 * `arrivedId` is the first of the messages that came last, while the conversation was open.
 */
export const useThread = (id) => {
  const thread = useServerList(['messages', 'thread'], fetchThread, { id }, { gcTime: 0 });
  const { data: fetched, hasNextPage, isFetching, error, fetchNextPage } = thread;
  const [shown, setShown] = useState();

  const wanted = [id, fetched?.first_unread].filter(Boolean);
  const found = fetched?.items.filter((one) => wanted.includes(one.id)) ?? [];
  const isShort = !shown && hasNextPage && found.length < new Set(wanted).size;
  useEffect(() => {
    if (isShort && !isFetching && !error) fetchNextPage();
  }, [isShort, isFetching, error, fetched, fetchNextPage]);

  if (fetched && !isShort && fetched !== shown?.fetched) {
    const items = shown && hasNextPage ? withPushedOff(fetched.items, shown.items) : fetched.items;
    const arrived = items[items.findIndex((one) => one.id === shown?.items[0]?.id) - 1];
    const startId = shown?.startId ?? found.at(-1)?.id;
    setShown({ fetched, items, startId, arrivedId: arrived?.id ?? shown?.arrivedId });
  }
  return { ...thread, data: shown };
};
