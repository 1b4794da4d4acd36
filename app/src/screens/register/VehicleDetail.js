import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readNumber, recordRows, vinRemark } from '@owners/rules';
import { IconButton } from '../../components/Button';
import { Card, RecordRow, RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { AppText } from '../../components/AppText';
import { VinSearchForm } from '../../components/VinSearchForm';
import { Search, SearchX } from '../../constants/icons';
import { palette, space } from '../../constants/theme';
import { useVehicle } from '../../hooks/usePublicData';
import { countryName } from '../../locales';
import { formatTimeOrDate } from '../../locales/formats';
import { useStatus } from '../../stores/session';
import { NextSteps, Owner } from './OwnerSection';
import { ShareButton } from './ShareButton';

/**
 * Shows the copy's age while the server is asked. It is placed so that nothing moves when it goes.
 */
const Checking = ({ since }) => {
  const { t } = useTranslation();
  if (!since) return null;
  return (
    <AppText size="caption" color={palette.line} style={styles.checking}>
      {`${t('common.lastUpdated', { time: formatTimeOrDate(since) })}\n${t('vehicle.checking')}`}
    </AppText>
  );
};

// The server draws this screen too, until the app arrives: see server/pages/.
const Plate = ({ vehicle, typedVin, checkingSince }) => {
  const { t } = useTranslation();
  const { vin_number, full_vin } = vehicle;
  const remark = vinRemark(vehicle, typedVin, t);
  return (
    <>
      <Card style={styles.plate}>
        <AppText size="caption" weight="medium" color={palette.white} style={styles.stamped}>
          {t('vehicle.number')}
        </AppText>
        <View style={styles.line}>
          <AppText
            role="heading"
            aria-level={2}
            weight="bold"
            color={palette.white}
            style={styles.number}
          >
            {vin_number}
          </AppText>
          <Checking since={checkingSince} />
        </View>
        {full_vin && (
          <AppText size="small" color={palette.white} selectable style={styles.stamped}>
            {full_vin}
          </AppText>
        )}
      </Card>
      {remark && <Notice text={remark} />}
    </>
  );
};

const Record = ({ vehicle }) => {
  const { t, i18n } = useTranslation();
  return (
    <RowCard>
      {recordRows(vehicle, { t, language: i18n.language, countryName }).map(
        ({ name, label, text }) => (
          <RecordRow
            key={name}
            label={label}
            value={text || t('vehicle.notRecorded')}
            color={text ? palette.text : palette.quiet}
          />
        ),
      )}
    </RowCard>
  );
};

const NothingHere = ({ problem }) => {
  const { t } = useTranslation();
  return <Empty icon={SearchX} title={t(`problems.${problem}`)} text={t('vehicle.tryAnother')} />;
};

const Vehicle = ({ number, typedVin }) => {
  const query = useVehicle(number);
  const { data, answer, checkingSince } = query;
  // The copy may lack a new car, so "no record" waits for the server while that can be asked.
  const shown =
    data === null && answer !== null && checkingSince ? { ...query, data: undefined } : query;
  const isVerified = useStatus() === 'verified';
  return (
    <>
      <Loaded query={shown}>
        {(vehicle) => (
          <>
            {vehicle ? (
              <Plate vehicle={vehicle} typedVin={typedVin} checkingSince={checkingSince} />
            ) : (
              <NothingHere problem="no_record" />
            )}
            {isVerified && <Owner number={number} answer={answer} />}
            {vehicle && <Record vehicle={vehicle} />}
          </>
        )}
      </Loaded>
      <VinSearchForm />
      {shown.data !== undefined && <NextSteps number={number} />}
    </>
  );
};

export const VehicleDetail = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const number = readNumber(params.number);
  const search = () => navigation.navigate('VinSearch');
  const actions = (
    <>
      {number && <ShareButton number={number} />}
      <IconButton icon={Search} label={t('titles.VinSearch')} onPress={search} />
    </>
  );
  // The key scrolls the screen back to the top when another car is looked up from it.
  return (
    <Screen key={number} actions={actions}>
      {number ? (
        <Vehicle number={number} typedVin={params.vin} />
      ) : (
        <>
          <NothingHere problem="invalid_number" />
          <VinSearchForm />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  plate: { gap: 0, backgroundColor: palette.charcoal },
  stamped: { letterSpacing: 1, textTransform: 'uppercase' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  checking: { flex: 1, marginVertical: -space.large, textAlign: 'right' },
  number: { fontSize: 48, lineHeight: 56 },
});
