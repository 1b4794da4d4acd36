import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Failure, Notice } from '../../components/Notice';
import { Send } from '../../constants/icons';
import { formatDateTime } from '../../locales/formats';

/** The foot of a message: why it cannot go or did not, and its button. */
export const SendButton = ({ sending, disabled, error = sending.error }) => {
  const { t } = useTranslation();
  const { atLimit, allowance, busy, send } = sending;
  return (
    <>
      {atLimit && !busy ? (
        <Notice
          tone="waiting"
          title={t('errors.daily_limit')}
          text={t('compose.limitLifts', { time: formatDateTime(allowance.data.limit_lifts_at) })}
        />
      ) : (
        <Failure error={error} onRetry={send} />
      )}
      <Button icon={Send} label={t('common.send')} disabled={disabled} busy={busy} onPress={send} />
    </>
  );
};
