import { fullName, readNumber } from '@owners/rules';
import { useEffect } from 'react';
import { searchDirectory } from '../api/calls';
import { annotateDraft } from '../stores/drafts';
import { useDebounced } from './useDebounced';
import { useDraft } from './useDraft';
import { useMe } from './useMe';
import { useIsBlocked } from './useMessages';
import { useSending } from './useSending';
import { useServerData } from './useServerData';

const MESSAGE_DRAFT = { kind: 'message', numberField: 'to', textField: 'body' };

/** The directory's answer for `number`, once there is one. */
const useRecipient = (number) => {
  const settled = useDebounced(number);
  const { data } = useServerData(['recipient', settled], () => searchDirectory({ vin: settled }), {
    enabled: settled !== null,
    gcTime: 0,
  });
  return settled === number ? data : undefined;
};

/** What Compose knows: the draft, who would get it, and its sending. */
export const useCompose = (params) => {
  const { draft, edit, startAnother } = useDraft(
    MESSAGE_DRAFT,
    readNumber(params.to),
    params.draft,
  );
  const number = readNumber(draft.to);
  const me = useMe().data;
  const ownVins = me?.vins ?? [];
  const target = useRecipient(number);
  const owner = target?.items[0];
  const ownerId = owner?.id;
  const blocked = useIsBlocked(ownerId);

  // The text is meant for the first owner who is shown beside it, even if it was typed earlier.
  const ownerIsNew = Boolean(ownerId && draft.body) && !draft.writtenFor;
  useEffect(() => {
    if (ownerIsNew) annotateDraft(draft.slot, { writtenFor: ownerId });
  }, [ownerIsNew, draft.slot, ownerId]);
  const sending = useSending(draft, {
    target_vin: number,
    body: draft.body,
    // A draft can outlast the car it was to be sent from.
    sender_vin: me && !ownVins.includes(draft.from) ? null : draft.from,
    // The recipient is the owner on the screen or, until one is shown, the one the text was written
    // for.
    expected_recipient: target ? ownerId : draft.writtenFor,
  });

  const ownVin = ownVins.includes(number);
  const writtenForAnother = Boolean(target && draft.writtenFor) && draft.writtenFor !== ownerId;
  return {
    draft,
    startAnother,
    setTo: (to) => edit({ to, writtenFor: undefined }),
    setFrom: (from) => edit({ from }),
    setBody: (body) => edit({ body, writtenFor: body ? draft.writtenFor : undefined }),
    ownVins,
    ownVin,
    target,
    owner: owner && { id: ownerId, name: fullName(owner) },
    changedHands: writtenForAnother || sending.error?.code === 'recipient_changed',
    sending,
    canSend: sending.ready && number !== null && !ownVin && !blocked,
  };
};
