import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { client } from './client.js';
import { useSession } from './session.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Nothing is kept for later: a decision should rest on what is true now.
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

/** The options for what members add to while a page is open. */
export const LIVE = { refetchInterval: 5000 };

export const useData = (path, params, options) =>
  useQuery({ queryKey: [path, params], queryFn: () => client.get(path, { params }), ...options });

/** The club's details, with the `address` that links for members start with. */
export const useClub = () => ({
  name: 'the owners directory',
  address: location.origin,
  ...useData('/club').data,
});

/** A paged list, whose `data.items` grows with `fetchNextPage`. */
export const useList = (path, params, options) =>
  useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam: cursor }) => client.get(path, { params: { ...params, cursor } }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) }),
    placeholderData: keepPreviousData,
    ...options,
  });

/** A change on the server. Afterwards, even after a refusal, all that is on screen is refetched. */
export const useChange = (perform, onSuccess) =>
  useMutation({
    mutationFn: perform,
    onSuccess,
    onSettled: () => {
      if (useSession.getState().token) queryClient.invalidateQueries();
    },
  });
