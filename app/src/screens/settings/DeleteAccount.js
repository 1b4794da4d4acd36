import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/calls';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { showToast } from '../../components/Toasts';
import { AppText } from '../../components/AppText';
import { required, useForm } from '../../hooks/useForm';
import { forgetMember } from '../../hooks/useMe';
import { useSession } from '../../stores/session';

export const DeleteAccount = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: { password: '' },
    checks: { password: required },
    perform: async (confirmation) => {
      // Noted first: the socket may report the end of the session before this call answers.
      const { member_id } = useSession.getState().session;
      await deleteAccount(confirmation);
      navigation.popToTop();
      forgetMember(member_id);
      showToast(t('deletion.done'));
    },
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
