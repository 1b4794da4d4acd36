import { useTranslation } from 'react-i18next';
import { saveContactDetails } from '../../api/calls';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/Choice';
import { showSavedMe } from '../../hooks/useMe';
import { saveChange, useChanges } from '../../stores/changes';

const SUBJECT = 'reminders';

export const Reminders = ({ me }) => {
  const { t } = useTranslation();
  const label = t('settings.reminders');
  const saving = useChanges(({ waiting }) => waiting.find(({ subject }) => subject === SUBJECT));
  const change = (reminders) => {
    const save = () => saveContactDetails({ reminders }).then(showSavedMe);
    // One at a time, so that two taps cannot arrive in the wrong order.
    if (!saving) saveChange({ subject: SUBJECT, label, value: reminders, save });
  };
  return (
    <RowCard>
      <SwitchRow
        label={label}
        detail={t('settings.remindersHint')}
        unsaved={saving && t('release.saving')}
        value={saving?.value ?? me.reminders}
        onChange={change}
      />
    </RowCard>
  );
};
