import { fullName } from '@owners/rules';
import { ResultDialog } from '../components/Dialog.jsx';
import { formatDateTime } from '../format.js';
import { postDecision } from './memberCalls.js';

const showCode = ({ code, login_id, expires_at }) => (
  <>
    <p className="code">{code}</p>
    <p>
      They enter it under “Forgot password”, with their member ID <b>{login_id}</b>. It works once,
      until {formatDateTime(expires_at)}, and is not shown again.
    </p>
  </>
);

export const ResetCode = ({ member, onClose }) => (
  <ResultDialog
    title={`Reset code for ${fullName(member)}`}
    submitLabel="Issue code"
    perform={postDecision(member, 'reset-code')}
    showResult={showCode}
    onClose={onClose}
  >
    <p>Whoever has the code can take over this account, so make sure who is asking.</p>
  </ResultDialog>
);
