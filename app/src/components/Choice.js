import { Picker } from '@react-native-picker/picker';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Check } from '../constants/icons';
import { corners, palette, softShadow, space, TOUCH_TARGET } from '../constants/theme';
import { Announced } from './Announced';
import { Grow, Row } from './Card';
import { fieldBox, FieldLabel, fieldText } from './Field';
import { Hint, AppText } from './AppText';

/** A checkbox or, by `role`, a radio button. */
export const Choice = ({ role = 'checkbox', label, detail, checked, disabled, onPress }) => (
  <Pressable
    role={role}
    aria-checked={checked}
    disabled={disabled}
    onPress={onPress}
    // On the web, only a button answers to the space bar by itself.
    onKeyDown={(event) => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    }}
    style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
  >
    <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
      {checked && <Check color={palette.white} size={16} strokeWidth={3} />}
    </View>
    <Grow>
      {detail && <Hint>{detail}</Hint>}
      <AppText>{label}</AppText>
    </Grow>
  </Pressable>
);

/** `options` are `[value, label]`. */
export const RadioGroup = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    <FieldLabel aria-hidden>{label}</FieldLabel>
    {options.map(([option, text]) => (
      <Choice
        key={text}
        role="radio"
        label={text}
        checked={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);

/** The platform's own picker, for more `options` than radio buttons have room for. */
export const Select = ({ label, options, value, onChange }) => (
  <View style={styles.select}>
    <FieldLabel aria-hidden>{label}</FieldLabel>
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      // By position, since the web gives every value back as text.
      onValueChange={(_, position) => onChange(options[position][0])}
      style={styles.picker}
      itemStyle={styles.wheel}
    >
      {options.map(([option, text]) => (
        <Picker.Item key={option} value={option} label={text} />
      ))}
    </Picker>
  </View>
);

export const Tabs = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.tabs}>
    {options.map(([option, text]) => (
      <Pressable
        key={option}
        role="tab"
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={({ pressed }) => [
          styles.tab,
          pressed && styles.pressed,
          option === value && styles.checked,
        ]}
      >
        <AppText
          weight="medium"
          centred
          color={option === value ? palette.white : palette.charcoal}
        >
          {text}
        </AppText>
      </Pressable>
    ))}
  </View>
);

/** `unsaved` takes the place of `detail` until the server has confirmed the switch. */
export const SwitchRow = ({ label, detail, unsaved, value, onChange }) => (
  <Row>
    <Grow>
      {/* Widens the target for a thumb. Screen readers and keyboards use the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
        <AppText weight="medium">{label}</AppText>
        {unsaved ? (
          <Announced weight="medium" color={palette.amber}>
            {unsaved}
          </Announced>
        ) : (
          Boolean(detail) && <Hint>{detail}</Hint>
        )}
      </Pressable>
    </Grow>
    <Switch
      // The phone's Switch does not read aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={
        unsaved
          ? { true: palette.amber, false: palette.amber }
          : { true: palette.red, false: palette.disabled }
      }
      thumbColor={palette.white}
      activeThumbColor={palette.white}
      style={styles.switch}
    />
  </Row>
);

const styles = StyleSheet.create({
  choice: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  pressed: { opacity: 0.7 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.quiet,
    borderRadius: 4,
  },
  round: { borderRadius: corners.round },
  checked: { backgroundColor: palette.red, borderColor: palette.red },
  select: { gap: space.tiny },
  picker: { ...fieldBox, ...fieldText, paddingHorizontal: space.small },
  // iOS shows a wheel, which would otherwise take a third of the screen.
  wheel: { ...fieldText, height: 100 },
  tabs: {
    flexDirection: 'row',
    padding: space.tiny,
    borderRadius: corners.card,
    backgroundColor: palette.white,
    ...softShadow,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: corners.control,
  },
  switch: { height: 28 },
});
