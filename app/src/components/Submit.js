import { useTranslation } from 'react-i18next';
import { useOnline } from '../stores/connection';
import { Button } from './Button';
import { Failure, Notice } from './Notice';

/** The foot of a `useForm` form: why it was not saved, if it wasn't, and its button. */
export const Submit = ({ form, label }) => {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      {form.busy && !online && <Notice tone="waiting" text={t('form.findingOut')} />}
      <Failure error={form.error} onRetry={form.submit} />
      {form.hasProblems && <Notice tone="bad" text={t('errors.invalid_input')} />}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
};
