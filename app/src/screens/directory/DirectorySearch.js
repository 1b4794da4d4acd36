import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import { PersonRow } from '../../components/Person';
import { RowList } from '../../components/RowList';
import { Pinned, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { AppText } from '../../components/AppText';
import { Search, SearchX, Send, Users } from '../../constants/icons';
import { useDirectorySearch } from '../../hooks/useDirectorySearch';

const NobodyFound = ({ vin, suggestions, onSuggestion, onMessage }) => {
  const { t } = useTranslation();
  if (vin) {
    return (
      <Empty
        icon={SearchX}
        title={t('directory.noOwner', { number: vin })}
        text={t('directory.canStillWrite')}
      >
        <Button icon={Send} label={t('vehicle.message')} onPress={onMessage} />
      </Empty>
    );
  }
  return (
    <Empty icon={SearchX} title={t('directory.nobody')} text={t('directory.checkSpelling')}>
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

export const DirectorySearch = ({ navigation }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { text, problem, vin, list } = useDirectorySearch(typed);
  const found = problem ? undefined : list.data;

  const rows = useRef();
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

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
          autoFocus
          enterKeyHint="search"
          hint={vin && String(vin) !== text && t('search.looksUp', { number: vin })}
          problem={problem !== 'query_too_short' && problem}
        />
        <Announced style={styles.count}>
          {found ? t('directory.members', { count: found.total }) : ''}
        </Announced>
      </Pinned>
      {problem ? (
        <Pinned>
          <Empty icon={Users} title={t('directory.startTitle')} text={t('directory.startText')} />
        </Pinned>
      ) : (
        <RowList
          ref={rows}
          testID="results"
          query={list}
          renderRow={(member) => (
            <PersonRow
              member={member}
              detail={member.city}
              vins={member.vins}
              onPress={() => navigation.navigate('MemberProfile', { id: member.id })}
            />
          )}
          empty={
            <NobodyFound
              vin={found && 'has_record' in found ? vin : null}
              suggestions={found?.suggestions}
              onSuggestion={setTyped}
              onMessage={() => navigation.navigate('Compose', { to: vin })}
            />
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ count: { minHeight: 20 } });
