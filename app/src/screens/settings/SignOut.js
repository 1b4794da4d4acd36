import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { fieldNames } from '../../components/ProfileCard';
import { LogOut } from '../../constants/icons';
import { signOutNow } from '../../hooks/useAccount';
import { useDrafts } from '../../stores/drafts';
import { rememberLoginId } from '../../stores/session';
import { useWaitingFields } from '../../stores/withdrawals';

/**
 * Asks first if anything is not sent yet. `onLeave` is called just before the member is signed out.
 */
export const SignOut = ({ label, onLeave, nextLoginId }) => {
  const { t } = useTranslation();
  const hasDrafts = Object.values(useDrafts()).some(({ body, text }) => body || text);
  const waiting = useWaitingFields();
  const [asking, setAsking] = useState(false);
  const warnings = [
    waiting.length > 0 && t('settings.signOutWaiting', { names: fieldNames(t, waiting) }),
    hasDrafts && t('settings.signOutText'),
  ].filter(Boolean);
  const signOut = () => {
    onLeave();
    signOutNow();
    if (nextLoginId) rememberLoginId(nextLoginId);
  };
  return (
    <>
      <Button
        kind="outline"
        icon={LogOut}
        label={label ?? t('settings.signOut')}
        onPress={warnings.length > 0 ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Dialog
          title={t(hasDrafts ? 'settings.signOutTitle' : 'settings.signOutNow')}
          text={warnings.join('\n\n')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
