import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { giveUpCar } from '../../api/calls';
import { Button } from '../../components/Button';
import { ActionRow, LinkRow, Row, RowCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Heading, Hint } from '../../components/AppText';
import { useAction } from '../../hooks/useAction';
import { showSavedMe } from '../../hooks/useMe';

const SoldDialog = ({ number, onClose }) => {
  const { t } = useTranslation();
  const selling = useAction(giveUpCar, (me) => {
    showSavedMe(me);
    onClose();
  });
  return (
    <Dialog
      title={t('cars.soldTitle', { number })}
      text={t('cars.soldText')}
      confirmLabel={t('cars.sold')}
      action={selling}
      onConfirm={() => selling.run(number)}
      onCancel={onClose}
    />
  );
};

export const YourCars = ({ me }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sold, setSold] = useState(null);
  return (
    <>
      <Heading>{t('cars.title')}</Heading>
      <RowCard>
        {me.vins.map((number) => (
          <ActionRow key={number} label={t('common.number', { number })}>
            <Button
              kind="link"
              label={t('cars.sold')}
              aria-label={`${t('cars.sold')}: ${number}`}
              onPress={() => setSold(number)}
            />
          </ActionRow>
        ))}
        {me.vins.length === 0 && (
          <Row>
            <Hint>{t('cars.none')}</Hint>
          </Row>
        )}
        {me.status === 'verified' && (
          <LinkRow label={t('titles.AddCar')} onPress={() => navigation.navigate('AddCar')} />
        )}
      </RowCard>
      {sold && <SoldDialog number={sold} onClose={() => setSold(null)} />}
    </>
  );
};
