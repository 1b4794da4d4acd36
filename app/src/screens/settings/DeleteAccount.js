import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { showToast } from '../../stores/toast';
import { AppText } from '../../components/AppText';
import { deleteAccountSurely } from '../../hooks/useAccount';
import { required, useForm } from '../../hooks/useForm';

export const DeleteAccount = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: { password: '' },
    checks: { password: required },
    perform: (confirmation) =>
      deleteAccountSurely(confirmation, () => {
        navigation.popToTop();
        showToast(t('deletion.done'));
      }),
  });
  return (
    <Screen>
      <Card>
        <AppText>{t('rules.deletion')}</AppText>
        <AppText weight="bold">{t('deletion.final')}</AppText>
        <PasswordField
          label={t('fields.password')}
          {...form.field('password')}
          onSubmitEditing={undefined}
        />
      </Card>
      <Submit form={form} label={t('deletion.submit')} />
    </Screen>
  );
};
