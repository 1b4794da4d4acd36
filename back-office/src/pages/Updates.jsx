import { useState } from 'react';
import { ADD_CAR, REPORT } from '@owners/rules';
import { client } from '../api/client.js';
import { useChange, useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Failure, Filter, Notice, Page, Pill } from '../components/Page.jsx';
import { ListTable, MemberLink } from '../components/Table.jsx';
import { EditVehicle } from '../dialogs/VehicleDialog.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { Suspend } from '../dialogs/Suspend.jsx';
import { formatDateTime } from '../format.js';

const TYPES = {
  vin_correction: 'VIN correction',
  comment: 'Comment',
  suggestion: 'Suggestion',
  [ADD_CAR]: 'Add a car',
  [REPORT]: 'Reported message',
};

const Person = ({ member }) => (member ? <MemberLink member={member} /> : 'a former member');

const Text = ({ update }) => (
  <>
    <b>
      {TYPES[update.type]}
      {update.vin_number && `, No. ${update.vin_number}`}
    </b>
    <div className="text">{update.text}</div>
    {update.type === REPORT && (
      <>
        <blockquote className="text">{update.reported_text}</blockquote>
        Sent by <Person member={update.reported_member} />{' '}
        {update.reported_member?.status === 'suspended' && <Pill>suspended</Pill>}
      </>
    )}
  </>
);

const UpdateActions = ({ update }) => {
  const { type, vin_number, reported_member } = update;
  if (type === REPORT) {
    return (
      reported_member?.status === 'verified' && (
        <DialogButton dialog={Suspend} label="Suspend sender" member={reported_member} />
      )
    );
  }
  if (type === ADD_CAR)
    return (
      update.member_id && (
        <DialogButton
          dialog={EditCars}
          label="Add the car"
          member={{ id: update.member_id }}
          adding={[vin_number]}
        />
      )
    );
  return (
    vin_number && (
      <DialogButton dialog={EditVehicle} label="Open car" number={vin_number}>
        <Notice>
          <span className="text">{`${update.reference}: ${update.text}`}</span>
        </Notice>
      </DialogButton>
    )
  );
};

export const Updates = () => {
  const [status, setStatus] = useState('open');
  const list = useList('/admin/updates', { status });
  const resolving = useChange((id) => client.post(`/admin/updates/${id}/resolve`));
  const columns = {
    Reference: (update) => (
      <>
        <div>{update.reference}</div>
        <Pill>{update.status}</Pill>
      </>
    ),
    From: ({ member_id, member_name, created_at }) => (
      <>
        <Person member={member_id && { id: member_id, name: member_name }} />
        <div className="quiet">{formatDateTime(created_at)}</div>
      </>
    ),
    Update: (update) => <Text update={update} />,
    Actions: (update) => (
      <>
        <UpdateActions update={update} />
        {update.status === 'open' && (
          <button
            className="main"
            disabled={resolving.isPending}
            onClick={() => resolving.mutate(update.id)}
          >
            Resolve
          </button>
        )}
      </>
    ),
  };
  return (
    <Page title="Updates">
      <div className="tools">
        <Filter
          label="Status"
          options={[
            ['open', 'Open'],
            ['resolved', 'Resolved'],
          ]}
          value={status}
          onChange={setStatus}
        />
      </div>
      <Failure error={resolving.error} />
      <ListTable
        label="Updates"
        list={list}
        columns={columns}
        empty={`There are no ${status} updates.`}
      />
    </Page>
  );
};
