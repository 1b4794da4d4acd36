import { fullName, standingOf } from '@owners/rules';
import { useList } from '../api/data.js';
import { DownloadButton } from '../components/DownloadButton.jsx';
import { Checkbox } from '../components/Form.jsx';
import { Filter, Page, Pill, SearchBox } from '../components/Page.jsx';
import { ListTable, MemberLink } from '../components/Table.jsx';
import { formatValue } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const STATUSES = [
  ['', 'All'],
  ['verified', 'Verified'],
  ['pending', 'Pending'],
  ['suspended', 'Suspended or left'],
];

const COLUMNS = {
  Name: (member) => <MemberLink member={{ id: member.id, name: fullName(member) }} />,
  Status: (member) => <Pill>{standingOf(member)}</Pill>,
  Cars: ({ vins }) => (vins.length > 0 ? vins.join(', ') : <Pill tone="bad">No car</Pill>),
  'Member ID': (member) => member.login_id,
  'E-mail': (member) => formatValue(member.email),
};

export const Members = () => {
  const [search, setSearch] = useAddressState('search');
  const [status, setStatus] = useAddressState('status');
  const [withoutCar, setWithoutCar] = useAddressState('without_car');
  const filter = { search: search.trim(), status, without_car: Boolean(withoutCar) };
  const list = useList('/admin/members', filter);
  return (
    <Page
      title="Members"
      actions={
        <DownloadButton path="/admin/members/export" params={filter}>
          Download this list
        </DownloadButton>
      }
    >
      <div className="tools">
        <SearchBox label="Name, e-mail, ID or car" value={search} onChange={setSearch} />
        <Filter label="Status" options={STATUSES} value={status} onChange={setStatus} />
        <Checkbox
          checked={Boolean(withoutCar)}
          onChange={() => setWithoutCar(withoutCar ? '' : 'yes')}
        >
          Only those with no car
        </Checkbox>
      </div>
      <ListTable label="Members" list={list} columns={COLUMNS} empty="No member matches." />
    </Page>
  );
};
