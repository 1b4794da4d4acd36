import { useState } from 'react';
import {
  checkDigit,
  fieldsOfKind,
  mapFields,
  PLACE_LEVELS,
  readFullVin,
  readNumber,
  splitOptions,
  VEHICLE,
} from '@owners/rules';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { FIELD_LABELS } from '../format.js';
import { FormDialog, DialogLoader } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';

const HINTS = { date: 'As 1981, 1981-03 or 1981-03-17', list: 'Separated by ;' };
// The place comes last, so that it has a row to itself.
const DETAILS = [...fieldsOfKind(VEHICLE, 'date', 'text', 'choice', 'list'), ...PLACE_LEVELS];

const DetailField = ({ name, value }) => {
  const { kind, choices } = VEHICLE[name];
  const field = { name, label: FIELD_LABELS[name], hint: HINTS[kind] };
  if (!choices)
    return <Field {...field} defaultValue={kind === 'list' ? value?.join('; ') : value} />;
  return (
    <Field {...field} as="select" defaultValue={value ?? ''}>
      <option value="">not recorded</option>
      {choices.map((one) => (
        <option key={one}>{one}</option>
      ))}
    </Field>
  );
};

const checkDigitHint = (typed) => {
  const vin = readFullVin(typed);
  if (!vin || checkDigit(vin) === vin[8]) return '';
  return `The check digit does not fit, so there may be a typing slip. You can still save.`;
};

const VehicleForm = ({ number, vehicle: current, children, ...dialog }) => {
  // The version that was opened, whatever is fetched later: the server refuses a save over a newer one.
  const [vehicle] = useState(current);
  const [typedNumber, setTypedNumber] = useState(String(number ?? ''));
  const [fullVin, setFullVin] = useState(vehicle?.full_vin ?? '');
  const target = readNumber(typedNumber);

  const save = async (typed) => {
    if (!target) throw Object.assign(new Error(), { fields: { vin_number: 'invalid_number' } });
    return client.put(`/admin/vehicles/${target}`, {
      ...mapFields(VEHICLE, ({ kind }, name) =>
        kind === 'list' ? splitOptions(typed[name]) : typed[name] || null,
      ),
      updated_at: vehicle?.updated_at ?? null,
    });
  };

  return (
    <FormDialog
      wide
      title={vehicle ? `Edit No. ${number}` : 'Add a car'}
      submitLabel="Save"
      perform={save}
      {...dialog}
    >
      {children}
      <div className="columns">
        <Field
          name="vin_number"
          label="Number"
          value={typedNumber}
          onChange={(event) => setTypedNumber(event.target.value)}
          readOnly={Boolean(vehicle)}
          hint={target && String(target) !== typedNumber && `Read as No. ${target}`}
        />
        <Field
          name="full_vin"
          label="Full VIN"
          value={fullVin}
          onChange={(event) => setFullVin(event.target.value)}
          hint={checkDigitHint(fullVin)}
        />
        {DETAILS.map((name) => (
          <DetailField key={name} name={name} value={vehicle?.[name]} />
        ))}
      </div>
    </FormDialog>
  );
};

export const AddVehicle = VehicleForm;

/** Fetches the car afresh. For a number with no record, it offers to add one. */
export const EditVehicle = ({ number, ...dialog }) => {
  const query = useData('/admin/vehicles', { search: number }, { queryKey: ['editing', number] });
  return (
    <DialogLoader query={query} title={`No. ${number}`} onClose={dialog.onClose}>
      {({ items }) => <VehicleForm number={number} vehicle={items[0]} {...dialog} />}
    </DialogLoader>
  );
};
