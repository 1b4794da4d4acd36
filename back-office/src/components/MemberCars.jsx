import { pluralize, formatPlace } from '../format.js';
import { Pill } from './Page.jsx';
import { MemberLink, Table } from './Table.jsx';

const Record = ({ vehicle }) => {
  if (!vehicle) return <Pill tone="waiting">No record for this number</Pill>;
  const { build_date, exterior, interior, transmission, full_vin } = vehicle;
  return (
    <>
      <div>
        {[full_vin, build_date, exterior, interior, transmission].filter(Boolean).join(' · ') ||
          'No details'}
      </div>
      <div className="quiet">{formatPlace(vehicle)}</div>
    </>
  );
};

const OtherPeople = ({ holder, claimants }) => (
  <>
    {holder && (
      <div>
        <Pill tone="bad">Held by</Pill> <MemberLink member={holder} />
        {holder.status === 'suspended' && ' (suspended)'}
      </div>
    )}
    {claimants.map((claimant) => (
      <div key={claimant.id}>
        <Pill tone="waiting">Claimed by</Pill> <MemberLink member={claimant} />
      </div>
    ))}
    {!holder && claimants.length === 0 && 'Nobody else'}
  </>
);

const COLUMNS = {
  Number: (car) => <b>{car.vin_number}</b>,
  Record: (car) => <Record {...car} />,
  'Holder and claims': (car) => <OtherPeople {...car} />,
  Waiting: ({ held_messages, stranded_messages }) => (
    <>
      {pluralize(held_messages, 'message')}
      {stranded_messages > 0 && (
        <div className="quiet">and {stranded_messages} left by a deleted member</div>
      )}
    </>
  ),
};

/** What a decision needs to know about each car that a member holds or claims. */
export const MemberCars = ({ member }) => (
  <Table
    label={`Cars of ${member.login_id}`}
    columns={COLUMNS}
    rows={member.cars}
    empty="This member has no car."
  />
);
