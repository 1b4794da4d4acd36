// The decisions about a member. Each says what it will do before it does it.
import { useState } from 'react';
import { fullName, readNumber } from '@owners/rules';
import { client } from '../api/client.js';
import { pluralize, formatDateTime } from '../format.js';
import { Dialog, FormDialog } from './Dialog.jsx';
import { Field, Form, Checkbox } from './Form.jsx';

const pathOf = (member, action = '') => `/admin/members/${member.id}${action && `/${action}`}`;
const post = (member, action) => (values) => client.post(pathOf(member, action), values);

const Note = ({ label = 'Note for the history (optional)' }) => (
  <Field as="textarea" name="note" label={label} />
);

export const Verify = ({ member, ...dialog }) => {
  const taken = member.cars.filter(({ holder }) => holder);
  const waiting = member.cars.reduce((sum, car) => sum + car.held_messages, 0);
  return (
    <FormDialog
      title={`Verify ${fullName(member)}`}
      submitLabel="Verify"
      perform={({ note, transfer }) =>
        post(member, 'verify')({ note, transfer: Boolean(transfer) })
      }
      {...dialog}
    >
      <p>
        They will be listed, see other members and be able to write to them.
        {waiting > 0 && ` ${pluralize(waiting, 'waiting message')} will be delivered to them.`}
      </p>
      <Note label="How did you check ownership?" />
      {taken.length > 0 && (
        <Checkbox name="transfer" required>
          Transfer{' '}
          {taken.map((car) => `No. ${car.vin_number} from ${car.holder.name}`).join(' and ')}
        </Checkbox>
      )}
    </FormDialog>
  );
};

export const Unverify = ({ member, ...dialog }) => (
  <FormDialog
    title={`Undo the verification of ${fullName(member)}`}
    submitLabel="Make pending"
    perform={post(member, 'unverify')}
    {...dialog}
  >
    <p>
      For someone verified in error. They become pending again, and every message they received is
      taken back and held for the true owner. Cars that were transferred to them do not go back by
      themselves.
    </p>
    <Note />
  </FormDialog>
);

export const Reject = ({ member, ...dialog }) => (
  <FormDialog
    title={`Reject ${fullName(member)}`}
    submitLabel="Reject"
    perform={post(member, 'reject')}
    {...dialog}
  >
    <p>
      The request and the account are erased. No e-mail is sent: tell them yourself, if you wish.
    </p>
  </FormDialog>
);

/** `member` may also be just `{id, name}`. */
export const Suspend = ({ member, ...dialog }) => (
  <FormDialog
    title={`Suspend ${member.name ?? fullName(member)}`}
    submitLabel="Suspend"
    perform={({ note, withdraw }) =>
      post(member, 'suspend')({ note, withdraw_held: Boolean(withdraw) })
    }
    {...dialog}
  >
    <p>
      They are signed out and leave the directory. They keep their cars, and messages to those are
      held.
    </p>
    <Note />
    <Checkbox name="withdraw">Also withdraw the messages they sent that are still held</Checkbox>
  </FormDialog>
);

export const Reinstate = ({ member, ...dialog }) => (
  <FormDialog
    title={`Reinstate ${fullName(member)}`}
    submitLabel="Reinstate"
    perform={post(member, 'reinstate')}
    {...dialog}
  >
    <p>They can sign in again, and get the messages that were held meanwhile.</p>
    <Note />
  </FormDialog>
);

export const EditName = ({ member, ...dialog }) => (
  <FormDialog
    editsOnly
    title="Edit name"
    submitLabel="Save"
    perform={(names) => client.patch(pathOf(member), names)}
    {...dialog}
  >
    <Field label="First name" name="first_name" defaultValue={member.first_name} required />
    <Field label="Last name" name="last_name" defaultValue={member.last_name} required />
  </FormDialog>
);

export const EditCars = ({ member, adding = [], ...dialog }) => {
  const [typed, setTyped] = useState([...new Set([...member.vins, ...adding])].join('\n'));
  const [contested, setContested] = useState(false);
  const vins = typed.split('\n').filter((line) => line.trim());
  const save = ({ transfer }) =>
    client.put(pathOf(member, 'vins'), { vins, transfer: Boolean(transfer) }).catch((error) => {
      setContested(error.code === 'vin_taken');
      throw error;
    });
  return (
    <FormDialog title={`Cars of ${fullName(member)}`} submitLabel="Save" perform={save} {...dialog}>
      <Field
        as="textarea"
        name="vins"
        label="Numbers or VINs, one on each line"
        rows={5}
        value={typed}
        onChange={(event) => {
          setTyped(event.target.value);
          // Consent to a transfer was for the cars that were listed then.
          setContested(false);
        }}
        hint={`Read as: ${vins.map((line) => readNumber(line) ?? 'not valid').join(', ') || 'no cars'}`}
      />
      {contested && <Checkbox name="transfer">Transfer from the member who holds it now</Checkbox>}
    </FormDialog>
  );
};

export const IssueCode = ({ member, onClose }) => {
  const [issued, setIssued] = useState(null);
  if (!issued) {
    return (
      <Dialog title={`Reset code for ${fullName(member)}`} onClose={onClose}>
        <Form
          submitLabel="Issue code"
          perform={post(member, 'reset-code')}
          onSuccess={setIssued}
          onCancel={onClose}
        >
          <p>Whoever has the code can take over this account, so make sure who is asking.</p>
        </Form>
      </Dialog>
    );
  }
  return (
    <Dialog title={`Reset code for ${fullName(member)}`} onClose={onClose}>
      <p className="code">{issued.code}</p>
      <p>
        They enter it under “Forgot password”, with their member ID <b>{issued.login_id}</b>. It
        works once, until {formatDateTime(issued.expires_at)}, and is not shown again.
      </p>
      <div className="actions">
        <button onClick={onClose}>Done</button>
      </div>
    </Dialog>
  );
};

export const Erase = ({ member, ...dialog }) => (
  <FormDialog
    title={`Delete ${fullName(member)}`}
    submitLabel="Delete for good"
    perform={() => client.delete(pathOf(member))}
    {...dialog}
  >
    <p>
      This erases the person, from the history too, and the messages they sent. Their cars stay in
      the register. It cannot be undone.
    </p>
  </FormDialog>
);
