import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { giveUpCar } from '../../api/calls';
import { Button } from '../../components/Button';
import { LinkRow, Row, RowCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Heading, Hint, AppText } from '../../components/AppText';
import { space } from '../../constants/theme';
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
          <Row key={number} style={styles.car}>
            <AppText weight="medium">{t('common.number', { number })}</AppText>
            <Button
              kind="link"
              label={t('cars.sold')}
              aria-label={`${t('cars.sold')}: ${number}`}
              onPress={() => setSold(number)}
              style={styles.sold}
            />
          </Row>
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

const styles = StyleSheet.create({
  car: { justifyContent: 'space-between', paddingVertical: space.tiny },
  sold: { flexShrink: 1 },
});
