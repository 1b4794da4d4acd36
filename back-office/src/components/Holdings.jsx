import { formatCount, formatPeriod } from '../format.js';
import { Pill } from './Page.jsx';
import { CarLink, MemberLink, Table } from './Table.jsx';

const ENDINGS = {
  sold: 'Sold or given up',
  mistake: 'A mistake',
  deleted: 'The member was deleted',
};

const COLUMNS = {
  When: formatPeriod,
  Ended: ({ end_reason }) => ENDINGS[end_reason] ?? <Pill tone="good">Current</Pill>,
  Messages: ({ messages }) => formatCount(messages),
};

export const HoldingsOfMember = ({ holdings }) => (
  <Table
    label="Holdings"
    rows={holdings}
    columns={{ Number: ({ vin_number }) => <CarLink number={vin_number} />, ...COLUMNS }}
    empty="This member has never had a car."
  />
);

export const HoldersOfCar = ({ holdings }) => (
  <Table
    label="Holders"
    rows={holdings}
    columns={{ Member: ({ member }) => <MemberLink member={member} />, ...COLUMNS }}
    empty="No member has had this car."
  />
);
