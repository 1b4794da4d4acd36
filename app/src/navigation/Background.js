import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { watchReleases } from '../config/release';
import { useRegisterCheck } from '../hooks/useRegisterCheck';
import { useChanges } from '../stores/changes';
import { useRestOfApp } from './LaterScreen';

/** With Home alone open and every change saved, a restart loses nothing. */
const isAtRest = (navigator) => {
  const { waiting, failed } = useChanges.getState();
  const open = navigator.getRootState().routes.map(({ name }) => name);
  return open.join() === 'Home' && waiting.length + failed.length + queryClient.isMutating() === 0;
};

const ForOffline = ({ navigator }) => {
  useRegisterCheck();
  useEffect(
    () =>
      watchReleases({
        atRest: () => isAtRest(navigator),
        onChange: (look) => navigator.addListener('state', look),
      }),
    [navigator],
  );
  return null;
};

/** What is fetched once the first screen is drawn. On a weak signal the other screens go first. */
export const Background = ({ navigator }) => useRestOfApp() && <ForOffline navigator={navigator} />;
