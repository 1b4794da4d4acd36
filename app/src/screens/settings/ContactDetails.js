import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkEmail, checkName, checkPhone, optional, PREFERENCES } from '@owners/rules';
import { saveContactDetails } from '../../api/calls';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { AskBeforeLeaving } from '../../components/Dialog';
import { EmailField, Field, FieldLabel } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Submit } from '../../components/Submit';
import { showToast } from '../../components/Toasts';
import { useForm } from '../../hooks/useForm';
import { showSavedMe, useMe } from '../../hooks/useMe';
import { ReleaseSwitches } from './ReleaseSwitches';

const CHECKS = {
  email: optional(checkEmail),
  phone: optional(checkPhone),
  city: optional(checkName),
  club: optional(checkName),
};

const valuesOf = (me) => ({
  ...Object.fromEntries(Object.keys(CHECKS).map((name) => [name, me[name] ?? ''])),
  ...Object.fromEntries(PREFERENCES.map((one) => [one, me.preferences.includes(one)])),
});

/** Only what was edited: the rest may have been changed on another device. */
const saveEdits = (_, edits) => {
  const among = (names) =>
    Object.fromEntries(Object.entries(edits).filter(([name]) => names.includes(name)));
  return saveContactDetails({ ...among(Object.keys(CHECKS)), preferences: among(PREFERENCES) });
};

const DetailsForm = ({ me }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: valuesOf(me),
    checks: CHECKS,
    perform: saveEdits,
    onSuccess: (saved) => {
      showSavedMe(saved);
      form.reset();
      showToast(t('common.saved'));
    },
  });
  return (
    <>
      <Card>
        <EmailField {...form.field('email')} />
        <Field
          label={t('fields.phone')}
          inputMode="tel"
          autoComplete="tel"
          {...form.field('phone')}
        />
        <Field label={t('fields.city')} {...form.field('city')} />
        <Field label={t('fields.club')} {...form.field('club')} />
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
      </Card>
      <Submit form={form} label={t('common.save')} />
      <AskBeforeLeaving when={form.edited} />
    </>
  );
};

export const ContactDetails = () => (
  <Screen>
    <Loaded query={useMe()}>
      {(me) => (
        <>
          <DetailsForm me={me} />
          <ReleaseSwitches me={me} />
        </>
      )}
    </Loaded>
  </Screen>
);
