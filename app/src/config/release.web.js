// The service worker keeps the app's files, and fetches a new release's behind the running page.
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useOnline } from '../stores/connection';

const ADDRESS_LAG_MS = 200;
// The browser's own record of the opened address is no use: WebKit gives the worker's file.
const OPENED_AT = location.href;

/** Whether the app would start with no server. */
export const useStartsOffline = create(() => Boolean(navigator.serviceWorker?.controller));

export const restart = () => location.reload();

const isTyping = () => Boolean(document.activeElement?.value);

/**
 * Starts the service worker, and restarts the page into a new release: at once if the page has not
 * been touched, otherwise when `atRest` holds. `onChange(look)` says when that is worth asking.
 */
export const watchReleases = ({ atRest, onChange }) => {
  // Browsers offer no service worker over plain HTTP, except on localhost.
  const workers = navigator.serviceWorker;
  if (!workers) return () => {};

  const listening = new AbortController();
  const on = (target, type, listener) =>
    target.addEventListener(type, listener, { capture: true, signal: listening.signal });
  let touched = false;
  let outdated = false;

  // The address follows the screen a moment late, and a restart opens what the address says.
  const losesNothing = () => atRest() && location.pathname === '/' && !isTyping();
  const takeOver = () => {
    if (!outdated || (touched && !losesNothing())) return;
    // The restart uses the address that was opened, since the app may have moved on to Sign In.
    if (!touched) history.replaceState(null, '', OPENED_AT);
    restart();
  };
  // This fails in some private windows and with no connection. The app works without a worker.
  const check = async () => (await workers.register('/sw.js')).update();
  const checkIf = (back) => back && check().catch(() => {});

  for (const type of ['pointerdown', 'keydown', 'input', 'click', 'popstate'])
    on(window, type, () => (touched = true));
  on(workers, 'controllerchange', () => {
    // The first worker brings the release that is already running.
    outdated = useStartsOffline.getState();
    useStartsOffline.setState(true, true);
    // Asks the browser not to erase the app, the register and the session to make room.
    navigator.storage?.persist?.();
    takeOver();
  });
  on(window, 'popstate', () => setTimeout(takeOver));
  checkIf(true);
  const stops = [
    () => listening.abort(),
    onChange(() => setTimeout(takeOver, ADDRESS_LAG_MS)),
    focusManager.subscribe(checkIf),
    useOnline.subscribe(checkIf),
  ];
  return () => stops.forEach((stop) => stop());
};
