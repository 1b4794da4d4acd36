import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AwaitingVerification } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/Person';
import { AppText } from '../../components/AppText';
import { FilePen, Send } from '../../constants/icons';
import { useOwnerOf } from '../../hooks/useOwners';
import { useOwn, useStatus } from '../../stores/session';

/**
 * For verified members, above the record. `answer` is the server's for this car, once it has come.
 * The button is first, so that the owner's arrival does not move it under the finger.
 */
export const Owner = ({ number, answer }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOwn = useOwn()?.vins.includes(number);
  // A number with no record can have an owner too, so only the directory can say there is none.
  const listed = useOwnerOf(number, answer !== undefined && !answer?.owner);
  const owner = answer?.owner ?? listed;
  return (
    <>
      {!isOwn && (
        <Button
          icon={Send}
          label={t('vehicle.message')}
          onPress={() => navigate('Compose', { to: number })}
        />
      )}
      {owner && (
        <RowCard>
          <PersonRow
            member={owner}
            detail={[t(isOwn ? 'vehicle.yourCar' : 'vehicle.listedOwner'), owner.city]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigate('MemberProfile', { id: owner.id })}
          />
        </RowCard>
      )}
      {owner === null && (
        <Notice
          tone="plain"
          title={t('directory.noListedOwner')}
          text={t('directory.canStillWrite')}
        />
      )}
    </>
  );
};

/** What ends a car's screen. A non-member learns nothing of whether it has a listed owner. */
export const NextSteps = ({ number }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useStatus();
  const isOwn = useOwn()?.vins.includes(number);
  if (status === 'pending') return <AwaitingVerification />;
  if (status === 'visitor') {
    return (
      <Card>
        <AppText>{t('vehicle.membersCanMessage')}</AppText>
        <Button label={t('signIn.join')} onPress={() => navigate('JoinRequest', { number })} />
        <Button kind="outline" label={t('signIn.submit')} onPress={() => navigate('SignIn')} />
      </Card>
    );
  }
  return (
    <>
      <Button
        kind="outline"
        icon={FilePen}
        label={t('vehicle.correct')}
        onPress={() => navigate('SendUpdate', { number })}
      />
      {isOwn === false && (
        <Button
          kind="link"
          label={t('vehicle.mine')}
          onPress={() => navigate('AddCar', { number })}
        />
      )}
    </>
  );
};
