import { fullName } from '@owners/rules';
import { useState } from 'react';
import { FormDialog } from '../components/Dialog.jsx';
import { formatNumbers } from '../format.js';
import { postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

export const EndMembership = ({ member, ...dialog }) => {
  const [vins] = useState(member.vins);
  return (
    <FormDialog
      title={`End the membership of ${fullName(member)}`}
      submitLabel="End membership"
      perform={({ note }) => postDecision(member, 'end')({ note, expected_vins: vins })}
      {...dialog}
    >
      <p>
        This is for an owner who has died or left the club. They are signed out and leave the
        directory. Their record and the messages that they received are kept.
      </p>
      {vins.length > 0 && (
        <p>New messages to {formatNumbers(vins)} will wait for the next owner.</p>
      )}
      <NoteField />
    </FormDialog>
  );
};
