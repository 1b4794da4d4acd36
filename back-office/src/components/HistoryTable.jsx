import { useList } from '../api/data.js';
import { formatDateTime, formatNumbers } from '../format.js';
import { Changes, ListTable, MemberLink } from './Table.jsx';

const MEMBER_ACTIONS = {
  verify: 'Verified',
  unverify: 'Undid a verification',
  reject: 'Rejected a request',
  suspend: 'Suspended',
  suspend_and_withdraw: 'Suspended, and withdrew held messages',
  reinstate: 'Reinstated',
  transfer: 'Transferred a car away',
  assign_vins: 'Edited a member’s cars',
  give_back: 'Gave a car back',
  take_back: 'Took messages back',
  hand_on: 'Handed on a deleted member’s messages',
  rename_member: 'Edited a name',
  edit_member: 'Edited a member’s details',
  end_membership: 'Ended a membership',
  reset_code: 'Issued a reset code',
  delete_member: 'Deleted a member',
  give_up_car: 'Gave a car up',
  carry_forward: 'Kept through a restore',
  accept_invitation: 'Accepted an invitation',
};

const ACTIONS = {
  ...MEMBER_ACTIONS,
  invite: 'Invited',
  reissue_invitation: 'Reissued an invitation',
  revoke_invitation: 'Revoked an invitation',
  resolve_update: 'Resolved an update',
  reopen_update: 'Reopened an update',
  add_vehicle: 'Added a car',
  edit_vehicle: 'Edited a car',
  delete_vehicle: 'Deleted a car',
  rename_place: 'Renamed a place',
  forget_merge: 'Forgot a merge of places',
  import: 'Imported a file',
  import_add: 'Added by an import',
  import_change: 'Changed by an import',
  add_administrator: 'Added an administrator',
  remove_administrator: 'Removed an administrator',
  administrator_password: 'Set an administrator’s password',
  export_members: 'Exported members',
  administrator_reset_code: 'Issued an administrator’s reset code',
  edit_club: 'Edited the club',
  download_backup: 'Downloaded a backup',
  restore: 'Restored a backup',
};

const COLUMNS = {
  When: (entry) => formatDateTime(entry.created_at),
  Who: (entry) => entry.actor,
  Action: (entry) => ACTIONS[entry.action],
  About: ({ action, member, vins }) => (
    <>
      {(member || action in MEMBER_ACTIONS) && <MemberLink member={member} />}
      {vins.length > 0 && <div>{formatNumbers(vins)}</div>}
    </>
  ),
  'Before and after': (entry) => (
    <>
      <Changes {...entry} />
      <div className="text">{entry.note}</div>
    </>
  ),
};

/** `filter` is `{vin_number}`, `{member_id}` or empty. */
export const HistoryTable = ({ filter }) => (
  <ListTable
    label="History"
    list={useList('/admin/history', filter)}
    columns={COLUMNS}
    empty="Nothing is recorded."
  />
);
