import { checkUpdate, needsNumber, readNumber } from '@owners/rules';
import { sendUpdate } from '../api/calls';
import { refresh } from '../api/queryClient';
import { useOnline } from '../stores/connection';
import { discardSent } from '../stores/drafts';
import { useAction } from './useAction';
import { useDraft } from './useDraft';

/** A submission to the administrator, kept as a draft of that `kind` until it has a reference. */
export const useUpdateDraft = (kind, type, params = {}) => {
  const shape = { kind, numberField: 'number', textField: 'text', blank: { type } };
  const { draft, ...editing } = useDraft(shape, readNumber(params.number), params.draft);
  const online = useOnline();
  const sending = useAction(
    ({ type, number, text, key }) =>
      sendUpdate({ type, vin_number: readNumber(number), text }, key).finally(
        () => void refresh('updates'),
      ),
    (_, sent) => discardSent(sent),
  );
  const numberFits = readNumber(draft.number) || (!needsNumber(draft.type) && !draft.number.trim());
  return {
    draft,
    ...editing,
    sending,
    canSend: Boolean(online && numberFits && !checkUpdate(draft.text)),
    send: () => sending.run(draft),
  };
};
