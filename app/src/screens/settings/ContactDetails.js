import { useTranslation } from 'react-i18next';
import { RELEASABLE_FIELDS } from '@owners/rules';
import { Card } from '../../components/Card';
import { AskBeforeLeaving } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Submit } from '../../components/Submit';
import { showToast } from '../../stores/toast';
import { useContactForm } from '../../hooks/useContactForm';
import { useMe } from '../../hooks/useMe';
import { ContactInput } from './ContactInput';
import { ReleaseSwitches } from './ReleaseSwitches';

export const ContactDetails = () => {
  const { t } = useTranslation();
  const query = useMe();
  const form = useContactForm(query.data, {
    onSaved: () => {
      form.reset();
      showToast(t('common.saved'));
    },
  });
  return (
    <Screen hasSwitches>
      <Loaded query={query}>
        {(me) => (
          <>
            <Card>
              {RELEASABLE_FIELDS.map((field) => (
                <ContactInput key={field} form={form} field={field} />
              ))}
            </Card>
            <Submit form={form} label={t('common.save')} />
            <AskBeforeLeaving when={form.edited} />
            <ReleaseSwitches me={me} form={form} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};
