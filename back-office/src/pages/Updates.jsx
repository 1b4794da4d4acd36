import { useState } from 'react';
import { ADD_CAR, REPORT } from '@owners/rules';
import { client } from '../api/client.js';
import { LIVE, useChange, useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Failure, Filter, Notice, Page, Pill } from '../components/Page.jsx';
import { ListTable, MemberLink } from '../components/Table.jsx';
import { EditVehicle } from '../dialogs/VehicleDialog.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { Suspend } from '../dialogs/Suspend.jsx';
import { formatDateTime } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const TYPES = {
  vin_correction: 'VIN correction',
  comment: 'Comment',
  suggestion: 'Suggestion',
  [ADD_CAR]: 'Add a car',
  [REPORT]: 'Reported message',
};

// A row stays for this long, or a second tap that is not reported as double would hit the next.
const SECOND_TAP_MS = 500;
const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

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
        Sender: <MemberLink member={update.reported_member} />{' '}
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
  const [status, setStatus] = useAddressState('status', 'open');
  const list = useList('/admin/updates', { status }, LIVE);
  const [moved, setMoved] = useState(null);
  const moving = useChange(
    ({ id, action }) =>
      Promise.all([client.post(`/admin/updates/${id}/${action}`), pause(SECOND_TAP_MS)]),
    ([update]) => setMoved(update),
  );
  const moveButton = ({ id, status: from }, main) => (
    <button
      className={main ? 'main' : undefined}
      disabled={moving.isPending}
      onClick={() => moving.mutate({ id, action: from === 'open' ? 'resolve' : 'reopen' })}
    >
      {from === 'open' ? 'Resolve' : 'Reopen'}
    </button>
  );
  const columns = {
    Reference: (update) => (
      <>
        <div>{update.reference}</div>
        <Pill>{update.status}</Pill>
      </>
    ),
    From: ({ member_id, member_name, created_at }) => (
      <>
        <MemberLink member={member_id && { id: member_id, name: member_name }} />
        <div className="quiet">{formatDateTime(created_at)}</div>
      </>
    ),
    Update: (update) => <Text update={update} />,
    Actions: (update) => (
      <>
        <UpdateActions update={update} />
        {moveButton(update, update.status === 'open')}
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
      <Failure error={moving.error} />
      {moved && (
        <Notice tone="good">
          {moved.reference} is {moved.status}. {moved.status === 'resolved' && moveButton(moved)}
        </Notice>
      )}
      <ListTable
        label="Updates"
        list={list}
        columns={columns}
        empty={`There are no ${status} updates.`}
      />
    </Page>
  );
};
