import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { erasesUnusedSites } from '../../config/browser';
import { useStartsOffline } from '../../config/release';
import { space } from '../../constants/theme';
import { formatTimeOrDate } from '../../locales/formats';
import { useCache } from '../../stores/publicCache';
import { useCopy, useRefused } from '../../stores/registerCopy';

const HomeScreenOffer = () => {
  const { t } = useTranslation();
  if (useCache(({ homeScreenOffered }) => homeScreenOffered)) return null;
  const dismiss = () => useCache.setState({ homeScreenOffered: true });
  return (
    <Notice text={t('home.keepOnHomeScreen')}>
      <Button kind="link" label={t('common.dismiss')} onPress={dismiss} />
    </Notice>
  );
};

/** How many cars can be looked up with no signal. Nothing is promised that a restart would lose. */
export const OnDevice = () => {
  const { t } = useTranslation();
  const copy = useCopy();
  const refused = useRefused();
  if (!useStartsOffline() || !copy?.size || refused) return null;
  return (
    <View style={styles.atFoot}>
      <Hint centred>
        {t('home.onDevice', { count: copy.size, time: formatTimeOrDate(copy.at) })}
      </Hint>
      {erasesUnusedSites && <HomeScreenOffer />}
    </View>
  );
};

const styles = StyleSheet.create({ atFoot: { marginTop: 'auto', gap: space.small } });
