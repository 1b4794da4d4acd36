import { StyleSheet, Text } from 'react-native';
import { fonts, palette, typeScale } from '../constants/theme';

/** All text in the app. */
export const AppText = ({
  size = 'body',
  weight = 'regular',
  color = palette.text,
  centred,
  style,
  ...more
}) => (
  <Text
    style={[styles.text, sizes[size], fonts[weight], { color }, centred && styles.centred, style]}
    {...more}
  />
);

export const Heading = (props) => (
  <AppText role="heading" aria-level={2} size="lead" weight="bold" {...props} />
);

export const Hint = (props) => <AppText size="small" color={palette.quiet} {...props} />;

const sizes = Object.fromEntries(
  Object.entries(typeScale).map(([name, fontSize]) => [
    name,
    { fontSize, lineHeight: Math.round(fontSize * 1.35) },
  ]),
);

const styles = StyleSheet.create({
  // A browser would otherwise let one long word push its row off the screen.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' },
});
