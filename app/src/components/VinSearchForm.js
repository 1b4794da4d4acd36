import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readFullVin, readNumber } from '@owners/rules';
import { useLookup } from '../hooks/useLookup';
import { Button } from './Button';
import { Card } from './Card';
import { NumberField } from './Field';
import { Failure, LastUpdated } from './Notice';

export const VinSearchForm = ({ autoFocus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [invalid, setInvalid] = useState(false);
  const lookup = useLookup();
  const number = readNumber(typed);

  const open = () => {
    const vin = readFullVin(typed);
    Keyboard.dismiss();
    navigation.navigate('VehicleDetail', { number, ...(vin && { vin }) });
  };
  const search = () => (number ? lookup.search(number, open) : setInvalid(true));
  const edit = (text) => {
    setTyped(text);
    setInvalid(false);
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
        autoFocus={autoFocus}
        problem={(invalid && 'invalid_number') || (lookup.noRecord && 'no_record')}
        beside={<Button label={t('search.search')} busy={lookup.busy} onPress={search} />}
      />
      <LastUpdated query={lookup} />
      <Failure error={lookup.error} onRetry={search} />
    </Card>
  );
};
