import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readFullVin, readNumber } from '@owners/rules';
import { useAction } from '../hooks/useAction';
import { lookUpVehicle } from '../hooks/usePublicData';
import { Button } from './Button';
import { Card } from './Card';
import { NumberField } from './Field';
import { Failure } from './Notice';

export const VinSearchForm = ({ autoFocus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [invalid, setInvalid] = useState(false);
  const lookup = useAction(
    (text) => lookUpVehicle(readNumber(text)),
    (_, text) => {
      const vin = readFullVin(text);
      Keyboard.dismiss();
      navigation.navigate('VehicleDetail', { number: readNumber(text), ...(vin && { vin }) });
    },
  );
  const error = lookup.input === typed ? lookup.error : null;
  const noRecord = error?.code === 'no_record';

  const search = () => (readNumber(typed) ? lookup.run(typed) : setInvalid(true));
  const edit = (text) => {
    setTyped(text);
    setInvalid(false);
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
        problem={(invalid && 'invalid_number') || (noRecord && 'no_record')}
        beside={<Button label={t('search.search')} busy={lookup.busy} onPress={search} />}
      />
      <Failure error={noRecord ? null : error} onRetry={search} />
    </Card>
  );
};
