import { checkMessage, readNumber } from '@owners/rules';
import { searchDirectory, sendMessage } from '../api/calls';
import { refresh } from '../api/queryClient';
import { useOnline } from '../stores/connection';
import { discardDraft } from '../stores/drafts';
import { useAction } from './useAction';
import { useDebounced } from './useDebounced';
import { useMe } from './useMe';
import { useMessageDraft } from './useMessageDraft';
import { useMessageBox } from './useMessages';
import { useServerData } from './useServerData';

/** What Compose knows: the draft, who would get it, whether it can go, and how it went. */
export const useCompose = (params) => {
  const { draft, ...editing } = useMessageDraft(readNumber(params.to), readNumber(params.from));
  const number = readNumber(draft.to);
  const me = useMe().data;
  const ownVins = me?.vins ?? [];
  const allowance = useMessageBox('inbox');
  const online = useOnline();

  const settled = useDebounced(number);
  const lookup = useServerData(
    ['directory', 'target', settled],
    () => searchDirectory({ vin: settled }),
    {
      enabled: settled !== null,
    },
  );

  const sending = useAction(
    ({ to, body, from, key }) => {
      // A draft can outlast the car it was to be sent from.
      const sender_vin = me && !ownVins.includes(from) ? null : from;
      return sendMessage({ target_vin: readNumber(to), body, sender_vin }, key).finally(
        () =>
          // Not awaited: the confirmation does not wait for the lists.
          void refresh('messages'),
      );
    },
    (_, sent) => discardDraft(sent.slot),
  );

  const ownVin = ownVins.includes(number);
  // A send whose answer was lost may itself be the twentieth, and its retry is never refused.
  const retrying = sending.input?.key === draft.key && sending.error?.code === 'no_connection';
  const atLimit = allowance.data?.sends_left === 0 && !retrying;
  return {
    draft,
    ...editing,
    ownVins,
    ownVin,
    atLimit,
    allowance,
    sending,
    target: settled === number ? lookup.data : undefined,
    canSend: online && number !== null && !ownVin && !atLimit && !checkMessage(draft.body),
    send: () => sending.run(draft),
  };
};
