// What a recipient can do about an unwanted message.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkUpdate, optional } from '@owners/rules';
import { block, reportMessage } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Ban, Flag } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useBlocks } from '../../hooks/useMessages';

export const ReportMessage = ({ message }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const form = useForm({
    initial: { reason: '' },
    checks: { reason: optional(checkUpdate) },
    perform: (report) => reportMessage(message.id, report),
  });
  if (form.result) return <Notice tone="good" text={t('report.done', form.result)} />;
  return (
    <>
      <Button
        kind="outline"
        icon={Flag}
        label={t('report.report')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('report.title')}
          text={t('report.text')}
          confirmLabel={t('report.report')}
          action={form}
          onConfirm={form.submit}
          onCancel={() => setAsking(false)}
        >
          <Field label={t('report.reason')} {...form.field('reason')} />
        </Dialog>
      )}
    </>
  );
};

export const BlockSender = ({ sender }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const blocking = useAction(block, () => refresh('blocks', 'messages'));
  const blocked = useBlocks().data?.items.some(({ id }) => id === sender.id);
  if (blocked) return <Notice tone="good" text={t('block.done', sender)} />;
  return (
    <>
      <Button kind="outline" icon={Ban} label={t('block.block')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('block.title', sender)}
          text={t('block.text')}
          confirmLabel={t('block.block')}
          action={blocking}
          onConfirm={() => blocking.run(sender.id)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
