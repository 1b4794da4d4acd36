import { create } from 'zustand';
import { randomKey } from '../api/randomKey';
import { persisted } from './persisted';
import { useMemberId } from './session';

/**
 * The withdrawals that the server has not confirmed, as `{memberId, field, key}`. They outlast a
 * restart and a sign-out, and hold no detail but a field's name.
 */
export const useAllWithdrawals = persisted('withdrawals', { waiting: [] });

/** True from a failed try until the last withdrawal has been confirmed. */
export const useOverdue = create(() => false);

const keepOnly = (keep, ...added) => {
  const waiting = [...useAllWithdrawals.getState().waiting.filter(keep), ...added];
  useAllWithdrawals.setState({ waiting });
  if (waiting.length === 0) useOverdue.setState(false, true);
};

export const withdrawalsOf = (id) =>
  useAllWithdrawals.getState().waiting.filter(({ memberId }) => memberId === id);

export const addWithdrawal = (memberId, field) =>
  keepOnly((one) => one.memberId !== memberId || one.field !== field, {
    memberId,
    field,
    key: randomKey(),
  });

export const confirmWithdrawal = ({ key }) => keepOnly((one) => one.key !== key);

export const discardWithdrawals = (id) => keepOnly(({ memberId }) => memberId !== id);

/** The signed-in member's fields that are waiting to be withdrawn. */
export const useWaitingFields = () => {
  const id = useMemberId();
  return useAllWithdrawals(({ waiting }) => waiting)
    .filter(({ memberId }) => memberId === id)
    .map(({ field }) => field);
};
