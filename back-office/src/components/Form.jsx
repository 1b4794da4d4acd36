import { createContext, useContext, useEffect, useId, useRef, useState } from 'react';
import { describeProblem } from '@owners/rules';
import { useChange } from '../api/data.js';
import { Failure } from './Page.jsx';

const FormState = createContext({ problems: {}, edited: [] });

/**
 * Gives `perform` the fields' values by name, and shows the server's objections beside them.
 * With `editsOnly` it gets only the edited ones, so that it cannot undo someone else's change.
 * With `done`, that line is shown after each success.
 */
export const Form = ({ perform, editsOnly, onSuccess, onCancel, submitLabel, done, children }) => {
  const [edited, setEdited] = useState([]);
  const change = useChange(perform, onSuccess);
  const fields = change.error?.fields;
  const noteEdit = ({ target: { name } }) => setEdited((names) => [...new Set([...names, name])]);
  const submit = (event) => {
    event.preventDefault();
    const form = event.target;
    const sent = [...new FormData(form)].filter(([name]) => !editsOnly || edited.includes(name));
    const values = Object.fromEntries(sent);
    // What was typed while it was being saved is still an edit.
    const unsaved = (name) => form.elements[name]?.value !== values[name];
    change.mutate(values, { onSuccess: () => setEdited((names) => names.filter(unsaved)) });
  };
  return (
    <form
      onSubmit={submit}
      onChange={noteEdit}
      data-edited={(edited.length > 0 && !change.isPending) || undefined}
    >
      <FormState value={{ problems: fields ?? {}, limits: change.error?.limits, edited }}>
        {children}
      </FormState>
      <Failure
        error={fields ? { message: 'Nothing was saved. Check the marked fields.' } : change.error}
      />
      <div className="actions">
        <span role="status">{change.isSuccess && edited.length === 0 && done}</span>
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

/** `as` is "input", "select" or "textarea". Until it is edited, it follows its `defaultValue`. */
export const Field = ({ label, name, hint, as: Control = 'input', ...control }) => {
  const id = useId();
  const element = useRef();
  const { problems, limits, edited } = useContext(FormState);
  const problem = problems[name];
  const { defaultValue } = control;
  const shownDefault = useRef(defaultValue);
  useEffect(() => {
    if (shownDefault.current === defaultValue || edited.includes(name)) return;
    element.current.value = shownDefault.current = defaultValue ?? '';
  }, [defaultValue, edited, name]);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        ref={element}
        id={id}
        name={name}
        autoComplete="off"
        aria-invalid={Boolean(problem)}
        aria-describedby={`${id}-note`}
        {...control}
      />
      <small id={`${id}-note`} className={problem ? 'problem' : 'quiet'}>
        {problem ? `This ${describeProblem(problem, limits?.[name])}.` : hint}
      </small>
    </div>
  );
};

export const Checkbox = ({ children, ...input }) => (
  <label className="checkbox">
    <input type="checkbox" {...input} />
    {children}
  </label>
);
