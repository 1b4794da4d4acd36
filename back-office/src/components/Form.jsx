import { createContext, useContext, useId } from 'react';
import { PROBLEMS } from '@owners/rules';
import { useChange } from '../api/data.js';
import { Failure } from './Page.jsx';

const Problems = createContext({});

/**
 * Gives `perform` the fields' values by name, and shows the server's objections beside them.
 * With `done`, that line is shown after each success.
 */
export const Form = ({ perform, onSuccess, onCancel, submitLabel, done, children }) => {
  const change = useChange(perform, onSuccess);
  const fields = change.error?.fields;
  const submit = (event) => {
    event.preventDefault();
    change.mutate(Object.fromEntries(new FormData(event.target)));
  };
  return (
    <form onSubmit={submit}>
      <Problems value={fields ?? {}}>{children}</Problems>
      <Failure
        error={fields ? { message: 'Nothing was saved. Check the marked fields.' } : change.error}
      />
      <div className="actions">
        <span role="status">{change.isSuccess && done}</span>
        {onCancel && (
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
        )}
        <button className="main" disabled={change.isPending}>
          {submitLabel}
        </button>
      </div>
    </form>
  );
};

/** `as` is "input", "select" or "textarea". */
export const Field = ({ label, name, hint, as: Control = 'input', ...control }) => {
  const id = useId();
  const problem = useContext(Problems)[name];
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        name={name}
        autoComplete="off"
        aria-invalid={Boolean(problem)}
        aria-describedby={`${id}-note`}
        {...control}
      />
      <small id={`${id}-note`} className={problem ? 'problem' : 'quiet'}>
        {problem ? `This ${PROBLEMS[problem]}.` : hint}
      </small>
    </div>
  );
};

export const Tick = ({ children, ...input }) => (
  <label className="tick">
    <input type="checkbox" {...input} />
    {children}
  </label>
);
