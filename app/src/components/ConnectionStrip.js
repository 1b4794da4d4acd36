import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WifiOff } from '../constants/icons';
import { palette, space } from '../constants/theme';
import { useOnline } from '../stores/connection';
import { Announced } from './Announced';

export const ConnectionStrip = ({ keepsDraft }) => {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.strip}>
      <WifiOff color={palette.white} size={16} style={styles.icon} />
      <Announced weight="medium" color={palette.white} style={styles.text}>
        {t(keepsDraft ? 'common.offlineDraft' : 'common.offline')}
      </Announced>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.small,
    paddingHorizontal: space.medium,
    backgroundColor: palette.charcoalPressed,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
