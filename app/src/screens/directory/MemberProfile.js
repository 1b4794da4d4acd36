import { useTranslation } from 'react-i18next';
import { fullName } from '@owners/rules';
import { fetchProfile } from '../../api/calls';
import { Button } from '../../components/Button';
import { LinkRow, RowCard } from '../../components/Card';
import { ProfileCard } from '../../components/ProfileCard';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Send } from '../../constants/icons';
import { useServerData } from '../../hooks/useServerData';
import { useMemberId } from '../../stores/session';
import { BlockedNotice, MemberMenu } from '../messages/MemberMenu';

export const MemberProfile = ({ route: { params }, navigation: { navigate } }) => {
  const { t } = useTranslation();
  const query = useServerData(['profile', params.id], () => fetchProfile(params.id), { gcTime: 0 });
  const isOwn = useMemberId() === params.id;
  const other = !isOwn &&
    !query.error &&
    query.data && { id: params.id, name: fullName(query.data) };
  return (
    <Screen actions={other && <MemberMenu member={other} />}>
      <Loaded
        query={query}
        missing={{ title: t('profile.goneTitle'), text: t('profile.goneText') }}
      >
        {(profile) => (
          <>
            {other && <BlockedNotice member={other} />}
            <ProfileCard profile={profile} />
            {!isOwn &&
              profile.vins.map((number) => (
                <Button
                  key={number}
                  icon={Send}
                  label={t('profile.message', { number })}
                  onPress={() => navigate('Compose', { to: number })}
                />
              ))}
            <RowCard>
              {profile.vins.map((number) => (
                <LinkRow
                  key={number}
                  label={t('profile.seeCar', { number })}
                  onPress={() => navigate('VehicleDetail', { number })}
                />
              ))}
            </RowCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
};
