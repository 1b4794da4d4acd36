import { create } from 'zustand';
import { currentMemberId, useMemberId } from './session';

/**
 * Changes that outlive the screen they were made on: those `waiting` to be saved, and those that
 * `failed`. Each has a `subject`, which a newer change to the same thing shares, and a `label`. That
 * names nobody, since a member who has signed out is still told.
 */
export const useChanges = create(() => ({ waiting: [], failed: [] }));

const { setState } = useChanges;

export const dismissFailure = (subject) =>
  setState(({ failed }) => ({ failed: failed.filter((change) => change.subject !== subject) }));

/** Shows on every screen until it is dismissed. `memberId` made it, and `retry` is optional. */
export const reportFailure = (change) => {
  dismissFailure(change.subject);
  setState(({ failed }) => ({ failed: [...failed, change] }));
};

/** The failures to show: another member who signs in is not told of them. */
export const useFailures = () => {
  const viewer = useMemberId();
  return useChanges(({ failed }) => failed).filter(
    ({ memberId }) => !viewer || memberId === viewer,
  );
};

let queue = Promise.resolve();

/**
 * Calls `change.save()` once every earlier change has been answered. Not a TanStack mutation
 * scope, which would pause while the app is in the background.
 */
export const saveInOrder = (change, memberId = currentMemberId()) => {
  setState(({ waiting }) => ({ waiting: [...waiting, change] }));
  dismissFailure(change.subject);
  queue = queue.then(async () => {
    try {
      // It must not be made for whoever has signed in since.
      if (memberId !== currentMemberId()) throw new Error('The member has signed out.');
      await change.save();
      dismissFailure(change.subject);
    } catch {
      reportFailure({ ...change, memberId, retry: () => saveInOrder(change, memberId) });
    }
    setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== change) }));
  });
};
