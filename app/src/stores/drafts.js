import { randomKey } from '../api/randomKey';
import { persisted } from './persisted';
import { currentMemberId, useMemberId } from './session';

// By member, so that they outlast an expired session and nobody else who signs in sees them.
export const useAllDrafts = persisted('drafts', { byMember: {} });
const NONE = {};

/** The signed-in member's drafts, by slot. */
export const useDrafts = () => {
  const id = useMemberId();
  return useAllDrafts(({ byMember }) => byMember[id] ?? NONE);
};

/** The same as a list, the latest first, each with its `slot`. */
export const useDraftList = () =>
  Object.entries(useDrafts())
    .map(([slot, draft]) => ({ ...draft, slot }))
    .sort((a, b) => b.savedAt - a.savedAt);

const change = (edit, id = currentMemberId()) =>
  useAllDrafts.setState(({ byMember: { [id]: own = NONE, ...others } }) => {
    const drafts = edit(own);
    return { byMember: Object.keys(drafts).length ? { ...others, [id]: drafts } : others };
  });

/** Each version has its own `key`: sending it twice, even across a restart, stores it once. */
export const saveDraft = (slot, fields) =>
  change((drafts) => ({ ...drafts, [slot]: { ...fields, key: randomKey(), savedAt: Date.now() } }));

/** Adds to a draft without making it a new version. */
export const annotateDraft = (slot, notes) =>
  change((drafts) =>
    drafts[slot] ? { ...drafts, [slot]: { ...drafts[slot], ...notes } } : drafts,
  );

export const discardDraft = (slot) => change(({ [slot]: discarded, ...rest }) => rest);

/** The answer may come late, when the slot holds something newer. */
export const discardSent = ({ slot, key }) =>
  change((drafts) => {
    const { [slot]: stored, ...rest } = drafts;
    return stored?.key === key ? rest : drafts;
  });

export const discardAllDrafts = (id) => change(() => NONE, id);
