import { useTranslation } from 'react-i18next';
import { HIGHEST_NUMBER } from '@owners/rules';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/AppText';
import { VinSearchForm } from '../../components/VinSearchForm';

export const VinSearch = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <VinSearchForm autoFocus />
      <Hint>{t('search.help', { highest: HIGHEST_NUMBER })}</Hint>
    </Screen>
  );
};
