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

/** What is fetched once the first screen is drawn: the register, the rest of the app, a release. */
export const Background = ({ navigator }) => {
  useRegisterCheck();
  useRestOfApp();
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
