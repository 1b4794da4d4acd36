import { create } from 'zustand';
import { useSession } from './session';

/**
 * Changes that outlive the screen they were made on: those `waiting` to be saved, and those that
 * `failed`. Each has a `subject`, which a newer change to the same thing shares, and a `label`.
 */
export const useChanges = create(() => ({ waiting: [], failed: [] }));

const { setState } = useChanges;

export const dismissFailure = (subject) =>
  setState(({ failed }) => ({ failed: failed.filter((change) => change.subject !== subject) }));

/** Shows on every screen until it is dismissed. `retry` is optional. */
export const reportFailure = (change) => {
  dismissFailure(change.subject);
  setState(({ failed }) => ({ failed: [...failed, change] }));
};

const currentMemberId = () => useSession.getState().session?.member_id;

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
      reportFailure({ ...change, retry: () => saveInOrder(change, memberId) });
    }
    setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== change) }));
  });
};
