// What a member can do about someone who is unwelcome.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkUpdate, optional } from '@owners/rules';
import { block, reportMessage } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button, IconButton } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Dialog, Sheet } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Ban, Flag, More } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useIsBlocked } from '../../hooks/useMessages';

const ReportDialog = ({ messages, onClose }) => {
  const { t } = useTranslation();
  // As they were when it opened: one that arrives meanwhile must not take the chosen one's place.
  const [offered] = useState(messages);
  const form = useForm({
    initial: { id: offered[0].id, reason: '' },
    checks: { reason: optional(checkUpdate) },
    perform: ({ id, reason }) => reportMessage(id, { reason }),
  });
  if (form.result) {
    return (
      <Sheet title={t('report.report')} cancelLabel={t('common.done')} onCancel={onClose}>
        <Notice tone="good" text={t('report.done', form.result)} />
      </Sheet>
    );
  }
  return (
    <Dialog
      title={t('report.title')}
      text={t('report.text')}
      confirmLabel={t('report.report')}
      action={form}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label={t('titles.OpenedMessage')}>
        {offered.map(({ id, body }) => (
          <Choice
            key={id}
            role="radio"
            label={body}
            checked={id === form.values.id}
            disabled={form.busy}
            onPress={() => form.set('id', id)}
          />
        ))}
      </View>
      <Field label={t('report.reason')} {...form.field('reason')} />
    </Dialog>
  );
};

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

/** For the header. `member` is `{id, name}`, and `reportable` the messages from them to offer. */
export const MemberMenu = ({ member, reportable = [] }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState(null);
  const blocked = useIsBlocked(member.id);
  const close = () => setStep(null);
  if (blocked && reportable.length === 0) return null;
  return (
    <>
      <IconButton icon={More} label={t('common.more')} onPress={() => setStep('menu')} />
      {step === 'menu' && (
        <Sheet title={member.name} onCancel={close}>
          {reportable.length > 0 && (
            <Button
              kind="outline"
              icon={Flag}
              label={t('report.report')}
              onPress={() => setStep('report')}
            />
          )}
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
      {step === 'report' && <ReportDialog messages={reportable} onClose={close} />}
      {step === 'block' && <BlockDialog member={member} onClose={close} />}
    </>
  );
};

export const BlockedNotice = ({ member }) => {
  const { t } = useTranslation();
  return useIsBlocked(member.id) ? <Notice tone="good" text={t('block.done', member)} /> : null;
};
