import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { column, palette, space } from '../constants/theme';
import { useMe } from '../hooks/useMe';
import { release, withdraw } from '../hooks/useReleasing';
import { dismissFailure, useFailures } from '../stores/changes';
import { useOwn } from '../stores/session';
import { useOverdue, useWaitingFields } from '../stores/withdrawals';
import { Button } from './Button';
import { Notice } from './Notice';
import { Wrap } from './Pill';
import { contactText, fieldNames } from './ProfileCard';

const FailedChange = ({ subject, label, retry }) => {
  const { t } = useTranslation();
  return (
    <Notice tone="bad" text={t('common.notConfirmed', { label })}>
      <Wrap>
        {retry && <Button kind="outline" label={t('common.retry')} onPress={retry} />}
        <Button kind="link" label={t('common.dismiss')} onPress={() => dismissFailure(subject)} />
      </Wrap>
    </Notice>
  );
};

/** Asks the member to confirm their details, after a restore that had to hide them. */
const EarlierChoices = ({ fields }) => {
  const { t } = useTranslation();
  const me = useMe().data;
  if (!me) return null;
  const lines = fields.map(
    (field) => `${t(`fields.${field}`)} · ${contactText(t, me, field) || t('release.empty')}`,
  );
  return (
    <Notice title={t('restored.title')} text={[t('restored.text'), ...lines].join('\n')}>
      <Wrap>
        <Button label={t('restored.show')} onPress={() => fields.forEach(release)} />
        <Button kind="link" label={t('restored.hide')} onPress={() => fields.forEach(withdraw)} />
      </Wrap>
    </Notice>
  );
};

/**
 * Under every screen's header, for what a member must hear of wherever they are. A screen that
 * `hasSwitches` shows waiting withdrawals itself, and a notice would move them under the finger.
 */
export const Notices = ({ hasSwitches }) => {
  const { t } = useTranslation();
  const failed = useFailures();
  const waiting = useWaitingFields();
  const overdue = useOverdue() && waiting.length > 0 && !hasSwitches;
  const toConfirm = useOwn()?.to_confirm.filter((field) => !waiting.includes(field)) ?? [];
  if (failed.length === 0 && !overdue && toConfirm.length === 0) return null;
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.notices}>
      {overdue && (
        <Notice tone="waiting" text={t('release.overdue', { names: fieldNames(t, waiting) })} />
      )}
      {failed.map((change) => (
        <FailedChange key={change.subject} {...change} />
      ))}
      {toConfirm.length > 0 && <EarlierChoices fields={toConfirm} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', backgroundColor: palette.page },
  notices: { ...column, gap: space.small, padding: space.small },
});
