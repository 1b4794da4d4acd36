import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refresh } from '../api/queryClient';
import { keepSocket } from '../api/socket';
import { useOnline } from '../stores/connection';
import { expireSession, setStatus, useSession } from '../stores/session';
import { probe } from './useConnectionWatch';
import { SHOWING_ME, useMe } from './useMe';

// What each event outdates. After `ready`, anything may have been missed.
const STALE_AFTER = {
  ready: ['me', 'messages', 'blocks', 'updates'],
  'update.changed': ['updates'],
  'message.new': ['messages'],
  'message.changed': ['messages', 'blocks', 'profile'],
  'message.released': ['messages'],
  'member.vins': SHOWING_ME,
  'member.changed': [...SHOWING_ME, 'messages', 'blocks'],
};

/** Keeps the signed-in member's status, inbox and badge current. */
export const useLiveUpdates = () => {
  const token = useSession(({ session }) => session?.access_token);
  // Fetching the member's record is what brings a missed change of status.
  useMe();

  useEffect(() => {
    if (!token) return undefined;
    const { wake, close } = keepSocket({
      token,
      onDrop: probe,
      onSessionEnded: () => expireSession(token),
      onEvent: ({ type, status }) => {
        if (type === 'member.status') setStatus(token, status);
        refresh(...(STALE_AFTER[type] ?? []));
      },
    });
    const wakeIf = (back) => back && wake();
    const stops = [close, useOnline.subscribe(wakeIf), focusManager.subscribe(wakeIf)];
    return () => stops.forEach((stop) => stop());
  }, [token]);
};
