import { formatDate, formatPlace, pluralize } from '../format.js';
import { Pill } from './Page.jsx';
import { CarLink, MemberLink, Table } from './Table.jsx';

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

const Seller = ({ holding: { member, end_reason, ended_at } }) => (
  <div>
    <MemberLink member={member} /> {end_reason === 'sold' ? 'gave it up' : 'had it until deleted'}
    {ended_at && ` on ${formatDate(ended_at)}`}
  </div>
);

const OtherPeople = ({ car: { holder, claimants, invited, holdings }, memberId }) => {
  const last = holdings.find(({ end_reason }) => end_reason !== 'mistake');
  const sale = last?.end_reason && last.member_id !== memberId && last;
  if (!holder && !invited && !sale && claimants.length === 0) return 'Nobody else';
  return (
    <>
      {holder && (
        <div>
          <Pill tone="bad">Listed owner</Pill> <MemberLink member={holder} />
          {holder.status === 'suspended' && ' (suspended)'}
        </div>
      )}
      {sale && <Seller holding={sale} />}
      {claimants.map((claimant) => (
        <div key={claimant.id}>
          <Pill tone="waiting">Claimed by</Pill> <MemberLink member={claimant} />
        </div>
      ))}
      {invited && (
        <div>
          <Pill tone="info">Invited</Pill> {invited.name}
          {invited.status === 'expired' && ' (expired)'}
        </div>
      )}
    </>
  );
};

const Waiting = ({ held_messages, stranded_messages }) => (
  <>
    <span className="date">{pluralize(held_messages, 'message')}</span>
    {stranded_messages > 0 && (
      <div className="quiet">and {stranded_messages} left by a deleted member</div>
    )}
  </>
);

/** What a decision needs to know about each of `cars`. `memberId` is whom the decision is about. */
export const CarsInQuestion = ({ label, cars, memberId, empty }) => (
  <Table
    label={label}
    rows={cars}
    rowKey="vin_number"
    empty={empty}
    columns={{
      Number: (car) => <CarLink number={car.vin_number} />,
      Record: (car) => <Record {...car} />,
      'Holder and claims': (car) => <OtherPeople car={car} memberId={memberId} />,
      Waiting: (car) => <Waiting {...car} />,
    }}
  />
);

export const MemberCars = ({ member: { id, login_id, cars } }) => (
  <CarsInQuestion
    label={`Cars of ${login_id}`}
    cars={cars}
    memberId={id}
    empty="This member has no car."
  />
);
