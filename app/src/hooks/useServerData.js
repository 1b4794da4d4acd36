import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { viewerOf } from '../api/queryClient';
import { useSession } from '../stores/session';

export const useViewerKey = (key) => [...key, useSession(viewerOf)];

/** One answer from the server, held in memory for as long as the same person is signed in. */
export const useServerData = (key, fetch, options) =>
  useQuery({ queryKey: useViewerKey(key), queryFn: ({ signal }) => fetch(signal), ...options });

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

/** A paged list. Its `data` is the first page's answer with the `items` of all pages so far. */
export const useServerList = (key, fetch, query, options) =>
  useInfiniteQuery({
    queryKey: useViewerKey([...key, query]),
    queryFn: ({ pageParam, signal }) => fetch({ ...query, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    ...options,
  });
