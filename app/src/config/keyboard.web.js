// Other browsers shrink the page for the keyboard. Safari lays the keyboard over it.
import { useSyncExternalStore } from 'react';

const EVENTS = ['resize', 'scroll'];

const watch = (listener) => {
  for (const type of EVENTS) visualViewport.addEventListener(type, listener);
  return () => EVENTS.forEach((type) => visualViewport.removeEventListener(type, listener));
};

const hiddenAtFoot = () =>
  Math.max(0, document.body.clientHeight - visualViewport.offsetTop - visualViewport.height);

export const useKeyboardHeight = () => useSyncExternalStore(watch, hiddenAtFoot);
