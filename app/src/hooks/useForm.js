import { useState } from 'react';
import { useAction } from './useAction';

/**
 * A form whose `checks` are the server's own rules. A field follows `initial` until it is edited,
 * and `perform(values, edits)` can send the edited ones alone. Problems show beside their fields
 * once the user has tried to submit, and `error` is any failure that belongs to no field.
 */
export const useForm = ({ initial, typed: typedEarlier = {}, checks, perform, onSuccess }) => {
  const [typed, setTyped] = useState(typedEarlier);
  const [tried, setTried] = useState(false);
  const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]);
  const edits = Object.fromEntries(Object.entries(typed).filter(differs));
  const values = { ...initial, ...edits };
  const action = useAction(
    (sent) => perform(sent.values, sent.edits),
    (result, sent, inView) => onSuccess?.(result, sent.values, inView),
  );
  const refused = action.error?.fields ?? {};
  const check = (name) => checks[name]?.(values[name]);
  const invalid = Object.keys(checks).some(check);

  const set = (name, value) =>
    setTyped((current) =>
      Object.fromEntries(Object.entries({ ...current, [name]: value }).filter(differs)),
    );
  const submit = () => {
    setTried(true);
    if (!invalid) action.run({ values, edits });
  };
  const problemOf = (name) =>
    (tried && check(name)) ||
    (action.input?.values[name] === values[name] && refused[name]) ||
    null;

  return {
    values,
    set,
    edits,
    reset: (names = Object.keys(initial)) =>
      setTyped((current) =>
        Object.fromEntries(Object.entries(current).filter(([name]) => !names.includes(name))),
      ),
    submit,
    problemOf,
    busy: action.busy,
    result: action.result,
    error: Object.keys(refused).some((name) => name in values) ? null : action.error,
    hasProblems: Object.keys(values).some(problemOf),
    edited: Object.keys(edits).length > 0,
    field: (name) => ({
      value: values[name],
      onChangeText: (text) => set(name, text),
      onSubmitEditing: submit,
      readOnly: action.busy,
      problem: problemOf(name),
    }),
  };
};

export const required = (typed) => (typed ? null : 'required');
