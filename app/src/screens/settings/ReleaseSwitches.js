import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RELEASABLE_FIELDS, releasedView } from '@owners/rules';
import { Heading, Hint } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/Choice';
import { Dialog } from '../../components/Dialog';
import { contactText, ProfileCard } from '../../components/ProfileCard';
import { useContactForm, valueNamesOf } from '../../hooks/useContactForm';
import { release, withdraw } from '../../hooks/useReleasing';
import { useChanges } from '../../stores/changes';
import { useOwn } from '../../stores/session';
import { useWaitingFields } from '../../stores/withdrawals';
import { ContactInput } from './ContactInput';

/** Saves the value that is about to be shown, starting from what was `typed` for it. */
const ValueDialog = ({ me, field, typed, onSaved, onCancel }) => {
  const { t } = useTranslation();
  const form = useContactForm(me, { typed, onSaved });
  return (
    <Dialog
      title={t(`release.${field}`)}
      text={t('release.valueFirst')}
      confirmLabel={t('release.saveAndShow')}
      action={form}
      onConfirm={form.submit}
      onCancel={onCancel}
    >
      <ContactInput form={form} field={field} />
    </Dialog>
  );
};

/**
 * A switch looks unsaved until the server confirms it. With no connection `me` may be missing, and a
 * member can still withdraw. `form` is a contact form on the same screen, which may hold edits.
 */
export const ReleaseSwitches = ({ me, form }) => {
  const { t } = useTranslation();
  const own = useOwn();
  const releasing = useChanges(({ waiting }) => waiting).map(({ subject }) => subject);
  const withdrawing = useWaitingFields();
  const [asking, setAsking] = useState(null);
  if (!own) return null;

  const editsOf = (field) =>
    Object.entries(form?.edits ?? {}).filter(([name]) => valueNamesOf(field).includes(name));
  const switchOn = (field) =>
    me && (!contactText(t, me, field) || editsOf(field).length > 0)
      ? setAsking(field)
      : release(field);
  const showSaved = (saved) => {
    form?.reset(valueNamesOf(asking));
    if (contactText(t, saved, asking)) release(asking);
    setAsking(null);
  };
  const stateOf = (field) => {
    if (releasing.includes(field)) return { value: true, unsaved: t('release.saving') };
    if (withdrawing.includes(field)) return { value: false, unsaved: t('release.notYetHidden') };
    return { value: own.released.includes(field) };
  };

  return (
    <>
      <Heading>{t('release.title')}</Heading>
      <Hint>{t('release.text')}</Hint>
      <RowCard>
        {RELEASABLE_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            label={t(`release.${field}`)}
            detail={me && (contactText(t, me, field) || t('release.empty'))}
            {...stateOf(field)}
            onChange={(on) => (on ? switchOn(field) : withdraw(field))}
          />
        ))}
      </RowCard>
      {me && <Heading>{t('release.preview')}</Heading>}
      {me && <ProfileCard isPreview profile={releasedView({ ...me, released: own.released })} />}
      {asking && me && (
        <ValueDialog
          me={me}
          field={asking}
          typed={Object.fromEntries(editsOf(asking))}
          onSaved={showSaved}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
};
