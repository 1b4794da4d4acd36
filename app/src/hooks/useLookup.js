import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../stores/connection';
import { lookUpVehicle, useKnownVehicles } from './usePublicData';

/**
 * A search by number. A car that the device knows is found at once. For any other the server is
 * asked, since it may have been added. Its answer counts only until the next `search` or `forget`,
 * and only while the user stays on this screen.
 */
export const useLookup = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const knownOf = useKnownVehicles();
  const { mutate, reset, variables, error, isPending } = useMutation({ mutationFn: lookUpVehicle });
  const noConnection = error?.code === 'no_connection';

  useEffect(() => navigation.addListener('blur', reset), [navigation, reset]);
  useEffect(() => {
    if (noConnection && online) reset();
  }, [noConnection, online, reset]);

  const search = (number, onFound) => {
    if (!knownOf(number)?.data) {
      return mutate(number, { onSuccess: (vehicle) => vehicle && onFound() });
    }
    reset();
    return onFound();
  };

  const known = variables && knownOf(variables);
  const noRecord = !isPending && known?.data === null;
  return {
    search,
    forget: reset,
    busy: isPending,
    noRecord,
    // When the device's copy says "no record", a lost connection is not shown as an error too.
    error: noRecord && noConnection ? null : error,
    staleSince: noRecord && (error || !online) ? known.at : undefined,
  };
};
