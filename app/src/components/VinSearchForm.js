import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readFullVin, readNumber } from '@owners/rules';
import { fieldInPage } from '../config/servedPage';
import { useLookup } from '../hooks/useLookup';
import { Button } from './Button';
import { Card } from './Card';
import { NumberField } from './Field';
import { Failure, LastUpdated } from './Notice';

export const VinSearchForm = ({ autoFocus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [inPage] = useState(() => navigation.isFocused() && fieldInPage());
  const [typed, setTyped] = useState(inPage?.typed ?? '');
  const [problem, setProblem] = useState(inPage?.problem);
  const lookup = useLookup();
  const number = readNumber(typed);

  const open = () => {
    const vin = readFullVin(typed);
    Keyboard.dismiss();
    navigation.navigate('VehicleDetail', { number, ...(vin && { vin }) });
  };
  const search = () => {
    setProblem(!number && 'invalid_number');
    if (number) lookup.search(number, open);
  };
  const edit = (text) => {
    setTyped(text);
    setProblem(null);
    lookup.forget();
  };

  return (
    <Card>
      <NumberField
        label={t('search.label')}
        placeholder={t('search.example')}
        usesKey="search.looksUp"
        value={typed}
        onChangeText={edit}
        onSubmitEditing={search}
        enterKeyHint="search"
        autoFocus={autoFocus || inPage?.focused}
        problem={problem || (lookup.noRecord && 'no_record')}
        beside={<Button label={t('search.search')} busy={lookup.busy} onPress={search} />}
      />
      <LastUpdated query={lookup} />
      <Failure error={lookup.error} onRetry={search} />
    </Card>
  );
};
