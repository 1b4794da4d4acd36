import { SESSION_ENDED, SOCKET_REPLACED } from '@owners/rules';
import { serverAddress } from '../config/server';
import { TIMEOUT_MS } from './client';

const QUIET_MS = 25_000;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. The jitter keeps a restarted server from meeting everyone at once. */
const backoff = (failures) =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);

/** Keeps a socket open until `close`. `onEvent` gets `ready` after each connection too. */
export const keepSocket = ({ token, onEvent, onDrop, onSessionEnded }) => {
  let socket = null;
  let timer;
  let failures = 0;

  const after = (milliseconds, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  };

  const close = () => {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  };

  const dropped = ({ code } = {}) => {
    close();
    if (code === SESSION_ENDED) return onSessionEnded();
    // Reconnecting at once would only close another of the member's sockets.
    if (code === SOCKET_REPLACED) return undefined;
    after(backoff(failures++), connect);
    return onDrop();
  };

  const ping = () => {
    socket.send('{"type":"ping"}');
    after(TIMEOUT_MS, dropped);
  };

  const connect = () => {
    socket = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/ws`);
    after(TIMEOUT_MS, dropped);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onclose = dropped;
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(QUIET_MS, ping);
      onEvent(JSON.parse(data));
    };
  };

  /** Connects now if it is waiting to, or makes sure that an open socket still works. */
  const wake = () => {
    if (!socket) connect();
    else if (socket.readyState === WebSocket.OPEN) ping();
  };

  connect();
  return { wake, close };
};
