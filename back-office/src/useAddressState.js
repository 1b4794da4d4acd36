import { startTransition, useOptimistic } from 'react';
import { useSearchParams } from 'react-router';

/** State that is kept in the page's address, so that Back and a reload bring it back. */
export const useAddressState = (name, initial = '') => {
  const [params, setParams] = useSearchParams();
  // The address follows a moment later, which would make a field's caret jump.
  const [value, show] = useOptimistic(params.get(name) ?? initial);
  const set = (next) =>
    startTransition(() => {
      show(next);
      const query = new URLSearchParams(location.search);
      if (next === initial) query.delete(name);
      else query.set(name, next);
      setParams(query, { replace: true });
    });
  return [value, set];
};
