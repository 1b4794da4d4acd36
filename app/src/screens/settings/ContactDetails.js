import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTACT, mapFields, optional, PREFERENCES } from '@owners/rules';
import { saveContactDetails } from '../../api/calls';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { AskBeforeLeaving } from '../../components/Dialog';
import { ContactField, FieldLabel } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Submit } from '../../components/Submit';
import { showToast } from '../../components/Toasts';
import { useForm } from '../../hooks/useForm';
import { showSavedMe, useMe } from '../../hooks/useMe';
import { ReleaseSwitches } from './ReleaseSwitches';

const { preferences: _, ...TYPED_FIELDS } = CONTACT;
const CHECKS = mapFields(TYPED_FIELDS, ({ check }) => optional(check));

const valuesOf = (me) => ({
  ...mapFields(TYPED_FIELDS, (_, name) => me[name] ?? ''),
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
        {Object.keys(TYPED_FIELDS).map((name) => (
          <ContactField key={name} name={name} {...form.field(name)} />
        ))}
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
