import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkName, optional, PLACE_LEVELS, placeAt, PREFERENCES, tidy } from '@owners/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Select } from '../../components/Choice';
import { Field, verbatim } from '../../components/Field';
import { Pill, Wrap } from '../../components/Pill';
import { useLocations } from '../../hooks/usePublicData';
import { pathOf, shownName } from '../register/placePath';

/** The place is in the screen's address, where Locations puts it. What is typed stays out of it. */
export const useFilters = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const path = pathOf(useRoute().params);
  const [livesIn, setLivesIn] = useState('');
  const [preference, setPreference] = useState('');
  const setPath = (next) =>
    navigation.setParams(Object.fromEntries(PLACE_LEVELS.map((level, at) => [level, next[at]])));
  const clear = () => {
    setPath([]);
    setLivesIn('');
    setPreference('');
  };
  const place = path.map((name, depth) => shownName(t, name, depth)).reverse();
  /** In words, one for each filter that is set. */
  const summary = [
    tidy(livesIn) && t('directory.livesInCity', { city: tidy(livesIn) }),
    preference && t(`preferences.${preference}`),
    path.length > 0 && t('directory.carIn', { place: place.join(', ') }),
  ].filter(Boolean);
  return { path, setPath, livesIn, setLivesIn, preference, setPreference, summary, clear };
};

const PlaceSelect = ({ above, value, onChange }) => {
  const { t } = useTranslation();
  const level = PLACE_LEVELS[above.length];
  const known = useLocations(placeAt(above)).data?.items.map((row) => row[level]) ?? [];
  // The chosen one is offered even while the list is on its way.
  const options = [...new Set([...known, value].filter(Boolean))]
    .map((name) => [name, shownName(t, name, above.length)])
    .sort(([, a], [, b]) => a.localeCompare(b));
  return (
    <Select
      label={t(`directory.${level}`)}
      options={[['', t('directory.anywhere')], ...options]}
      value={value}
      onChange={(name) => onChange(name ? [...above, name] : above)}
    />
  );
};

const ClearFilters = ({ filters }) => {
  const { t } = useTranslation();
  return <Button kind="link" label={t('directory.clear')} onPress={filters.clear} />;
};

export const FilterForm = ({ filters }) => {
  const { t } = useTranslation();
  const { path, livesIn, preference, summary } = filters;
  return (
    <Card>
      <Field
        {...verbatim}
        label={t('directory.livesIn')}
        placeholder={t('fields.city')}
        value={livesIn}
        onChangeText={filters.setLivesIn}
        autoComplete="off"
        problem={optional(checkName)(livesIn)}
      />
      <Select
        label={t('directory.preference')}
        options={[
          ['', t('directory.anyPreference')],
          ...PREFERENCES.map((one) => [one, t(`preferences.${one}`)]),
        ]}
        value={preference}
        onChange={filters.setPreference}
      />
      {PLACE_LEVELS.slice(0, path.length + 1).map((level, depth) => (
        <PlaceSelect
          key={level}
          above={path.slice(0, depth)}
          value={path[depth] ?? ''}
          onChange={filters.setPath}
        />
      ))}
      {summary.length > 0 && <ClearFilters filters={filters} />}
    </Card>
  );
};

/** Stands in for the closed form, so that no filter narrows the results unseen. */
export const FilterSummary = ({ filters }) => (
  <Wrap>
    {filters.summary.map((label) => (
      <Pill key={label} tone="info" label={label} />
    ))}
    <ClearFilters filters={filters} />
  </Wrap>
);
