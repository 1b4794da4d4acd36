import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CONTACT, countCharacters, readNumber, readNumbers } from '@owners/rules';
import { corners, fonts, palette, space, typeScale } from '../constants/theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { Hint, AppText } from './AppText';

export const FieldLabel = (props) => (
  <AppText size="small" weight="medium" color={palette.charcoal} {...props} />
);

export const Problem = ({ code }) => {
  const { t } = useTranslation();
  return (
    <Announced role="alert" color={palette.redPressed}>
      {t([`problems.${code}`, 'problems.invalid'])}
    </Announced>
  );
};

/** For text that is not prose: names, numbers, addresses and codes. */
export const verbatim = { autoCorrect: false, spellCheck: false, autoCapitalize: 'none' };

/** `problem` is a rule's code, shown in place of `hint`. `inside` and `beside` follow the input. */
export const Field = ({
  label,
  hideLabel,
  hint,
  problem,
  icon: Icon,
  inside,
  beside,
  short,
  onBlur,
  ...input
}) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <View style={styles.line}>
        <View style={[styles.box, problem && styles.wrong, focused && styles.focused]}>
          {Icon && <Icon color={palette.charcoal} size={20} style={styles.icon} />}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(problem)}
            placeholderTextColor={palette.quiet}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[styles.input, input.multiline && styles.tall, short && styles.short]}
            {...input}
          />
          {inside}
        </View>
        {beside}
      </View>
      {problem ? <Problem code={problem} /> : Boolean(hint) && <Hint>{hint}</Hint>}
    </View>
  );
};

const KEYBOARDS = {
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};

/** One of a member's contact details, by its `name`. */
export const ContactField = ({ name, ...field }) => {
  const { t } = useTranslation();
  return <Field {...KEYBOARDS[CONTACT[name].kind]} label={t(`fields.${name}`)} {...field} />;
};

export const PasswordField = ({ isNew, ...field }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...verbatim}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew && t('form.passwordHint')}
      inside={
        <Button
          kind="link"
          label={t(shown ? 'form.hide' : 'form.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
};

/**
 * Takes a number or VIN, or `several`, and says what it will use when that is not what was typed.
 */
export const NumberField = ({ hint, several, usesKey = 'form.usesNumber', ...field }) => {
  const { t } = useTranslation();
  const number = several ? readNumbers(field.value).join(' + ') : readNumber(field.value);
  const uses = number && String(number) !== field.value && t(usesKey, { number });
  return (
    <Field
      {...verbatim}
      autoCapitalize="characters"
      autoComplete="off"
      hint={[uses, hint].filter(Boolean).join('\n')}
      {...field}
    />
  );
};

/** Prose with a live count, which turns red past `most`. Nothing typed is ever cut off. */
export const CountedField = ({ most, check, ...field }) => {
  const count = countCharacters(field.value);
  const over = count > most;
  return (
    <View style={styles.field}>
      <Field multiline problem={count > 0 && check(field.value)} {...field} />
      <Hint
        weight={over ? 'bold' : 'regular'}
        color={over ? palette.red : palette.quiet}
        style={styles.counter}
      >
        {`${count}/${most}`}
      </Hint>
    </View>
  );
};

export const fieldBox = {
  minHeight: 50,
  borderWidth: 1,
  borderColor: palette.border,
  borderRadius: corners.control,
  backgroundColor: palette.white,
};

export const fieldText = {
  color: palette.text,
  ...fonts.regular,
  fontSize: typeScale.body,
};

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  box: { ...fieldBox, flexGrow: 1, flexBasis: 120, flexDirection: 'row', alignItems: 'center' },
  wrong: { borderColor: palette.red },
  focused: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
  icon: { marginLeft: 12 },
  // The box shows the focus, in place of the browser's outline.
  input: {
    ...fieldText,
    flex: 1,
    width: 0,
    alignSelf: 'stretch',
    padding: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 140, textAlignVertical: 'top' },
  short: { minHeight: 88 },
  counter: { textAlign: 'right' },
});
