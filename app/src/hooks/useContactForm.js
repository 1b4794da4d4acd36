import { blankRecord, CONTACT, mapFields, optional, PREFERENCES } from '@owners/rules';
import { saveContactDetails } from '../api/calls';
import { useForm } from './useForm';
import { showSavedMe } from './useMe';

const { preferences: _, ...TYPED_FIELDS } = CONTACT;

const CHECKS = mapFields(TYPED_FIELDS, ({ check }) => optional(check));

/** The names of the form's values for a contact field. Each preference has its own. */
export const valueNamesOf = (field) => (field === 'preferences' ? PREFERENCES : [field]);

const valuesOf = (me) => ({
  ...mapFields(TYPED_FIELDS, (_, name) => me[name] ?? ''),
  ...Object.fromEntries(PREFERENCES.map((one) => [one, me.preferences.includes(one)])),
});

/** Only what was edited: the rest may have been changed on another device. */
const saveEdits = (_, edits) => {
  const among = (names) =>
    Object.fromEntries(Object.entries(edits).filter(([name]) => names.includes(name)));
  return saveContactDetails({ ...among(Object.keys(CHECKS)), preferences: among(PREFERENCES) });
};

/** The member's contact details as a form. It keeps its edits while `me` is being fetched again. */
export const useContactForm = (me, { typed, onSaved }) =>
  useForm({
    initial: valuesOf(me ?? blankRecord(CONTACT)),
    typed,
    checks: CHECKS,
    perform: saveEdits,
    onSuccess: (saved) => {
      showSavedMe(saved);
      onSaved(saved);
    },
  });
