import { NavigationContext } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { queryClient, viewerOf } from '../api/queryClient';
import { useSession } from '../stores/session';

/**
 * Fetches a query again whenever the caller's screen comes back into view, if `predicate` allows.
 */
export const useRefetchOnReturn = (queryKey, predicate) => {
  // There is no navigation outside a screen.
  const navigation = useContext(NavigationContext);
  const refetch = useEffectEvent(() =>
    queryClient.invalidateQueries({ queryKey, exact: true, predicate }, { cancelRefetch: false }),
  );
  useEffect(() => {
    let covered = navigation?.isFocused() === false;
    const stops = [
      navigation?.addListener('blur', () => (covered = true)),
      navigation?.addListener('focus', () => covered && refetch()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation]);
};

/** The full key of a query that belongs to whoever is looking at the caller's screen. */
export const useViewerKey = (key, refetchIf) => {
  const queryKey = [...key, useSession(viewerOf)];
  useRefetchOnReturn(queryKey, refetchIf);
  return queryKey;
};

/** One answer from the server, kept in memory for as long as the same person is signed in. */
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
