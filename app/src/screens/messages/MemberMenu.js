// What a member can do about someone who is unwelcome.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { block, unblock } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button, IconButton } from '../../components/Button';
import { Dialog, Sheet } from '../../components/Dialog';
import { Failure, Notice } from '../../components/Notice';
import { Ban, Flag, More } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useIsBlocked } from '../../hooks/useMessages';
import { ReportDialog } from './ReportDialog';

const BlockDialog = ({ member, onClose }) => {
  const { t } = useTranslation();
  const blocking = useAction(block, () => refresh('blocks', 'messages').then(onClose));
  return (
    <Dialog
      title={t('block.title', member)}
      text={t('block.text')}
      confirmLabel={t('block.block')}
      action={blocking}
      onConfirm={() => blocking.run(member.id)}
      onCancel={onClose}
    />
  );
};

/** For the header. `member` is `{id, name}`. */
export const MemberMenu = ({ member }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState(null);
  const blocked = useIsBlocked(member.id);
  const close = () => setStep(null);
  return (
    <>
      <IconButton icon={More} label={t('common.more')} onPress={() => setStep('menu')} />
      {step === 'menu' && (
        <Sheet title={member.name} onCancel={close}>
          <Button
            kind="outline"
            icon={Flag}
            label={t('report.report')}
            onPress={() => setStep('report')}
          />
          {!blocked && (
            <Button
              kind="outline"
              icon={Ban}
              label={t('block.block')}
              onPress={() => setStep('block')}
            />
          )}
        </Sheet>
      )}
      {step === 'report' && <ReportDialog member={member} onClose={close} />}
      {step === 'block' && <BlockDialog member={member} onClose={close} />}
    </>
  );
};

export const BlockedNotice = ({ member }) => {
  const { t } = useTranslation();
  const unblocking = useAction(unblock, () => refresh('blocks', 'messages'));
  const press = () => unblocking.run(member.id);
  if (!useIsBlocked(member.id)) return null;
  return (
    <>
      <Notice text={t('block.done', member)}>
        <Button kind="outline" label={t('block.unblock')} busy={unblocking.busy} onPress={press} />
      </Notice>
      <Failure error={unblocking.error} onRetry={press} />
    </>
  );
};
