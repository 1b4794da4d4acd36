import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ContactNotice } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field, verbatim } from '../../components/Field';
import { Failure, Notice } from '../../components/Notice';
import { useClub } from '../../hooks/usePublicData';
import { useStatus } from '../../stores/session';

/** The ways on from a code that is wrong, used or expired. */
export const WrongCode = ({ invitation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ContactNotice tone="bad" text={t('invitation.wrong')}>
      {useStatus() === 'visitor' && (
        <Button label={t('signIn.submit')} onPress={() => navigation.replace('SignIn')} />
      )}
      <Button
        kind="outline"
        label={t('invitation.goOnWithout')}
        onPress={() => invitation.setTyped(null)}
      />
    </ContactNotice>
  );
};

const Welcome = ({ vins, vouches_for }) => {
  const { t } = useTranslation();
  const club = useClub().data?.name ?? t('club.name');
  const about = vouches_for.length === vins.length ? 'invitation.vouches' : 'invitation.checks';
  return (
    <Notice
      tone="good"
      title={t('invitation.welcome', { club })}
      text={`${t(about, { numbers: vins.join(', ') })}\n\n${t('invitation.listed')}`}
    />
  );
};

/** Shows whom a `useInvitation` is for, or takes its code. */
export const InvitationCode = ({ invitation, autoFocus }) => {
  const { t } = useTranslation();
  const { typed, setTyped, confirmed, error, busy, lookUp } = invitation;
  if (confirmed) return <Welcome {...confirmed} />;
  if (typed === null) {
    return <Button kind="outline" label={t('invitation.haveCode')} onPress={() => setTyped('')} />;
  }
  return (
    <Card>
      <Field
        {...verbatim}
        label={t('invitation.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={autoFocus}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={lookUp}
      />
      {error?.code === 'wrong_code' ? (
        <WrongCode invitation={invitation} />
      ) : (
        <>
          <Failure error={error} onRetry={lookUp} />
          <Button kind="outline" label={t('invitation.use')} busy={busy} onPress={lookUp} />
        </>
      )}
    </Card>
  );
};
