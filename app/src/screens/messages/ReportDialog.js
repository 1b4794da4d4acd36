import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkUpdate, optional } from '@owners/rules';
import { fetchMessages, reportMessage } from '../../api/calls';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Dialog, Sheet } from '../../components/Dialog';
import { Field, Problem } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/States';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useServerList } from '../../hooks/useServerData';
import { formatDateTime } from '../../locales/formats';

const ReportForm = ({ received, onClose }) => {
  const { t } = useTranslation();
  const { items } = received.data;
  const form = useForm({
    // With several messages none is chosen at first, or the wrong one could be reported unread.
    initial: { id: items.length === 1 ? items[0].id : '', reason: '' },
    checks: { id: (id) => (id ? null : 'choose_message'), reason: optional(checkUpdate) },
    perform: ({ id, reason }) => reportMessage(id, { reason }),
  });
  if (form.result) {
    return (
      <Sheet title={t('report.report')} cancelLabel={t('common.done')} onCancel={onClose}>
        <Notice tone="good" text={t('report.done', form.result)} />
      </Sheet>
    );
  }
  const { problem } = form.field('id');
  return (
    <Dialog
      title={t('report.title')}
      text={t('report.text')}
      confirmLabel={t('report.report')}
      action={form}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label={t('titles.OpenedMessage')} style={styles.choices}>
        {items.map(({ id, body, created_at }) => (
          <Choice
            key={id}
            role="radio"
            label={body}
            detail={formatDateTime(created_at)}
            checked={id === form.values.id}
            disabled={form.busy}
            onPress={() => form.set('id', id)}
          />
        ))}
      </View>
      {received.hasNextPage && (
        <Button kind="link" label={t('messages.earlier')} onPress={received.fetchNextPage} />
      )}
      <Field label={t('report.reason')} {...form.field('reason')} />
      {problem && <Problem code={problem} />}
    </Dialog>
  );
};

/** Offers all that `member` has sent, whether or not they are blocked. */
export const ReportDialog = ({ member, onClose }) => {
  const { t } = useTranslation();
  // The key is not under "messages", so that a new arrival does not move the list under the finger.
  const received = useServerList(['reportable'], fetchMessages, { from: member.id }, { gcTime: 0 });
  if (received.data?.items.length) return <ReportForm received={received} onClose={onClose} />;
  return (
    <Sheet title={t('report.report')} onCancel={onClose}>
      <Loaded query={received}>{() => <AppText>{t('report.none', member)}</AppText>}</Loaded>
    </Sheet>
  );
};

const styles = StyleSheet.create({ choices: { gap: space.medium } });
