import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissFailure, reportFailure } from '../stores/changes';
import { currentMemberId } from '../stores/session';

/** Gives a function that says whether this component is in view at the moment it is asked. */
const useInView = () => {
  const navigation = useNavigation();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return () => mounted.current && navigation.isFocused();
};

/**
 * What a form or dialog does on the server. Keep its input locked while `busy`: a second tap is
 * then the same request, and is ignored. A failure that comes once the user has left is reported
 * wherever they are. `onSuccess(result, input, inView)` is called in any case.
 */
export const useAction = (perform, onSuccess) => {
  const { t } = useTranslation();
  const screen = useRoute().name;
  const inView = useInView();
  const running = useRef(false);
  const { mutate, isPending, error, data, variables } = useMutation({
    mutationFn: perform,
    onMutate: currentMemberId,
    onSuccess: (result, input) => {
      dismissFailure(screen);
      return onSuccess?.(result, input, inView());
    },
    onError: (_error, _input, memberId) => {
      if (!inView()) reportFailure({ subject: screen, label: t(`titles.${screen}`), memberId });
    },
    onSettled: () => {
      running.current = false;
    },
  });
  const run = (input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  return { run, busy: isPending, input: variables, error, result: data };
};
