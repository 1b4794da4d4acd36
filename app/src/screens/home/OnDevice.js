import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hint } from '../../components/AppText';
import { formatTimeOrDate } from '../../locales/formats';
import { useCopy, useRefused } from '../../stores/registerCopy';

/** How many cars can be looked up with no signal. Nothing is promised that a restart would lose. */
export const OnDevice = () => {
  const { t } = useTranslation();
  const copy = useCopy();
  const refused = useRefused();
  if (!copy?.size || refused) return null;
  return (
    <Hint centred style={styles.atFoot}>
      {t('home.onDevice', { count: copy.size, time: formatTimeOrDate(copy.at) })}
    </Hint>
  );
};

const styles = StyleSheet.create({ atFoot: { marginTop: 'auto' } });
