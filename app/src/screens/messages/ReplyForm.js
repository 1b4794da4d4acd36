import { useTranslation } from 'react-i18next';
import { checkMessage, LIMITS } from '@owners/rules';
import { Card } from '../../components/Card';
import { CountedField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useSending } from '../../hooks/useSending';
import { discardDraft, saveDraft, useDrafts } from '../../stores/drafts';
import { SendButton } from './SendButton';

/**
 * Writes to the other member of `message`. The draft is for that person, whichever message is open.
 */
export const ReplyForm = ({ message }) => {
  const { t } = useTranslation();
  const slot = `reply ${message.other_party.id}`;
  const draft = { body: '', ...useDrafts()[slot], slot };
  // The draft's own `reply_to`, so that a retry is the same request after a newer message came.
  const sending = useSending(draft, { reply_to: draft.reply_to, body: draft.body });
  const setBody = (body) =>
    body ? saveDraft(slot, { body, reply_to: message.id }) : discardDraft(slot);
  const { can_reply } = message;
  return (
    <>
      {!can_reply && <Notice tone="plain" text={t('errors.unreachable')} />}
      {Boolean(can_reply || draft.body) && (
        <Card>
          <CountedField
            label={t(message.received ? 'messages.reply' : 'messages.followUp')}
            most={LIMITS.message}
            check={checkMessage}
            value={draft.body}
            onChangeText={setBody}
            readOnly={sending.busy}
            short
          />
          <SendButton
            sending={sending}
            disabled={!sending.ready || !can_reply}
            error={can_reply ? sending.error : null}
          />
        </Card>
      )}
    </>
  );
};
