import { useQuery } from '@tanstack/react-query';
import { checkHealth } from '../api/calls';
import { EVERYONE } from '../api/queryClient';
import { Failure } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Loading } from '../components/States';
import { restart } from '../config/release';
import { LANGUAGES } from '../locales';
import { useOnline } from '../stores/connection';

// Kept for good once loaded. Until then, reconnecting tries again as for any query.
const loadOnce = (name, load) => ({
  queryKey: [name, EVERYONE],
  queryFn: load,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

const screens = loadOnce('laterScreens', () => import('./laterScreens'));
const languages = loadOnce('languages', () =>
  Promise.all(Object.values(LANGUAGES).map(({ load }) => load())),
);

/**
 * Loads the rest of the app behind its first screen. An open page then needs no file again, so
 * neither a lost signal nor a release that replaces the files can take a screen from it. Says
 * whether the screens have had their turn.
 */
export const useRestOfApp = () => {
  const { isFetched } = useQuery(screens);
  useQuery({ ...languages, enabled: isFetched });
  return isFetched;
};

export const Toasts = () => {
  const ToastHost = useQuery({ ...screens, enabled: false }).data?.ToastHost;
  return ToastHost ? <ToastHost /> : null;
};

/** Stands for each screen in `laterScreens.js`, by its route's name. */
export const LaterScreen = (props) => {
  const { data, error, refetch } = useQuery(screens);
  const code = useOnline() ? 'server_error' : 'no_connection';
  const Loaded = data?.[props.route.name];
  if (Loaded) return <Loaded {...props} />;

  const retry = async () => {
    // A file that is missing from a server that answers was replaced by a new release.
    if ((await refetch()).isError) checkHealth().then(restart, () => {});
  };
  return <Screen>{error ? <Failure error={{ code }} onRetry={retry} /> : <Loading />}</Screen>;
};
