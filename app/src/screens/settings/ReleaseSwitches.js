import { useTranslation } from 'react-i18next';
import { RELEASABLE_FIELDS, releasedView, switched } from '@owners/rules';
import { setReleased } from '../../api/calls';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/Choice';
import { contactText, ProfileCard } from '../../components/ProfileCard';
import { Heading, Hint } from '../../components/AppText';
import { showSavedMe } from '../../hooks/useMe';
import { saveInOrder, useChanges } from '../../stores/changes';

/** A switch takes effect at once, and goes back if the server did not take it. */
export const ReleaseSwitches = ({ me }) => {
  const { t } = useTranslation();
  const waiting = useChanges((changes) => changes.waiting);
  const taps = Object.fromEntries(waiting.map(({ subject, on }) => [subject, on]));
  const released = switched(RELEASABLE_FIELDS, me.released, taps);
  const setSwitch = (field, on) =>
    saveInOrder({
      subject: field,
      on,
      label: t(on ? 'release.switchOn' : 'release.switchOff', { name: t(`release.${field}`) }),
      save: () => setReleased(field, on).then(showSavedMe),
    });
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
            onChange={(on) => setSwitch(field, on)}
          />
        ))}
      </RowCard>
      <Heading>{t('release.preview')}</Heading>
      <ProfileCard isPreview profile={releasedView(me)} />
    </>
  );
};
