import { useState } from 'react';
import {
  blankRecord,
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
import { FIELD_LABELS, formatValue } from '../format.js';
import { FormDialog, DialogLoader } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { NotesField } from '../components/Notes.jsx';
import { Notice } from '../components/Page.jsx';
import { Changes } from '../components/Table.jsx';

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

/** Why a save was refused, with what the record holds that the form did not start from. */
const NewerRecord = ({ number, opened, record, deleted }) => {
  if (deleted) {
    return (
      <Notice tone="waiting">No. {number} has been deleted. Save again to bring it back.</Notice>
    );
  }
  const before = opened ?? blankRecord(VEHICLE);
  const differing = ['full_vin', ...DETAILS, 'notes'].filter(
    (name) => formatValue(before[name]) !== formatValue(record[name]),
  );
  return (
    <Notice tone="waiting">
      The record of No. {number} {differing.length > 0 ? 'now holds:' : 'has no other values.'}
      <Changes after={Object.fromEntries(differing.map((name) => [name, record[name]]))} />
      What you typed is still in the form, and the other fields show the record. Save again to store
      the form as it stands.
    </Notice>
  );
};

const findVehicle = (number) => client.get('/admin/vehicles', { params: { search: `#${number}` } });

const VehicleForm = ({ number, vehicle: current, children, ...dialog }) => {
  // The version that was opened, whatever is fetched later: the server refuses a save over a newer
  // one.
  const [opened] = useState(current);
  // After such a refusal this is `{number, record, deleted}`, which the next save may replace.
  const [refused, setRefused] = useState(null);
  const [typedNumber, setTypedNumber] = useState(String(number ?? ''));
  const [typedVin, setTypedVin] = useState(null);
  const target = readNumber(typedNumber);
  const newer = refused?.number === target ? refused : null;
  const vehicle = newer?.record ?? opened;
  const fullVin = typedVin ?? readFullVin(typedNumber) ?? vehicle?.full_vin ?? '';

  const save = async (typed) => {
    if (!target) throw Object.assign(new Error(), { fields: { vin_number: 'invalid_number' } });
    const values = mapFields(VEHICLE, ({ kind }, name) =>
      kind === 'list' ? splitOptions(typed[name]) : typed[name] || null,
    );
    const updated_at = (!newer?.deleted && vehicle?.updated_at) || null;
    try {
      const saved = await client.put(`/admin/vehicles/${target}`, {
        ...values,
        notes: typed.notes,
        updated_at,
      });
      return { saved, typed: values };
    } catch (error) {
      if (error.code !== 'edit_conflict') throw error;
      const [record] = (await findVehicle(target)).items;
      setRefused({ number: target, record: record ?? vehicle, deleted: !record });
      throw error;
    }
  };

  return (
    <FormDialog
      wide
      title={opened ? `Edit No. ${number}` : 'Add a car'}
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
          readOnly={Boolean(opened)}
          hint={target && String(target) !== typedNumber && `Read as No. ${target}`}
        />
        <Field
          name="full_vin"
          label="Full VIN"
          value={fullVin}
          onChange={(event) => setTypedVin(event.target.value)}
          hint={checkDigitHint(fullVin)}
        />
        {DETAILS.map((name) => (
          <DetailField key={name} name={name} value={vehicle?.[name]} />
        ))}
      </div>
      <NotesField notes={vehicle?.notes} />
      {newer && <NewerRecord {...newer} opened={opened} />}
    </FormDialog>
  );
};

export const AddVehicle = VehicleForm;

/** Fetches the car afresh. For a number with no record, it offers to add one. */
export const EditVehicle = ({ number, ...dialog }) => {
  const query = useData(
    '/admin/vehicles',
    { search: `#${number}` },
    { queryKey: ['editing', number] },
  );
  return (
    <DialogLoader query={query} title={`No. ${number}`} onClose={dialog.onClose}>
      {({ items }) => <VehicleForm number={number} vehicle={items[0]} {...dialog} />}
    </DialogLoader>
  );
};
