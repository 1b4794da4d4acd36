import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PREFERENCES } from '@owners/rules';
import { Choice } from '../../components/Choice';
import { ContactField, FieldLabel } from '../../components/Field';

/** One contact field of a `useContactForm` form. */
export const ContactInput = ({ form, field }) => {
  const { t } = useTranslation();
  if (field !== 'preferences') {
    const losesSignIn = field === 'email' && form.edits.email?.trim() === '';
    return (
      <ContactField
        name={field}
        hint={losesSignIn && t('form.noEmailSignIn')}
        {...form.field(field)}
      />
    );
  }
  return (
    <View>
      <FieldLabel>{t('fields.preferences')}</FieldLabel>
      {PREFERENCES.map((one) => (
        <Choice
          key={one}
          label={t(`preferences.${one}`)}
          checked={form.values[one]}
          disabled={form.busy}
          onPress={() => form.set(one, !form.values[one])}
        />
      ))}
    </View>
  );
};
