import { fullName } from '@owners/rules';
import { FormDialog } from '../components/Dialog.jsx';
import { earlierCars, lastHolding, MemberLoader, TakeBack } from './CarChoices.jsx';
import { holdingsShown, postDecision, takingCars } from './memberCalls.js';
import { NoteField } from './NoteField.jsx';

const UnverifyForm = ({ member, ...dialog }) => (
  <FormDialog
    title={`Undo the verification of ${fullName(member)}`}
    submitLabel="Make pending"
    perform={(values) =>
      postDecision(
        member,
        'unverify',
      )({
        note: values.note,
        ...takingCars(values),
        expected_vins: member.vins,
        expected_holdings: holdingsShown(member),
      })
    }
    {...dialog}
  >
    <p>
      For someone verified in error. They become pending again, and what they sent that is still
      held is withdrawn.
    </p>
    {[...member.vins, ...earlierCars(member)]
      .map((number) => lastHolding(member, number))
      .map((holding) => (
        <TakeBack key={holding.id} holding={holding} />
      ))}
    <NoteField />
  </FormDialog>
);

export const Unverify = ({ member, ...dialog }) => (
  <MemberLoader member={member} onClose={dialog.onClose}>
    {(current) => <UnverifyForm member={current} {...dialog} />}
  </MemberLoader>
);
