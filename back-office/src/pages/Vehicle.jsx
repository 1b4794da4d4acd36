import { useParams } from 'react-router';
import { useData } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { HistoryTable } from '../components/HistoryTable.jsx';
import { HoldersOfCar } from '../components/Holdings.jsx';
import { CarsInQuestion } from '../components/MemberCars.jsx';
import { Notes } from '../components/Notes.jsx';
import { Loaded, Page } from '../components/Page.jsx';
import { EditVehicle } from '../dialogs/VehicleDialog.jsx';

export const Vehicle = () => {
  const query = useData('/admin/cars', { vins: useParams().number });
  const car = query.data?.items[0];
  const label = car?.vehicle ? 'Edit' : 'Add its record';
  return (
    <Page
      title={car ? `No. ${car.vin_number}` : 'Vehicle'}
      actions={car && <DialogButton dialog={EditVehicle} label={label} number={car.vin_number} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <CarsInQuestion label="This car" cars={[car]} />
            <Notes notes={car.vehicle?.notes} />
            <h2>Holders</h2>
            <HoldersOfCar holdings={car.holdings} />
            <h2>History</h2>
            <HistoryTable filter={{ vin_number: car.vin_number }} />
          </>
        )}
      </Loaded>
    </Page>
  );
};
