import { useState } from 'react';
import { fullName, readNumber } from '@owners/rules';
import { client } from '../api/client.js';
import { FormDialog } from '../components/Dialog.jsx';
import { Checkbox, Field } from '../components/Form.jsx';
import { memberPath } from './memberCalls.js';

export const EditCars = ({ member, adding = [], ...dialog }) => {
  const [typed, setTyped] = useState([...new Set([...member.vins, ...adding])].join('\n'));
  const [contested, setContested] = useState(false);
  const vins = typed.split('\n').filter((line) => line.trim());
  const save = ({ transfer }) =>
    client.put(memberPath(member, 'vins'), { vins, transfer: Boolean(transfer) }).catch((error) => {
      setContested(error.code === 'vin_taken');
      throw error;
    });
  return (
    <FormDialog title={`Cars of ${fullName(member)}`} submitLabel="Save" perform={save} {...dialog}>
      <Field
        as="textarea"
        name="vins"
        label="Numbers or VINs, one on each line"
        rows={5}
        value={typed}
        onChange={(event) => {
          setTyped(event.target.value);
          // Consent to a transfer was for the cars that were listed then.
          setContested(false);
        }}
        hint={`Read as: ${vins.map((line) => readNumber(line) ?? 'not valid').join(', ') || 'no cars'}`}
      />
      {contested && <Checkbox name="transfer">Transfer from the member who holds it now</Checkbox>}
    </FormDialog>
  );
};
