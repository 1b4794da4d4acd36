import { useTranslation } from 'react-i18next';
import { RELEASABLE_FIELDS, releasedView } from '@owners/rules';
import { saveReleased } from '../../api/calls';
import { RowCard } from '../../components/Card';
import { SwitchRow, toggled } from '../../components/Choice';
import { Failure } from '../../components/Notice';
import { contactText, ProfileCard } from '../../components/ProfileCard';
import { Heading, Hint } from '../../components/Type';
import { useAction } from '../../hooks/useAction';
import { showSavedMe } from '../../hooks/useMe';

/** A switch takes effect at once, and goes back if the server did not take it. */
export const ReleaseSwitches = ({ me }) => {
  const { t } = useTranslation();
  const saving = useAction(saveReleased, showSavedMe);
  const released = saving.busy ? saving.input : me.released;
  return (
    <>
      <Heading>{t('release.title')}</Heading>
      <Hint>{t('release.text')}</Hint>
      <RowCard>
        {RELEASABLE_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            label={t(`release.${field}`)}
            detail={contactText(t, me, field) || t('release.empty')}
            value={released.includes(field)}
            onChange={() => saving.run(toggled(released, field))}
          />
        ))}
      </RowCard>
      <Failure error={saving.error} onRetry={saving.retry} />
      <Heading>{t('release.preview')}</Heading>
      <ProfileCard isPreview profile={releasedView(me)} />
    </>
  );
};
