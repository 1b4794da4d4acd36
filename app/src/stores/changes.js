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

/** Forgets the change to `subject`, whether it is waiting or has failed. */
export const dropChange = (subject) => {
  dismissFailure(subject);
  setState(({ waiting }) => ({ waiting: waiting.filter((change) => change.subject !== subject) }));
};

/** Calls `save(isLatest)`, and reports its failure unless a newer change has taken its place. */
export const saveChange = async (details, memberId = currentMemberId()) => {
  const change = { ...details, memberId, retry: () => saveChange(details, memberId) };
  const isLatest = () => useChanges.getState().waiting.includes(change);
  dropChange(change.subject);
  setState(({ waiting }) => ({ waiting: [...waiting, change] }));
  let failed = memberId !== currentMemberId();
  // The change must not be saved for another member who has signed in since.
  if (!failed) await change.save(isLatest).catch(() => (failed = true));
  if (!isLatest()) return;
  dropChange(change.subject);
  if (failed) reportFailure(change);
};
