import { Children } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ChevronRight } from '../constants/icons';
import { corners, palette, softShadow, space } from '../constants/theme';
import { AppText } from './AppText';

export const Card = ({ style, ...more }) => (
  <View style={[styles.card, styles.padded, style]} {...more} />
);

/** A card of rows, with a line between each two. */
export const RowCard = ({ children }) => (
  <View style={[styles.card, styles.clipped]}>
    {Children.toArray(children).map((row, at) => (
      <View key={row.key} style={at > 0 && styles.divided}>
        {row}
      </View>
    ))}
  </View>
);

/** A row of a card. With `onPress` it leads somewhere, and shows that it does. */
export const Row = ({ onPress, children, style, ...more }) =>
  onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, style]}
      {...more}
    >
      {children}
      <ChevronRight color={palette.disabled} size={20} style={styles.fixed} />
    </Pressable>
  ) : (
    <View style={[styles.row, style]}>{children}</View>
  );

/** Takes the room that the rest of a row leaves. */
export const Grow = ({ style, ...more }) => <View style={[styles.grow, style]} {...more} />;

export const LinkRow = ({ label, onPress }) => (
  <Row onPress={onPress}>
    <AppText style={styles.grow}>{label}</AppText>
  </Row>
);

/** Label left, button right. The button drops to its own line when both don't fit. */
export const ActionRow = ({ label, children }) => (
  <Row style={styles.action}>
    <AppText weight="medium" style={styles.label}>
      {label}
    </AppText>
    {children}
  </Row>
);

/** Label left, value right. The value drops to its own line when both don't fit. */
export const RecordRow = ({ label, value, color, onPress }) => (
  <Row onPress={onPress} {...(onPress && { role: 'link' })}>
    <Grow style={styles.record}>
      <AppText color={palette.quiet}>{label}</AppText>
      <AppText
        weight="medium"
        color={onPress ? palette.link : color}
        selectable={!onPress}
        style={styles.value}
      >
        {value}
      </AppText>
    </Grow>
  </Row>
);

const styles = StyleSheet.create({
  card: { backgroundColor: palette.white, borderRadius: corners.card, ...softShadow },
  padded: { padding: space.medium, gap: space.medium },
  clipped: { overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: palette.faint },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: space.medium,
  },
  pressed: { backgroundColor: palette.page },
  fixed: { flexShrink: 0 },
  grow: { flex: 1, minWidth: 0 },
  action: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingVertical: space.tiny },
  label: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.small },
  record: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
