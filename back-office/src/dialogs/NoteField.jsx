import { Field } from '../components/Form.jsx';

export const NoteField = ({ label = 'Note for the history (optional)' }) => (
  <Field as="textarea" name="note" label={label} />
);
