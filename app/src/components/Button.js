import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { corners, palette, space, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';

const KINDS = {
  main: { ground: palette.red, pressed: palette.redPressed, color: palette.white },
  outline: {
    ground: palette.white,
    pressed: palette.faint,
    color: palette.charcoal,
    border: palette.border,
  },
  link: { pressed: palette.linkTint, color: palette.link },
};

export const Button = ({
  label,
  icon: Icon,
  kind = 'main',
  onPress,
  disabled,
  busy,
  style,
  ...more
}) => {
  const look = KINDS[kind];
  const filled = kind === 'main';
  const color = disabled && !filled ? palette.disabled : look.color;
  const ground = disabled && filled ? palette.disabled : look.ground;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        kind === 'link' && styles.link,
        look.border && { borderWidth: 1, borderColor: look.border },
        { backgroundColor: pressed ? look.pressed : ground },
        style,
      ]}
      {...more}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        Icon && <Icon color={color} size={18} />
      )}
      <AppText weight={filled ? 'bold' : 'medium'} color={color} centred style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
};

/** For the red header. */
export const IconButton = ({ icon: Icon, label, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.icon, pressed && styles.iconPressed]}
  >
    <Icon color={palette.white} size={24} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.small,
    paddingHorizontal: space.medium,
    borderRadius: corners.control,
  },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.small },
  label: { flexShrink: 1 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  iconPressed: { backgroundColor: palette.redPressed },
});
