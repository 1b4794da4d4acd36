import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLACE_LEVELS, readNumber, VEHICLE } from '@owners/rules';
import { Button, IconButton } from '../../components/Button';
import { Card, RecordRow, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { AppText } from '../../components/AppText';
import { Search, SearchX } from '../../constants/icons';
import { palette } from '../../constants/theme';
import { useVehicle } from '../../hooks/usePublicData';
import { formatCalendarDate } from '../../locales/formats';
import { OwnerSection } from './OwnerSection';

const FORMATS = {
  date: formatCalendarDate,
  text: (text) => text,
  choice: (choice, t) => t(`vehicle.${choice}`),
  list: (entries) => entries.join(', '),
};

/** The record's rows as `[label's key, text]`. The number and VIN are on the plate above them. */
const factsOf = (t, vehicle) =>
  Object.entries(VEHICLE).flatMap(([field, { kind }]) => {
    if (field === PLACE_LEVELS[0]) {
      const parts = PLACE_LEVELS.map((level) => vehicle[level]).filter(Boolean);
      return [['place', parts.reverse().join(', ')]];
    }
    const value = vehicle[field];
    return kind in FORMATS ? [[field, value && FORMATS[kind](value, t)]] : [];
  });

const Record = ({ vehicle, typedVin }) => {
  const { t } = useTranslation();
  const { vin_number, full_vin } = vehicle;
  return (
    <>
      <Card style={styles.plate}>
        <AppText size="caption" weight="medium" color={palette.white} style={styles.stamped}>
          {t('vehicle.number')}
        </AppText>
        <AppText
          role="heading"
          aria-level={2}
          weight="bold"
          color={palette.white}
          style={styles.number}
        >
          {vin_number}
        </AppText>
        {full_vin && (
          <AppText size="small" color={palette.white} selectable style={styles.stamped}>
            {full_vin}
          </AppText>
        )}
      </Card>
      {Boolean(typedVin && full_vin) && typedVin !== full_vin && (
        <Notice text={t('vehicle.vinDiffers', { vin: typedVin })} />
      )}
      <RowCard>
        {factsOf(t, vehicle).map(([fact, value]) => (
          <RecordRow
            key={fact}
            label={t(`vehicle.${fact}`)}
            value={value || t('vehicle.notRecorded')}
            color={value ? palette.text : palette.quiet}
          />
        ))}
      </RowCard>
    </>
  );
};

const NothingHere = ({ problem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Empty icon={SearchX} title={t(`problems.${problem}`)} text={t('vehicle.tryAnother')}>
      <Button
        kind="outline"
        label={t('titles.VinSearch')}
        onPress={() => navigation.navigate('VinSearch')}
      />
    </Empty>
  );
};

const Vehicle = ({ number, typedVin }) => {
  const query = useVehicle(number);
  const noRecord = query.error?.code === 'no_record';
  return (
    <>
      {noRecord ? (
        <NothingHere problem="no_record" />
      ) : (
        <Loaded query={query}>
          {(vehicle) => <Record vehicle={vehicle} typedVin={typedVin} />}
        </Loaded>
      )}
      {(noRecord || query.data) && <OwnerSection number={number} owner={query.data?.owner} />}
    </>
  );
};

export const VehicleDetail = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const number = readNumber(params.number);
  const search = () => navigation.navigate('VinSearch');
  return (
    <Screen actions={<IconButton icon={Search} label={t('titles.VinSearch')} onPress={search} />}>
      {number ? (
        <Vehicle number={number} typedVin={params.vin} />
      ) : (
        <NothingHere problem="invalid_number" />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  plate: { gap: 0, backgroundColor: palette.charcoal },
  stamped: { letterSpacing: 1, textTransform: 'uppercase' },
  number: { fontSize: 48, lineHeight: 56 },
});
