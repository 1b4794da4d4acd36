import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkHealth } from '../api/calls';
import { queryClient } from '../api/queryClient';
import { serverAddress } from '../config/server';
import { setOnline, useOnline } from '../stores/connection';

const PROBE_EVERY_MS = 3000;

// Left alone, NetInfo would probe an address of Google's. The app probes for itself.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

/** Asks whether the server is there. The client notes the outcome, as for any call. */
export const probe = () => checkHealth().catch(() => {});

/** Notices a lost connection, looks for its return, and then refreshes what is on screen. */
export const useConnectionWatch = () => {
  const online = useOnline();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else if (!useOnline.getState()) probe();
    });
    const stopRefreshing = useOnline.subscribe((back) => back && queryClient.invalidateQueries());
    return () => {
      foreground.remove();
      stopListening();
      stopRefreshing();
    };
  }, []);

  useEffect(() => {
    if (online) return undefined;
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
};
