import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says why a form opened with text in it. Shows nothing without `onStartAnother`. */
export const ResumedDraft = ({ onStartAnother, disabled }) => {
  const { t } = useTranslation();
  if (!onStartAnother) return null;
  return (
    <Notice text={t('form.resumed')}>
      <Button
        kind="link"
        label={t('form.startAnother')}
        disabled={disabled}
        onPress={onStartAnother}
        style={styles.link}
      />
    </Notice>
  );
};

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
