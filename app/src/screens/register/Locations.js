import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fullName, PLACE_LEVELS, placeAt } from '@owners/rules';
import { Button } from '../../components/Button';
import { Grow, Row } from '../../components/Card';
import { RefreshFailure } from '../../components/Notice';
import { Wrap } from '../../components/Pill';
import { RowList } from '../../components/RowList';
import { Pinned, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Hint, AppText } from '../../components/AppText';
import { ChevronRight, MapPin, Users } from '../../constants/icons';
import { corners, palette, space } from '../../constants/theme';
import { useOwnersAt } from '../../hooks/useOwners';
import { useLocations } from '../../hooks/usePublicData';
import { useStatus } from '../../stores/session';
import { pathOf, shownName, sortedCountries } from './placePath';

const Breadcrumb = ({ path, navigation }) => {
  const { t } = useTranslation();
  const names = [t('locations.world'), ...path.map((name, depth) => shownName(t, name, depth))];
  const goUp = (depth) => {
    const steps = path.length - depth;
    const earlier = navigation.getState().routes.at(-1 - steps);
    // After a link straight to a city, the levels above were never opened.
    if (earlier?.name === 'Locations' && pathOf(earlier.params).length === depth)
      navigation.pop(steps);
    else navigation.replace('Locations', placeAt(path.slice(0, depth)));
  };
  return (
    <Wrap role="navigation" aria-label={t('locations.breadcrumb')} style={styles.crumbs}>
      {names
        .slice(0, -1)
        .flatMap((name, depth) => [
          <Button
            key={depth}
            kind="link"
            label={name}
            onPress={() => goUp(depth)}
            style={styles.link}
          />,
          <ChevronRight key={`after ${depth}`} color={palette.charcoal} size={16} />,
        ])}
      <AppText weight="bold" style={styles.here}>
        {names.at(-1)}
      </AppText>
    </Wrap>
  );
};

const PlaceRow = ({ name, count, most, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row onPress={onPress} aria-label={`${name}, ${t('locations.cars', { count })}`}>
      <Grow style={styles.place}>
        <View style={styles.line}>
          <AppText weight="medium" style={styles.name}>
            {name}
          </AppText>
          <AppText weight="bold">{t('common.count', { count })}</AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
        </View>
      </Grow>
    </Row>
  );
};

const CarRow = ({ number, owner, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row onPress={onPress}>
      <AppText>{t('common.number', { number })}</AppText>
      <Grow>
        {owner && (
          <AppText weight="medium" style={styles.owner}>
            {fullName(owner)}
          </AppText>
        )}
      </Grow>
    </Row>
  );
};

export const Locations = ({ route, navigation }) => {
  const { t, i18n } = useTranslation();
  const path = pathOf(route.params);
  const level = PLACE_LEVELS[path.length];
  const places = useLocations(placeAt(path));
  const countries = path.length === 0 && places.data?.items;
  const query = countries
    ? { ...places, data: { items: sortedCountries(countries, i18n.language) } }
    : places;
  const { owners, error } = useOwnersAt(placeAt(path), !level);
  const isVerified = useStatus() === 'verified';
  const counts = query.data?.items.map((item) => item.count ?? 1) ?? [];
  const most = counts.reduce((a, b) => Math.max(a, b), 0);

  const renderPlace = ({ [level]: name, count }) => (
    <PlaceRow
      name={shownName(t, name, path.length)}
      count={count}
      most={most}
      onPress={() => navigation.push('Locations', placeAt([...path, name]))}
    />
  );
  const renderCar = (number) => (
    <CarRow
      number={number}
      owner={owners?.get(number)}
      onPress={() => navigation.navigate('VehicleDetail', { number })}
    />
  );

  return (
    <Screen scrolls={false}>
      <Pinned>
        <Breadcrumb path={path} navigation={navigation} />
      </Pinned>
      <RowList
        testID="places"
        query={query}
        header={
          isVerified &&
          path.length > 0 &&
          counts.length > 0 && (
            <>
              <Button
                kind="outline"
                icon={Users}
                label={t('locations.owners')}
                onPress={() => navigation.navigate('DirectorySearch', placeAt(path))}
              />
              {!query.error && <RefreshFailure query={{ error }} />}
            </>
          )
        }
        renderRow={level ? renderPlace : renderCar}
        empty={
          <Empty icon={MapPin} title={t('locations.emptyTitle')} text={t('locations.emptyText')} />
        }
        footer={
          <Hint centred>{t('locations.cars', { count: counts.reduce((a, b) => a + b, 0) })}</Hint>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  crumbs: { gap: 0, margin: -space.small },
  link: { maxWidth: '100%' },
  here: { maxWidth: '100%', paddingVertical: 11, paddingHorizontal: space.small },
  place: { gap: space.small },
  line: { flexDirection: 'row', gap: space.medium },
  name: { flex: 1 },
  owner: { textAlign: 'right' },
  track: { height: 6, borderRadius: corners.round, backgroundColor: palette.faint },
  bar: { height: 6, minWidth: 6, borderRadius: corners.round, backgroundColor: palette.red },
});
