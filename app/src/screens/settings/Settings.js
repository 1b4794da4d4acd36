import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AwaitingVerification } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card, LinkRow, RecordRow, RowCard } from '../../components/Card';
import { RadioGroup } from '../../components/Choice';
import { PersonRow } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { LogIn } from '../../constants/icons';
import { useMe } from '../../hooks/useMe';
import { LANGUAGES } from '../../locales';
import { chooseLanguage, useLanguage } from '../../stores/language';
import { useStatus } from '../../stores/session';
import { CopyId } from '../account/CopyId';
import { ReleaseSwitches } from './ReleaseSwitches';
import { Reminders } from './Reminders';
import { SignOut } from './SignOut';
import { YourCars } from './YourCars';

const LINKS = {
  visitor: ['Rules'],
  pending: ['ChangePassword', 'Rules', 'DeleteAccount'],
  verified: ['BlockedMembers', 'ChangePassword', 'Rules', 'DeleteAccount'],
};

const Membership = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMe();
  return (
    <>
      <Loaded query={query}>
        {(me) => (
          <>
            <RowCard>
              <PersonRow member={me} detail={t(`settings.status.${me.status}`)} />
              <RecordRow label={t('settings.memberId')} value={me.login_id} />
              {!me.email && <CopyId loginId={me.login_id} />}
              <LinkRow
                label={t('titles.ContactDetails')}
                onPress={() => navigation.navigate('ContactDetails')}
              />
            </RowCard>
            {me.status === 'pending' && <AwaitingVerification />}
          </>
        )}
      </Loaded>
      {Boolean(query.data || query.error) && <ReleaseSwitches me={query.data} />}
      {query.data && <YourCars me={query.data} />}
      {query.data?.status === 'verified' && <Reminders me={query.data} />}
    </>
  );
};

export const Settings = ({ navigation: { navigate, popToTop } }) => {
  const { t } = useTranslation();
  const status = useStatus();
  const { chosen } = useLanguage();
  const languages = Object.entries(LANGUAGES).map(([code, { name }]) => [code, name]);
  return (
    <Screen hasSwitches>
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
      {status !== 'visitor' && <SignOut onLeave={popToTop} />}
    </Screen>
  );
};
