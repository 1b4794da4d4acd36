import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** Something the user does on the server. A second tap while it runs is ignored. */
export const useAction = (perform, onSuccess) => {
  const running = useRef(false);
  const { mutate, isPending, error, data, variables } = useMutation({
    mutationFn: perform,
    onSuccess,
    onSettled: () => {
      running.current = false;
    },
  });
  const run = (input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  return {
    run,
    retry: () => run(variables),
    busy: isPending,
    input: variables,
    error,
    result: data,
  };
};
