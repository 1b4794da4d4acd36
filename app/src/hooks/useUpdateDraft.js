import { checkUpdate, needsNumber, readNumber } from '@owners/rules';
import { sendUpdate } from '../api/calls';
import { useOnline } from '../stores/connection';
import { discardDraft, saveDraft, useDrafts } from '../stores/drafts';
import { useAction } from './useAction';

/** A submission to the administrator, kept as a draft in `slot` until it has a reference. */
export const useUpdateDraft = (slot, blank) => {
  const draft = useDrafts()[slot] ?? { number: '', text: '', ...blank };
  const online = useOnline();
  const sending = useAction(
    ({ type, number, text, key }) =>
      sendUpdate({ type, vin_number: readNumber(number), text }, key),
    () => discardDraft(slot),
  );
  const numberIsOptional = !needsNumber(draft.type);
  const numberFits = readNumber(draft.number) || (numberIsOptional && !draft.number.trim());
  return {
    draft,
    sending,
    edit: (changes) => saveDraft(slot, { ...draft, ...changes }),
    canSend: Boolean(online && numberFits && !checkUpdate(draft.text)),
    send: () => sending.run(draft),
  };
};
