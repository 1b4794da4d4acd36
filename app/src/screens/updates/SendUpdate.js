import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ADD_CAR, checkNumber, checkUpdate, LIMITS, optional, UPDATE_TYPES } from '@owners/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RadioGroup, Tabs } from '../../components/Choice';
import { CountedField, NumberField } from '../../components/Field';
import { Failure } from '../../components/Notice';
import { ResumedDraft } from '../../components/ResumedDraft';
import { Pinned, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { AppText } from '../../components/AppText';
import { CircleCheck, Send } from '../../constants/icons';
import { palette } from '../../constants/theme';
import { useUpdateDraft } from '../../hooks/useUpdateDraft';
import { OwnUpdates } from './OwnUpdates';

/** `tabs` go above the form, and `children` above its number and text. */
const Submission = ({ update, tabs, numberLabel, textLabel, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, edit, sending, canSend, send } = update;

  if (sending.result) {
    return (
      <Screen>
        <Empty
          icon={CircleCheck}
          color={palette.green}
          title={t('update.sent', sending.result)}
          text={t('update.sentText')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen keepsDraft>
      {tabs}
      <ResumedDraft onStartAnother={update.startAnother} disabled={sending.busy} />
      <Card>
        {children}
        <NumberField
          label={numberLabel}
          value={draft.number}
          onChangeText={(number) => edit({ number })}
          readOnly={sending.busy}
          problem={optional(checkNumber)(draft.number)}
        />
        <CountedField
          label={textLabel}
          most={LIMITS.update}
          check={checkUpdate}
          value={draft.text}
          onChangeText={(text) => edit({ text })}
          readOnly={sending.busy}
        />
      </Card>
      {sending.input?.key === draft.key && <Failure error={sending.error} onRetry={send} />}
      <Button
        icon={Send}
        label={t('common.send')}
        disabled={!canSend}
        busy={sending.busy}
        onPress={send}
      />
    </Screen>
  );
};

export const SendUpdate = ({ route, navigation }) => {
  const { t } = useTranslation();
  const update = useUpdateDraft('update', UPDATE_TYPES[0], route.params);
  const tab = route.params?.tab === 'sent' ? 'sent' : 'write';
  const tabs = (
    <Tabs
      options={['write', 'sent'].map((one) => [one, t(`update.tabs.${one}`)])}
      value={tab}
      onChange={(chosen) => navigation.setParams({ tab: chosen })}
    />
  );
  if (tab === 'sent') {
    return (
      <Screen scrolls={false}>
        <Pinned>{tabs}</Pinned>
        <OwnUpdates />
      </Screen>
    );
  }
  return (
    <Submission
      update={update}
      tabs={tabs}
      numberLabel={t('update.number')}
      textLabel={t('update.text')}
    >
      <RadioGroup
        label={t('update.type')}
        options={UPDATE_TYPES.map((type) => [type, t(`update.${type}`)])}
        value={update.draft.type}
        onChange={(type) => update.sending.busy || update.edit({ type })}
      />
    </Submission>
  );
};

export const AddCar = ({ route }) => {
  const { t } = useTranslation();
  const update = useUpdateDraft('add car', ADD_CAR, route.params);
  return (
    <Submission update={update} numberLabel={t('search.label')} textLabel={t('cars.proof')}>
      <AppText>{t('cars.addText')}</AppText>
    </Submission>
  );
};
