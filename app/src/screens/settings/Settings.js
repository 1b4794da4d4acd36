import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingVerification } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card, LinkRow, RecordRow, RowCard } from '../../components/Card';
import { RadioGroup } from '../../components/Choice';
import { Dialog } from '../../components/Dialog';
import { PersonRow } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { LogIn, LogOut } from '../../constants/icons';
import { signOutNow, useMe } from '../../hooks/useMe';
import { LANGUAGES } from '../../locales';
import { useDrafts } from '../../stores/drafts';
import { chooseLanguage, useLanguage } from '../../stores/language';
import { useStatus } from '../../stores/session';
import { ReleaseSwitches } from './ReleaseSwitches';
import { YourCars } from './YourCars';

const LINKS = {
  visitor: ['Rules'],
  pending: ['ChangePassword', 'Rules', 'DeleteAccount'],
  verified: ['BlockedMembers', 'ChangePassword', 'Rules', 'DeleteAccount'],
};

const Membership = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useMe()}>
      {(me) => (
        <>
          <RowCard>
            <PersonRow member={me} detail={t(`settings.status.${me.status}`)} />
            <RecordRow label={t('settings.memberId')} value={me.login_id} />
            <LinkRow
              label={t('titles.ContactDetails')}
              onPress={() => navigation.navigate('ContactDetails')}
            />
          </RowCard>
          {me.status === 'pending' && <AwaitingVerification />}
          <ReleaseSwitches me={me} />
          <YourCars me={me} />
        </>
      )}
    </Loaded>
  );
};

const SignOut = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDrafts = Object.values(useDrafts()).some(({ body, text }) => body || text);
  const [asking, setAsking] = useState(false);
  const signOut = () => {
    navigation.popToTop();
    signOutNow();
  };
  return (
    <>
      <Button
        kind="outline"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={hasDrafts ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Dialog
          title={t('settings.signOutTitle')}
          text={t('settings.signOutText')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export const Settings = ({ navigation: { navigate } }) => {
  const { t } = useTranslation();
  const status = useStatus();
  const { chosen } = useLanguage();
  const languages = Object.entries(LANGUAGES).map(([code, { name }]) => [code, name]);
  return (
    <Screen>
      {status === 'visitor' ? (
        <Button icon={LogIn} label={t('signIn.submit')} onPress={() => navigate('SignIn')} />
      ) : (
        <Membership />
      )}
      <Card>
        <RadioGroup
          label={t('settings.language')}
          options={[[null, t('settings.deviceLanguage')], ...languages]}
          value={chosen}
          onChange={chooseLanguage}
        />
      </Card>
      <RowCard>
        {LINKS[status].map((screen) => (
          <LinkRow key={screen} label={t(`titles.${screen}`)} onPress={() => navigate(screen)} />
        ))}
      </RowCard>
      {status !== 'visitor' && <SignOut />}
    </Screen>
  );
};
