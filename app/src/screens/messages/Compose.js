import { useTranslation } from 'react-i18next';
import { checkMessage, checkNumber, fullName, LIMITS, optional, readNumber } from '@owners/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Select } from '../../components/Choice';
import { CountedField, NumberField } from '../../components/Field';
import { Notice, RefreshFailure } from '../../components/Notice';
import { ResumedDraft } from '../../components/ResumedDraft';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Hint } from '../../components/AppText';
import { CircleCheck, Clock } from '../../constants/icons';
import { palette } from '../../constants/theme';
import { useCompose } from '../../hooks/useCompose';
import { useMessage } from '../../hooks/useThread';
import { BlockedNotice } from './MemberMenu';
import { SendButton } from './SendButton';

const deliveryHint = (t, target) => {
  if (!target) return null;
  const [owner] = target.items;
  const fate = owner ? t('compose.willDeliver', { name: fullName(owner) }) : t('compose.willHold');
  return target.has_record ? fate : `${fate} ${t('compose.noRecord')}`;
};

const ChangedHands = ({ number, target }) => {
  const { t } = useTranslation();
  const [owner] = target?.items ?? [];
  const fate = owner ? t('compose.nowGoesTo', { name: fullName(owner) }) : t('compose.nowWaits');
  return (
    <Notice
      tone="bad"
      title={t('compose.changedHands', { number })}
      text={target ? fate : t('compose.notSent')}
    />
  );
};

const Sent = ({ message, onDone }) => {
  const { t } = useTranslation();
  // The owner may join while this is on the screen.
  const { state, target_vin } = useMessage(message.id).data ?? message;
  return (
    <Empty
      icon={state === 'held' ? Clock : CircleCheck}
      color={state === 'held' ? palette.amber : palette.green}
      title={t(`compose.${state}`)}
      text={t(`compose.${state}Text`, { number: target_vin })}
    >
      <Button label={t('common.done')} onPress={onDone} />
    </Empty>
  );
};

export const Compose = ({ route, navigation }) => {
  const { t } = useTranslation();
  const compose = useCompose(route.params ?? {});
  const { draft, ownVins, target, sending } = compose;
  const { allowance } = sending;

  if (sending.result) {
    return (
      <Screen>
        <Sent message={sending.result} onDone={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen keepsDraft>
      {!sending.error && <RefreshFailure query={allowance} />}
      <ResumedDraft onStartAnother={compose.startAnother} disabled={sending.busy} />
      <Card>
        <NumberField
          label={t('compose.to')}
          value={draft.to}
          onChangeText={compose.setTo}
          readOnly={sending.busy}
          hint={deliveryHint(t, target)}
          problem={compose.ownVin ? 'own_vin' : optional(checkNumber)(draft.to)}
        />
        {ownVins.length > 1 && (
          <Select
            label={t('compose.from')}
            options={ownVins.map((number) => [number, t('common.number', { number })])}
            value={ownVins.includes(draft.from) ? draft.from : ownVins[0]}
            onChange={compose.setFrom}
          />
        )}
        <CountedField
          label={t('compose.body')}
          most={LIMITS.message}
          check={checkMessage}
          value={draft.body}
          onChangeText={compose.setBody}
          readOnly={sending.busy}
        />
      </Card>
      {compose.changedHands && <ChangedHands number={readNumber(draft.to)} target={target} />}
      {compose.owner && <BlockedNotice member={compose.owner} />}
      <SendButton
        sending={sending}
        disabled={!compose.canSend}
        error={sending.error?.code === 'recipient_changed' ? null : sending.error}
      />
      {allowance.data && !sending.atLimit && (
        <Hint centred>{t('compose.sendsLeft', { count: allowance.data.sends_left })}</Hint>
      )}
    </Screen>
  );
};
