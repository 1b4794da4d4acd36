import { useState } from 'react';
import { useAction } from './useAction';

/**
 * A form whose `checks` are the server's own rules. Problems show beside their fields once the user
 * has tried to submit, and `error` is any failure that belongs to no field.
 */
export const useForm = ({ initial, checks, perform, onSuccess }) => {
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const action = useAction(perform, onSuccess);
  const refused = action.error?.fields ?? {};
  const check = (name) => checks[name]?.(values[name]);
  const invalid = Object.keys(checks).some(check);

  const set = (name, value) => setValues((current) => ({ ...current, [name]: value }));
  const submit = () => {
    setTried(true);
    if (!invalid) action.run(values);
  };
  const problemOf = (name) =>
    (tried && check(name)) || (action.input?.[name] === values[name] && refused[name]) || null;

  return {
    values,
    set,
    submit,
    problemOf,
    busy: action.busy,
    result: action.result,
    error: Object.keys(refused).some((name) => name in values) ? null : action.error,
    hasProblems: Object.keys(values).some(problemOf),
    edited: Object.keys(initial).some((name) => String(values[name]) !== String(initial[name])),
    field: (name) => ({
      value: values[name],
      onChangeText: (text) => set(name, text),
      onSubmitEditing: submit,
      problem: problemOf(name),
    }),
  };
};

export const required = (typed) => (typed ? null : 'required');
