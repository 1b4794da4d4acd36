import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ADD_CAR, checkUpdate, optional } from '@owners/rules';
import { giveUpCar } from '../../api/calls';
import { Button } from '../../components/Button';
import { ActionRow, LinkRow, Row, RowCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Heading, Hint } from '../../components/AppText';
import { Field } from '../../components/Field';
import { Pill } from '../../components/Pill';
import { useForm } from '../../hooks/useForm';
import { showSavedMe } from '../../hooks/useMe';
import { useUpdates } from '../../hooks/useUpdates';

const SoldDialog = ({ number, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    initial: { went_to: '' },
    checks: { went_to: optional(checkUpdate) },
    perform: (sale) => giveUpCar(number, sale),
    onSuccess: (me) => {
      showSavedMe(me);
      onClose();
    },
  });
  return (
    <Dialog
      title={t('cars.soldTitle', { number })}
      text={t('cars.soldText')}
      confirmLabel={t('cars.sold')}
      action={form}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <Field label={t('cars.wentTo')} hint={t('cars.wentToHint')} {...form.field('went_to')} />
    </Dialog>
  );
};

export const YourCars = ({ me }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sold, setSold] = useState(null);
  const requests = useUpdates({ type: ADD_CAR, status: 'open' }).data?.items ?? [];
  const asked = new Set(
    requests.map(({ vin_number }) => vin_number).filter((one) => !me.vins.includes(one)),
  );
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
        {[...asked].map((number) => (
          <ActionRow key={number} label={t('common.number', { number })}>
            <Pill tone="waiting" label={t('update.open')} />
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
