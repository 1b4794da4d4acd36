import { useState } from 'react';
import { readNumber } from '@owners/rules';
import { randomKey } from '../api/randomKey';
import { discardDraft, saveDraft, useDrafts } from '../stores/drafts';

/**
 * A draft for each VIN. Until the member writes, changing the number shows that number's draft;
 * once they have, it readdresses what they wrote. With no `number`, the latest draft resumes.
 */
export const useMessageDraft = (number, defaultFrom) => {
  const drafts = Object.entries(useDrafts())
    .filter(([slot]) => slot.startsWith('message'))
    .map(([slot, draft]) => ({ ...draft, slot }))
    .sort((a, b) => b.savedAt - a.savedAt);
  const [to, setTo] = useState(String(number ?? drafts[0]?.to ?? ''));
  const [from, setFrom] = useState(defaultFrom);
  // A draft with no valid number yet has no VIN to be found under again.
  const [ownSlot, setOwnSlot] = useState(readNumber(to) ? null : drafts[0]?.slot);

  const own = drafts.find(({ slot }) => slot === ownSlot);
  const shown =
    own ?? drafts.find((one) => readNumber(to) && readNumber(one.to) === readNumber(to));
  const draft = { to, from, body: '', ...shown, ...(!own && { to }) };

  const keep = (changes) => {
    const { slot = `message ${randomKey()}`, ...fields } = { ...draft, ...changes };
    setOwnSlot(slot);
    if (fields.body) saveDraft(slot, fields);
    else discardDraft(slot);
  };

  return {
    draft,
    setBody: (body) => keep({ body }),
    setFrom: (chosen) => {
      setFrom(chosen);
      keep({ from: chosen });
    },
    setTo: (typed) => {
      setTo(typed);
      if (own) keep({ to: typed });
    },
  };
};
