import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { checkLoginId } from '@owners/rules';
import { signIn } from '../../api/calls';
import { ContactNotice } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field, PasswordField, verbatim } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { Heading, Hint } from '../../components/AppText';
import { corners, space } from '../../constants/theme';
import { required, useForm } from '../../hooks/useForm';
import { dismissExpiry, startSession, useSession } from '../../stores/session';

export const LoginIdField = (field) => {
  const { t } = useTranslation();
  return (
    <Field
      {...verbatim}
      label={t('signIn.loginId')}
      autoComplete="username"
      inputMode="email"
      {...field}
    />
  );
};

const Credentials = ({ loginId }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const form = useForm({
    initial: { login_id: loginId, password: '' },
    checks: { login_id: checkLoginId, password: required },
    perform: signIn,
    onSuccess: (session, { login_id }) => startSession(session, login_id.trim()),
  });
  const { code, reason } = form.error ?? {};
  const turnedAway = code === 'suspended' || code === 'declined';
  return (
    <>
      <LoginIdField {...form.field('login_id')} />
      <PasswordField label={t('fields.password')} enterKeyHint="go" {...form.field('password')} />
      {code === 'suspended' && <ContactNotice tone="bad" text={t('errors.suspended')} />}
      {code === 'declined' && (
        <ContactNotice tone="bad" title={t('errors.declined')} text={reason}>
          <Button
            kind="outline"
            label={t('signIn.applyAgain')}
            onPress={() => navigate('JoinRequest')}
          />
        </ContactNotice>
      )}
      <Submit form={turnedAway ? { ...form, error: null } : form} label={t('signIn.submit')} />
    </>
  );
};

export const SignInForm = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loginId, expired } = useSession();
  const [afterExpiry] = useState(expired);
  const focused = useIsFocused();
  // The user has now been told that the session ended, so going back leaves them a visitor.
  useEffect(() => {
    if (focused) dismissExpiry();
  }, [expired, focused]);

  return (
    <Screen title={t('titles.SignIn')}>
      <Card style={styles.card}>
        <Heading size="large" centred>
          {t('signIn.welcome')}
        </Heading>
        {afterExpiry ? (
          <Notice text={t('signIn.expired')} />
        ) : (
          <Hint centred>{t('signIn.why')}</Hint>
        )}
        <Credentials key={loginId} loginId={loginId} />
        <Button
          kind="link"
          label={t('titles.ForgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Button
          kind="outline"
          label={t('signIn.join')}
          onPress={() => navigation.navigate('JoinRequest')}
        />
      </Card>
    </Screen>
  );
};

/** Sign In as a screen of its own, which closes once someone is signed in. */
export const SignIn = ({ navigation }) => {
  const signedIn = useSession(({ session }) => session !== null);
  const focused = useIsFocused();
  useEffect(() => {
    if (signedIn && focused) navigation.goBack();
  }, [signedIn, focused, navigation]);
  return <SignInForm />;
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.large,
    borderRadius: corners.signIn,
  },
});
