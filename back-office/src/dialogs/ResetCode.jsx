import { useState } from 'react';
import { fullName } from '@owners/rules';
import { Dialog } from '../components/Dialog.jsx';
import { Form } from '../components/Form.jsx';
import { formatDateTime } from '../format.js';
import { postDecision } from './memberCalls.js';

export const ResetCode = ({ member, onClose }) => {
  const [issued, setIssued] = useState(null);
  if (!issued) {
    return (
      <Dialog title={`Reset code for ${fullName(member)}`} onClose={onClose}>
        <Form
          submitLabel="Issue code"
          perform={postDecision(member, 'reset-code')}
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
