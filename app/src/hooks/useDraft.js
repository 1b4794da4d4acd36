import { useState } from 'react';
import { readNumber } from '@owners/rules';
import { randomKey } from '../api/randomKey';
import { discardDraft, saveDraft, useDraftList } from '../stores/drafts';

/**
 * Text about a car, kept on the device and found again by the car's number. `kind` starts the names
 * of its slots. It opens on the draft for `number`, or in `chosenSlot`, or else on the latest. Changing
 * the number then readdresses that text; while there is none, it shows the new number's draft.
 */
export const useDraft = ({ kind, numberField, textField, blank }, number, chosenSlot) => {
  const drafts = useDraftList().filter(({ slot }) => slot.startsWith(kind));
  const draftFor = (wanted) =>
    drafts.find((one) => wanted && readNumber(one[numberField]) === wanted);
  const withoutText = ({ key, savedAt, ...fields }) => ({ ...fields, [textField]: '' });
  const fresh = withoutText({ ...blank, [numberField]: String(number ?? '') });

  const [opened] = useState(
    number ? draftFor(number) : drafts.find(({ slot }) => slot === (chosenSlot ?? slot)),
  );
  // This is the form without its text. It has a `slot` once it is editing a stored draft.
  const [form, setForm] = useState(withoutText(opened ?? fresh));
  const own = drafts.find(({ slot }) => slot === form.slot);
  const found = !form.slot && draftFor(readNumber(form[numberField]));
  const draft = own ?? { ...form, ...found, [numberField]: form[numberField] };

  const edit = (changes) => {
    if (!own && numberField in changes) return setForm({ ...form, ...changes, slot: undefined });
    const { slot = `${kind} ${randomKey()}`, ...fields } = { ...draft, ...changes };
    setForm(withoutText({ ...fields, slot }));
    return fields[textField] ? saveDraft(slot, fields) : discardDraft(slot);
  };

  return {
    draft,
    edit,
    /**
     * This is offered while the form shows a resumed draft. It keeps that draft and starts a new
     * one.
     */
    startAnother: !number && own && own.slot === opened?.slot ? () => setForm(fresh) : undefined,
  };
};
