import { Link, useLocation, useNavigate } from 'react-router';
import { client } from '../api/client.js';
import { startSession } from '../api/session.js';
import { Field, Form } from '../components/Form.jsx';
import { PASSWORD_HINT } from '../format.js';

const SignInLayout = ({ title, children }) => (
  <main className="sign-in">
    <title>{title}</title>
    <div className="card">
      <h1>{title}</h1>
      {children}
    </div>
  </main>
);

const IdField = () => (
  <Field label="Administrator ID" name="login_id" autoComplete="username" required autoFocus />
);

export const SignInForm = () => (
  <Form
    submitLabel="Sign in"
    perform={(values) => client.post('/admin/login', values)}
    onSuccess={startSession}
  >
    <IdField />
    <Field
      label="Password"
      name="password"
      type="password"
      autoComplete="current-password"
      required
    />
  </Form>
);

export const SignIn = () => (
  <SignInLayout title="Back office">
    <SignInForm />
    <p>
      <Link to="/reset">Forgot password</Link>
    </p>
    <p className="quiet">New club? Use the set-up link that the server printed when it started.</p>
  </SignInLayout>
);

/** A new password, typed twice: a slip here would lock the administrator out. */
export const NewPasswordFields = ({ label = 'Password' }) => (
  <>
    <Field
      label={label}
      name="password"
      type="password"
      autoComplete="new-password"
      hint={PASSWORD_HINT}
      required
    />
    <Field
      label="The same again"
      name="again"
      type="password"
      autoComplete="new-password"
      required
    />
  </>
);

export const postWithPassword =
  (path, more) =>
  async ({ again, ...values }) => {
    if (again !== values.password) throw new Error('The two passwords differ.');
    return client.post(path, { ...values, ...more });
  };

const useEntering = () => {
  const navigate = useNavigate();
  return (session) => {
    startSession(session);
    navigate('/', { replace: true });
  };
};

export const ForgotPassword = () => (
  <SignInLayout title="Forgot password">
    <p>Ask another administrator for a reset code. They find it under Administrators.</p>
    <Form
      submitLabel="Set new password"
      perform={postWithPassword('/admin/reset')}
      onSuccess={useEntering()}
    >
      <IdField />
      <Field label="Reset code" name="code" required />
      <NewPasswordFields label="New password" />
    </Form>
  </SignInLayout>
);

export const SetUp = () => {
  // After the #, so that it reaches no server's log.
  const token = useLocation().hash.slice(1);
  const enter = useEntering();
  return (
    <SignInLayout title="Set up your club">
      <p>Choose the ID and password of the first administrator. You can add others later.</p>
      <Form
        submitLabel="Create administrator"
        perform={postWithPassword('/admin/setup', { token })}
        onSuccess={enter}
      >
        <IdField />
        <NewPasswordFields />
      </Form>
      <p className="quiet">
        If this server replaces a lost one, do not start a new club. Follow “Restoring on a new
        machine” in the manual’s page on backups, docs/backups.md.
      </p>
    </SignInLayout>
  );
};
