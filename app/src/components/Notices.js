import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { column, palette, space } from '../constants/theme';
import { dismissFailure, useFailures } from '../stores/changes';
import { Button } from './Button';
import { Notice } from './Notice';
import { Wrap } from './Pill';

/** Under every screen's header, so that a member hears of a failed save wherever they are by then. */
export const FailedChanges = () => {
  const { t } = useTranslation();
  const failed = useFailures();
  if (failed.length === 0) return null;
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.notices}>
      {failed.map(({ subject, label, retry }) => (
        <Notice key={subject} tone="bad" text={t('common.notConfirmed', { label })}>
          <Wrap>
            {retry && <Button kind="outline" label={t('common.retry')} onPress={retry} />}
            <Button
              kind="link"
              label={t('common.dismiss')}
              onPress={() => dismissFailure(subject)}
            />
          </Wrap>
        </Notice>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', backgroundColor: palette.page },
  notices: { ...column, gap: space.small, padding: space.small },
});
