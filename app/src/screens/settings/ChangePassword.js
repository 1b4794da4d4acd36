import { useTranslation } from 'react-i18next';
import { checkPassword } from '@owners/rules';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { showToast } from '../../stores/toast';
import { Hint } from '../../components/AppText';
import { changePasswordSurely } from '../../hooks/useAccount';
import { required, useForm } from '../../hooks/useForm';

export const ChangePassword = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: { current_password: '', password: '' },
    checks: { current_password: required, password: checkPassword },
    perform: changePasswordSurely,
    onSuccess: (_, _passwords, inView) => {
      showToast(t('password.done'));
      if (inView) navigation.goBack();
    },
  });
  return (
    <Screen>
      <Card>
        <PasswordField label={t('fields.currentPassword')} {...form.field('current_password')} />
        <PasswordField isNew label={t('fields.newPassword')} {...form.field('password')} />
        <Hint>{t('password.otherDevices')}</Hint>
      </Card>
      <Submit form={form} label={t('titles.ChangePassword')} />
    </Screen>
  );
};
