import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText, Heading, Hint } from '../../components/AppText';
import { AwaitingVerification } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Mail } from '../../constants/icons';
import { useMe } from '../../hooks/useMe';
import { useMessageBox } from '../../hooks/useMessages';
import { useMemberId } from '../../stores/session';
import { ReleaseSwitches } from '../settings/ReleaseSwitches';
import { SignOut } from '../settings/SignOut';
import { CopyId } from './CopyId';

const FirstSteps = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMessageBox('inbox').data?.unread;
  return (
    <>
      {count > 0 && (
        <Button
          icon={Mail}
          label={t('join.readWaiting', { count })}
          onPress={() => navigation.navigate('Messages')}
        />
      )}
      <Loaded query={useMe()}>{(me) => <ReleaseSwitches me={me} />}</Loaded>
      <Button
        kind="outline"
        label={t('titles.ContactDetails')}
        onPress={() => navigation.navigate('ContactDetails')}
      />
    </>
  );
};

/** What follows a join request: `joined` is the server's answer to it. */
export const Joined = ({ joined: { member_id, login_id, status, hasEmail } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useMemberId();
  const signedIn = viewerId === member_id;
  const signIn = () => navigation.replace('ContactDetails');
  const verified = status === 'verified';
  return (
    <Screen hasSwitches title={verified ? t('invitation.title') : undefined}>
      <Card>
        <Announced as={Heading} centred>
          {t(verified ? 'join.listed' : 'join.sent')}
        </Announced>
        <View>
          <Hint centred>{t('settings.memberId')}</Hint>
          <AppText testID="member-id" size="large" weight="bold" centred selectable>
            {login_id}
          </AppText>
        </View>
        <AppText centred>{t(hasEmail ? 'join.keepId' : 'join.keepIdOnly')}</AppText>
        <CopyId loginId={login_id} />
      </Card>
      {!verified && <AwaitingVerification />}
      {signedIn && <FirstSteps />}
      {!viewerId && <Button label={t('join.addDetails')} onPress={signIn} />}
      {viewerId && !signedIn && (
        <Notice text={t('join.otherSignedIn')}>
          <SignOut label={t('join.switchAccount')} onLeave={signIn} nextLoginId={login_id} />
        </Notice>
      )}
      <Button kind="outline" label={t('common.home')} onPress={() => navigation.popToTop()} />
    </Screen>
  );
};
