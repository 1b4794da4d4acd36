// Who owns which car. Only verified members ask, and the answers are kept in memory alone.
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { searchDirectory } from '../api/calls';
import { useOnline } from '../stores/connection';
import { useStatus } from '../stores/session';
import { useServerData, useViewerKey } from './useServerData';

const useMayAsk = () => {
  const online = useOnline();
  return useStatus() === 'verified' && online;
};

const byNumber = ({ pages }) =>
  new Map(
    pages.flatMap(({ items }) => items.flatMap((owner) => owner.vins.map((one) => [one, owner]))),
  );

// Fetching a long list again at every return would soon use up the directory's limit.
const FRESH_MS_PER_EXTRA_PAGE = 2000;
const isStale = (query) =>
  query.isStaleByTime(((query.state.data?.pages.length ?? 1) - 1) * FRESH_MS_PER_EXTRA_PAGE);

/** The owners of a place's cars, by number. They come in order of name, so every page is needed. */
export const useOwnersAt = (place, wanted) => {
  const enabled = useMayAsk() && wanted;
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: useViewerKey(['directory', 'owners', place], isStale),
    queryFn: ({ pageParam, signal }) => searchDirectory({ ...place, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: byNumber,
    enabled,
    gcTime: 0,
  });
  const more = enabled && hasNextPage && !isFetching && !error;
  // `data` too, since a quick page may come and go without a render that shows it being fetched.
  useEffect(() => {
    if (more) fetchNextPage();
  }, [more, data, fetchNextPage]);
  return { owners: data, error };
};

/**
 * A number's owner; null if the directory says it has none, and undefined while that is not known.
 */
export const useOwnerOf = (vin, wanted) => {
  const enabled = useMayAsk() && wanted;
  const fetch = (signal) => searchDirectory({ vin }, signal);
  const { data, error } = useServerData(['directory', 'owner', vin], fetch, { enabled, gcTime: 0 });
  return enabled && data && !error ? (data.items[0] ?? null) : undefined;
};
