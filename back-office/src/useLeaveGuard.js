import { useEffect } from 'react';
import { useBlocker } from 'react-router';

const hasEdits = (within) => Boolean(within.querySelector('form[data-edited]'));

/** Whether the forms `within` an element may go: they hold nothing typed, or the user says so. */
export const mayDiscard = (within) => !hasEdits(within) || confirm('Discard what you entered?');

/** Asks before a link, Back or closing the tab takes an edited form away. */
export const useLeaveGuard = () => {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasEdits(document),
  );
  useEffect(() => {
    if (blocker.state === 'blocked') blocker[mayDiscard(document) ? 'proceed' : 'reset']();
  }, [blocker]);
  useEffect(() => {
    const ask = (event) => hasEdits(document) && event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, []);
};
