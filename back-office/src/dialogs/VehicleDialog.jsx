import { useState } from 'react';
import { checkDigit, readFullVin, readNumber, splitOptions, TRANSMISSIONS } from '@owners/rules';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { FIELD_LABELS } from '../format.js';
import { FormDialog, DialogLoader } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';

const DATE_HINT = 'As 1981, 1981-03 or 1981-03-17';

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

  const save = async ({ vin_number, options, transmission, ...fields }) => {
    if (!target) throw Object.assign(new Error(), { fields: { vin_number: 'invalid_number' } });
    return client.put(`/admin/vehicles/${target}`, {
      ...fields,
      options: splitOptions(options),
      transmission: transmission || null,
      updated_at: vehicle?.updated_at ?? null,
    });
  };
  const field = (name, more) => (
    <Field name={name} label={FIELD_LABELS[name]} defaultValue={vehicle?.[name]} {...more} />
  );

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
        {field('build_date', { hint: DATE_HINT })}
        {field('exterior')}
        {field('interior')}
        <Field
          as="select"
          name="transmission"
          label="Transmission"
          defaultValue={vehicle?.transmission ?? ''}
        >
          <option value="">not recorded</option>
          {TRANSMISSIONS.map((one) => (
            <option key={one}>{one}</option>
          ))}
        </Field>
        {field('options', { defaultValue: vehicle?.options.join('; '), hint: 'Separated by ;' })}
        {field('original_market')}
        {field('last_seen', { hint: DATE_HINT })}
        {field('country')}
        {field('region')}
        {field('city')}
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
