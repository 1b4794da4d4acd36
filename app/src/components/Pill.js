import { StyleSheet, View } from 'react-native';
import { space, tones } from '../constants/theme';
import { AppText } from './AppText';

export const Pill = ({ label, tone = 'plain' }) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].backgroundColor }]}>
    <AppText size="caption" weight="bold" color={tones[tone].color}>
      {label}
    </AppText>
  </View>
);

/** Small things side by side, on as many lines as they need. */
export const Wrap = ({ style, ...more }) => <View style={[styles.wrap, style]} {...more} />;

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingVertical: 3, paddingHorizontal: space.small, borderRadius: 6 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tiny },
});
