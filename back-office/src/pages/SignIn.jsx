import { useLocation, useNavigate } from 'react-router';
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

export const SetUp = () => {
  const navigate = useNavigate();
  // After the #, so that it reaches no server's log.
  const token = useLocation().hash.slice(1);
  const enter = (session) => {
    startSession(session);
    navigate('/', { replace: true });
  };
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
    </SignInLayout>
  );
};
