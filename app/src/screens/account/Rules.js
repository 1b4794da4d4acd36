import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Heading, Hint, AppText } from '../../components/AppText';
import { useClub } from '../../hooks/usePublicData';

export const Rules = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <Loaded query={useClub()}>
        {(club) => (
          <Card>
            <Heading>{t('rules.rules')}</Heading>
            {club.rules.split(/\s*\n\s*/).map((rule, at) => (
              <AppText key={at}>{rule}</AppText>
            ))}
            <Hint selectable>{t('common.clubContact', club)}</Hint>
          </Card>
        )}
      </Loaded>
      <Card>
        <Heading>{t('rules.privacy')}</Heading>
        {['public', 'members', 'administrator', 'joining', 'device', 'deletion'].map((topic) => (
          <AppText key={topic}>{t(`rules.${topic}`)}</AppText>
        ))}
      </Card>
    </Screen>
  );
};
