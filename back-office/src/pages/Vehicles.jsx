import { useState } from 'react';
import { Link } from 'react-router';
import { client } from '../api/client.js';
import { useList } from '../api/data.js';
import { FormDialog, DialogButton } from '../components/Dialog.jsx';
import { Notice, Page, SearchBox } from '../components/Page.jsx';
import { CarLink, ListTable } from '../components/Table.jsx';
import { AddVehicle, EditVehicle } from '../dialogs/VehicleDialog.jsx';
import { pluralize, formatPlace, formatValue } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const DeleteVehicle = ({ number, ...dialog }) => (
  <FormDialog
    title={`Delete No. ${number}`}
    submitLabel="Delete"
    perform={() => client.delete(`/admin/vehicles/${number}`)}
    {...dialog}
  >
    <p>
      The record leaves the register, and the history keeps its values. Its owner and messages stay.
    </p>
  </FormDialog>
);

const describeSave = ({ saved, typed }) => {
  const place = formatPlace(saved);
  const done = `No. ${saved.vin_number} is saved.`;
  if (!place || place === formatPlace(typed)) return done;
  return `${done} Its place is stored as ${place}. To respell a place for all its cars, use Places.`;
};

export const Vehicles = () => {
  const [search, setSearch] = useAddressState('search');
  const [done, setDone] = useState(null);
  const list = useList('/admin/vehicles', { search: search.trim() });
  const onSaved = (result) => setDone(describeSave(result));
  const columns = {
    Number: (car) => <CarLink number={car.vin_number} />,
    'Full VIN': (car) => formatValue(car.full_vin),
    Built: (car) => <span className="date">{formatValue(car.build_date)}</span>,
    Details: (car) => formatValue([car.exterior, car.interior, car.transmission].filter(Boolean)),
    Place: (car) => formatValue(formatPlace(car)),
    Actions: ({ vin_number }) => (
      <>
        <DialogButton dialog={EditVehicle} label="Edit" number={vin_number} onSuccess={onSaved} />
        <DialogButton
          dialog={DeleteVehicle}
          label="Delete"
          number={vin_number}
          onSuccess={() => setDone(`No. ${vin_number} is deleted.`)}
        />
        <Link to={`/history?car=${vin_number}`}>History</Link>
      </>
    ),
  };
  return (
    <Page
      title="Vehicles"
      actions={<DialogButton dialog={AddVehicle} label="Add a car" main onSuccess={onSaved} />}
    >
      <div className="tools">
        <SearchBox label="Number, VIN, place or any detail" value={search} onChange={setSearch} />
        <span className="quiet">{list.data && pluralize(list.data.total, 'car')}</span>
      </div>
      {done && <Notice tone="good">{done}</Notice>}
      <ListTable
        label="Vehicles"
        list={list}
        columns={columns}
        rowKey="vin_number"
        empty="No car matches. Add one, or import a file."
      />
    </Page>
  );
};
