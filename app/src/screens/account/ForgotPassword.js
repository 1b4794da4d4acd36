import { useTranslation } from 'react-i18next';
import { checkLoginId, checkName, checkPassword } from '@owners/rules';
import { resetPassword } from '../../api/calls';
import { ContactNotice } from '../../components/AwaitingVerification';
import { Card } from '../../components/Card';
import { Field, PasswordField, verbatim } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';
import { rememberLoginId, useSession } from '../../stores/session';
import { LoginIdField } from './SignIn';

export const ForgotPassword = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: { login_id: useSession(({ loginId }) => loginId), code: '', password: '' },
    checks: { login_id: checkLoginId, code: checkName, password: checkPassword },
    perform: resetPassword,
    onSuccess: (_, { login_id }, inView) => {
      rememberLoginId(login_id.trim());
      showToast(t('reset.done'));
      if (inView) navigation.goBack();
    },
  });
  return (
    <Screen>
      <ContactNotice text={t('reset.intro')} />
      <Card>
        <LoginIdField {...form.field('login_id')} />
        <Field
          {...verbatim}
          label={t('reset.code')}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          {...form.field('code')}
        />
        <PasswordField isNew label={t('fields.newPassword')} {...form.field('password')} />
      </Card>
      <Submit form={form} label={t('reset.submit')} />
    </Screen>
  );
};
