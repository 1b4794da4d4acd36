import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Dimensions, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Lock } from '../../constants/icons';
import { corners, palette, softShadow, space } from '../../constants/theme';

const TALL_SCREEN = 800;

export const Tile = ({ screen, params, icon: Icon, red, locked, badge = 0 }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  // Large text on a phone, or a zoomed browser, leaves no room for two titles side by side.
  const largeText = width / fontScale < 300;
  // This measures the screen and not the window, which shrinks when the keyboard opens.
  const roomy = Dimensions.get('screen').height >= TALL_SCREEN;
  const [ground, pressedGround] = red
    ? [palette.red, palette.redPressed]
    : [palette.charcoal, palette.charcoalPressed];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(screen, params)}
      style={({ pressed }) => [
        styles.tile,
        largeText ? styles.wholeRow : roomy && styles.tall,
        { backgroundColor: pressed ? pressedGround : ground },
      ]}
    >
      <View>
        <AppText size="lead" weight="bold" color={palette.white}>
          {t(`titles.${screen}`)}
        </AppText>
        <AppText size="small" color={palette.white}>
          {t(`home.tiles.${screen}`)}
        </AppText>
      </View>
      <View style={styles.top}>
        <Icon color={palette.white} size={28} />
        {locked && (
          <View role="img" aria-label={t('home.locked')}>
            <Lock color={palette.white} size={18} />
          </View>
        )}
        {badge > 0 && (
          <View role="img" aria-label={t('home.unread', { count: badge })} style={styles.badge}>
            <AppText size="small" weight="bold" color={palette.red} centred>
              {badge}
            </AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 136,
    // The icons stand at the top, but a screen reader says the title first.
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: space.medium,
    padding: space.medium,
    borderRadius: corners.card,
    ...softShadow,
  },
  tall: { minHeight: 180 },
  wholeRow: { flexBasis: '100%' },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    minWidth: 28,
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderRadius: corners.round,
    backgroundColor: palette.white,
  },
});
