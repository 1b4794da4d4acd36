import { checkMessage } from '@owners/rules';
import { sendMessage } from '../api/calls';
import { queryClient, refresh } from '../api/queryClient';
import { randomKey } from '../api/randomKey';
import { useOnline } from '../stores/connection';
import { annotateDraft, discardSent } from '../stores/drafts';
import { useAction } from './useAction';
import { useMessageBox } from './useMessages';

/**
 * Sends a `draft` as `request`: whether it can go, how it went, and what the day's limit allows.
 */
export const useSending = (draft, request) => {
  const online = useOnline();
  const allowance = useMessageBox('inbox');
  const action = useAction(
    (sent) =>
      sendMessage(sent.request, sent.key)
        .catch(async (error) => {
          // The owner is fetched first, so that the refusal is never shown beside the old owner's
          // name.
          if (error.code === 'recipient_changed')
            await queryClient.resetQueries({ queryKey: ['recipient'] });
          // Its key is used up, and sending the text again must make a new message.
          if (error.code === 'withdrawn') annotateDraft(sent.slot, { key: randomKey() });
          throw error;
        })
        // Not awaited: the confirmation does not wait for the lists.
        .finally(() => void refresh('messages')),
    (_, sent) => discardSent(sent),
  );
  const error = action.input?.savedAt === draft.savedAt ? action.error : null;
  // A send whose answer was lost may itself be the twentieth, and its retry is never refused.
  const atLimit = allowance.data?.sends_left === 0 && error?.code !== 'no_connection';
  return {
    allowance,
    atLimit,
    error,
    busy: action.busy,
    result: action.result,
    ready: online && !atLimit && !checkMessage(draft.body),
    send: () => action.run({ ...draft, request }),
  };
};
