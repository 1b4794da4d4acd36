import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawMessage } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { showToast } from '../../stores/toast';
import { useAction } from '../../hooks/useAction';

const withdraw = (id) =>
  withdrawMessage(id).catch((error) => {
    // The message is already gone if an earlier try, or another device, withdrew it.
    if (error.code !== 'not_found') throw error;
  });

/** Stays mounted once the message is delivered, so that a refusal can still be read. */
export const WithdrawButton = ({ message, onWithdrawn }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const withdrawing = useAction(
    (id) => withdraw(id).finally(() => void refresh('messages')),
    () => {
      setAsking(false);
      showToast(t('withdraw.done'));
      onWithdrawn();
    },
  );
  return (
    <>
      {message.state === 'held' && (
        <Button kind="link" label={t('withdraw.withdraw')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Dialog
          title={t('withdraw.title')}
          text={t('withdraw.text')}
          confirmLabel={t('withdraw.withdraw')}
          action={withdrawing}
          onConfirm={() => withdrawing.run(message.id)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
