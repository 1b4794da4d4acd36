import { FIELD_LABELS } from '../format.js';
import { Field } from './Form.jsx';

export const NotesField = ({ notes }) => (
  <Field
    as="textarea"
    name="notes"
    label={FIELD_LABELS.notes}
    hint="Only administrators see these."
    defaultValue={notes ?? ''}
  />
);

export const Notes = ({ notes }) =>
  notes && (
    <section className="card">
      <h2>{FIELD_LABELS.notes}</h2>
      <p className="text">{notes}</p>
    </section>
  );
