import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readFullVin, readNumber } from '@owners/rules';
import { useInView } from '../hooks/useAction';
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
  const inView = useInView();
  const lookup = useMutation({ mutationFn: (text) => lookUpVehicle(readNumber(text)) });
  const error = lookup.variables === typed ? lookup.error : null;
  const noRecord = error?.code === 'no_record';

  const open = (_, text) => {
    if (!inView()) return;
    const vin = readFullVin(text);
    Keyboard.dismiss();
    navigation.navigate('VehicleDetail', { number: readNumber(text), ...(vin && { vin }) });
  };
  // Given to `mutate`, `onSuccess` is called for the latest search alone.
  const search = () =>
    readNumber(typed) ? lookup.mutate(typed, { onSuccess: open }) : setInvalid(true);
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
        beside={<Button label={t('search.search')} busy={lookup.isPending} onPress={search} />}
      />
      <Failure error={noRecord ? null : error} onRetry={search} />
    </Card>
  );
};
