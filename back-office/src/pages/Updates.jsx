import { useState } from 'react';
import { ADD_CAR, REPORT, SALE } from '@owners/rules';
import { LIVE, useList } from '../api/data.js';
import { DialogButton } from '../components/Dialog.jsx';
import { Filter, Notice, Page, Pill } from '../components/Page.jsx';
import { ListTable, MemberLink } from '../components/Table.jsx';
import { EditVehicle } from '../dialogs/VehicleDialog.jsx';
import { EditCars } from '../dialogs/EditCars.jsx';
import { Reopen, Resolve } from '../dialogs/ResolveUpdate.jsx';
import { Suspend } from '../dialogs/Suspend.jsx';
import { formatDateTime } from '../format.js';
import { useAddressState } from '../useAddressState.js';

const TYPES = {
  vin_correction: 'VIN correction',
  comment: 'Comment',
  suggestion: 'Suggestion',
  [ADD_CAR]: 'Add a car',
  [REPORT]: 'Reported message',
  [SALE]: 'Sold',
};

const Text = ({ update }) => (
  <>
    <b>
      {TYPES[update.type]}
      {update.vin_number && `${update.type === REPORT ? ' from' : ','} No. ${update.vin_number}`}
    </b>
    <div className="text">
      {update.type === SALE &&
        (update.text ? 'It went to: ' : 'The seller did not say where it went.')}
      {update.text}
    </div>
    {update.reply && <div className="text quiet">Reply: {update.reply}</div>}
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
        {update.status === 'open' ? (
          <DialogButton
            dialog={Resolve}
            label="Resolve"
            update={update}
            onSuccess={setMoved}
            main
          />
        ) : (
          <DialogButton dialog={Reopen} label="Reopen" update={update} onSuccess={setMoved} />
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
      {moved && (
        <Notice tone="good">
          {moved.reference} is {moved.status}.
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
