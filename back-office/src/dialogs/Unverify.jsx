import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { earlierCars, MemberLoader, TakeBack } from './CarChoices.jsx';
import { chosenCars, postDecision } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

const UnverifyForm = ({ member, ...dialog }) => (
  <FormDialog
    title={`Undo the verification of ${fullName(member)}`}
    submitLabel="Make pending"
    perform={(values) =>
      postDecision(
        member,
        'unverify',
      )({ note: values.note, take_back: chosenCars(values, 'take_back') })
    }
    {...dialog}
  >
    <p>
      For someone verified in error. They become pending again, and what they sent that is still
      held is withdrawn. Cars that were transferred to them do not go back by themselves.
    </p>
    {[...member.vins, ...earlierCars(member)].map((number) => (
      <TakeBack
        key={number}
        member={member}
        number={number}
        defaultChecked={member.vins.includes(number)}
      />
    ))}
    <NoteField />
  </FormDialog>
);

export const Unverify = ({ member, ...dialog }) => (
  <MemberLoader member={member} onClose={dialog.onClose}>
    {(current) => <UnverifyForm member={current} {...dialog} />}
  </MemberLoader>
);
