import { useState } from 'react';
import { placeAt } from '@owners/rules';
import { client } from '../api/client.js';
import { Dialog } from '../components/Dialog.jsx';
import { Checkbox, Field, Form } from '../components/Form.jsx';
import { Notice } from '../components/Page.jsx';
import { pluralize } from '../format.js';

/** A name that would merge two places is saved only once that has been said, and ticked. */
export const RenamePlace = ({ path, count, neighbours = [], suggestion, onClose, onSuccess }) => {
  const [typed, setTyped] = useState(suggestion ?? path.at(-1));
  const [announced, setAnnounced] = useState(null);
  const merge = announced?.typed === typed ? announced : null;

  const perform = async ({ name }) => {
    const rename = (params) =>
      client.post('/admin/places/rename', { ...placeAt(path), name }, { params });
    const preview = await rename({ dry_run: true });
    if (preview.joins === 0 || preview.name === merge?.name) return rename();
    setAnnounced({ ...preview, typed: name });
    return null;
  };
  const finish = (renamed) => {
    if (!renamed) return;
    onClose();
    onSuccess(renamed);
  };

  return (
    <Dialog title={`Rename or merge ${path.at(-1)}`} onClose={onClose}>
      <Form
        perform={perform}
        onSuccess={finish}
        onCancel={onClose}
        submitLabel={merge ? 'Merge' : 'Save'}
      >
        <p>
          This changes {pluralize(count, 'car')}. To merge two places, give this one the other’s
          name.
        </p>
        <Field
          label="New name"
          name="name"
          list="neighbours"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          required
        />
        <datalist id="neighbours">
          {neighbours.map((name) => (
            <option key={name} value={name} />
          ))}
        </datalist>
        {merge && (
          <Notice tone="waiting">
            This merges {path.at(-1)} ({pluralize(merge.cars, 'car')}) into {merge.name} (
            {pluralize(merge.joins, 'car')}). Renaming cannot part them again.
            <Checkbox required>They are one place</Checkbox>
          </Notice>
        )}
      </Form>
    </Dialog>
  );
};
