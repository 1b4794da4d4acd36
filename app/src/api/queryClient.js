import { QueryClient } from '@tanstack/react-query';
import { useSession } from '../stores/session';

// Calls are always tried: whether the server answers is the test of being online.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Ends every query's key, so that nobody is shown an answer meant for someone else. */
export const viewerOf = ({ session }) =>
  session ? `${session.member_id} ${session.status}` : 'visitor';

/** This ends the key instead of the viewer, for an answer that is the same for everyone. */
export const EVERYONE = 'everyone';

useSession.subscribe((state) => {
  const kept = [viewerOf(state), EVERYONE];
  queryClient.removeQueries({ predicate: ({ queryKey }) => !kept.includes(queryKey.at(-1)) });
});

/** One Retry mends all that failed, since a fault on the server seldom hits just one call. */
export const retryFailed = () =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });

/** Fetches again whatever starts with one of `names`, dropping answers still on their way. */
export const refresh = (...names) =>
  Promise.all(
    names.map(async (name) => {
      await queryClient.cancelQueries({ queryKey: [name] });
      await queryClient.invalidateQueries({ queryKey: [name] });
    }),
  );
