// Releasing and withdrawing a detail. A withdrawal waits on the device until the server confirms
// it. A release names the version that it was made on, so that it cannot undo a later withdrawal.
import { t } from 'i18next';
import { useEffect } from 'react';
import { changeReleased } from '../api/calls';
import { refresh } from '../api/queryClient';
import { dropChange, saveChange } from '../stores/changes';
import { useOnline } from '../stores/connection';
import { currentMemberId, useSession } from '../stores/session';
import { addWithdrawal, confirmWithdrawal, useOverdue, withdrawalsOf } from '../stores/withdrawals';
import { showSavedMe } from './useMe';

const RETRY_MS = 5000;

const underWay = new Map();

const send = async (withdrawal, token) => {
  try {
    showSavedMe(await changeReleased({ withdraw: [withdrawal.field] }, token));
    confirmWithdrawal(withdrawal);
  } catch (error) {
    useOverdue.setState(true, true);
    throw error;
  } finally {
    underWay.delete(withdrawal.key);
  }
};

/** Sends the signed-in member's waiting withdrawals side by side. It never fails. */
export const sendWithdrawals = () => {
  const { member_id, access_token } = useSession.getState().session ?? {};
  const waiting = withdrawalsOf(member_id);
  for (const one of waiting)
    if (!underWay.has(one.key)) underWay.set(one.key, send(one, access_token));
  return Promise.allSettled(waiting.map(({ key }) => underWay.get(key)));
};

export const withdraw = (field) => {
  dropChange(field);
  addWithdrawal(currentMemberId(), field);
  sendWithdrawals();
};

const saveRelease = async (field, isLatest) => {
  const { member_id, access_token } = useSession.getState().session;
  const isWaiting = () => withdrawalsOf(member_id).some((one) => one.field === field);
  // An earlier withdrawal of this field must land first, or it would undo the release.
  if (isWaiting()) await sendWithdrawals();
  if (!isLatest()) return;
  if (isWaiting()) throw new Error('The earlier withdrawal is not confirmed.');
  const expected_version = useSession.getState().session.own.released_version;
  try {
    showSavedMe(await changeReleased({ release: [field], expected_version }, access_token));
  } catch (error) {
    refresh('me');
    // The switch goes back to off, so a request that is only late must not get through.
    if (isLatest() && error.code === 'no_connection') addWithdrawal(member_id, field);
    sendWithdrawals();
    throw error;
  }
};

export const release = (field) =>
  saveChange({
    subject: field,
    label: t('release.switchOn', { name: t(`release.${field}`) }),
    save: (isLatest) => saveRelease(field, isLatest),
  });

/** Tries the waiting withdrawals at the start, at each sign-in and connection, and now and then. */
export const useWithdrawalRetries = () => {
  const token = useSession(({ session }) => session?.access_token);
  const online = useOnline();
  const overdue = useOverdue();
  useEffect(() => {
    if (!token || !online) return undefined;
    sendWithdrawals();
    const timer = overdue && setInterval(sendWithdrawals, RETRY_MS);
    return () => clearInterval(timer);
  }, [token, online, overdue]);
};
