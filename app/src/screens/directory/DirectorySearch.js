import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { placeAt } from '@owners/rules';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { Grow } from '../../components/Card';
import { Field, verbatim } from '../../components/Field';
import { PersonRow } from '../../components/Person';
import { Wrap } from '../../components/Pill';
import { RowList } from '../../components/RowList';
import { Pinned, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { AppText, Hint } from '../../components/AppText';
import { Filters, Search, SearchX, Send, Users } from '../../constants/icons';
import { palette, space, TOUCH_TARGET } from '../../constants/theme';
import { useDirectorySearch } from '../../hooks/useDirectorySearch';
import { FilterForm, FilterSummary, useFilters } from './DirectoryFilters';

const NOT_ASKED = { data: { items: [] } };

const NoOwner = ({ vin, onMessage }) => {
  const { t } = useTranslation();
  return (
    <Empty
      icon={SearchX}
      title={t('directory.noOwner', { number: vin })}
      text={t('directory.canStillWrite')}
    >
      <Button icon={Send} label={t('vehicle.message')} onPress={onMessage} />
    </Empty>
  );
};

const NobodyFound = ({ filters, text, answer, onSuggestion }) => {
  const { t } = useTranslation();
  const { suggestions, town_total } = answer;
  const searchTown = () => {
    filters.setLivesIn(text);
    onSuggestion('');
  };
  const narrowed = filters.summary.length > 0;
  return (
    <Empty
      icon={SearchX}
      title={t(narrowed ? 'directory.nobodyFits' : 'directory.nobody')}
      text={t(narrowed ? 'directory.onlyReleased' : 'directory.checkSpelling')}
    >
      {town_total > 0 && (
        <Button
          label={t('directory.inTown', { count: town_total, town: text })}
          onPress={searchTown}
        />
      )}
      {suggestions.length > 0 && (
        <Announced as={AppText} weight="bold" centred>
          {t('directory.didYouMean')}
        </Announced>
      )}
      {suggestions.map((name) => (
        <Button key={name} kind="outline" label={name} onPress={() => onSuggestion(name)} />
      ))}
    </Empty>
  );
};

const OtherSpellings = ({ names, onChoose }) => {
  const { t } = useTranslation();
  return (
    <Wrap>
      <Hint>{t('directory.alsoSpelled')}</Hint>
      {names.map((name) => (
        <Button
          key={name}
          kind="link"
          label={name}
          onPress={() => onChoose(name)}
          style={styles.link}
        />
      ))}
    </Wrap>
  );
};

export const DirectorySearch = ({ navigation }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [formOpen, setFormOpen] = useState(false);
  const filters = useFilters();
  const { path, livesIn, preference, summary } = filters;
  const { text, isNumber, problem, query, list, answer } = useDirectorySearch(typed, {
    place: placeAt(path),
    livesIn,
    preference,
  });
  const vin = query?.vin;

  const rows = useRef();
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, formOpen]);

  const hint = () => {
    if (vin) return String(vin) !== text && t('search.looksUp', { number: vin });
    return query && text && !query.last_name && t('directory.typeMore');
  };
  const empty = () => {
    if (!query) {
      return (
        <Empty icon={Users} title={t('directory.startTitle')} text={t('directory.startText')} />
      );
    }
    if (vin)
      return <NoOwner vin={vin} onMessage={() => navigation.navigate('Compose', { to: vin })} />;
    return <NobodyFound filters={filters} text={text} answer={answer} onSuggestion={setTyped} />;
  };

  return (
    <Screen scrolls={false}>
      <Pinned>
        <Field
          {...verbatim}
          hideLabel
          icon={Search}
          label={t('directory.label')}
          placeholder={t('directory.label')}
          value={typed}
          onChangeText={setTyped}
          autoComplete="off"
          // Whoever came for a place's owners wants the list, not a keyboard over it.
          autoFocus={path.length === 0}
          enterKeyHint="search"
          hint={hint()}
          problem={problem}
        />
        <View style={styles.status}>
          {list.isPlaceholderData && (
            <ActivityIndicator color={palette.red} accessibilityLabel={t('common.loading')} />
          )}
          <Grow>
            <Announced>{answer ? t('directory.members', { count: answer.total }) : ''}</Announced>
          </Grow>
          {!isNumber && (
            <Button
              kind="link"
              icon={Filters}
              label={
                summary.length > 0
                  ? t('directory.filtersSet', { number: summary.length })
                  : t('directory.filters')
              }
              aria-expanded={formOpen}
              onPress={() => setFormOpen(!formOpen)}
            />
          )}
        </View>
      </Pinned>
      <RowList
        ref={rows}
        testID="results"
        query={query ? list : NOT_ASKED}
        header={[
          !isNumber && formOpen && <FilterForm key="form" filters={filters} />,
          !isNumber && !formOpen && summary.length > 0 && (
            <FilterSummary key="summary" filters={filters} />
          ),
          answer?.total > 0 && answer.suggestions.length > 0 && (
            <OtherSpellings key="spellings" names={answer.suggestions} onChoose={setTyped} />
          ),
        ]}
        renderRow={(member) => (
          <PersonRow
            member={member}
            detail={member.city}
            vins={member.vins}
            onPress={() => navigation.navigate('MemberProfile', { id: member.id })}
          />
        )}
        empty={empty()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.tiny,
  },
  link: { maxWidth: '100%' },
});
