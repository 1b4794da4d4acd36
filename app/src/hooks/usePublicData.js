import { useQuery } from '@tanstack/react-query';
import { VEHICLE_FIELDS } from '@owners/rules';
import { fetchClub, fetchLocations, fetchVehicle } from '../api/calls';
import { queryClient, viewerOf } from '../api/queryClient';
import { useOnline } from '../stores/connection';
import { cachePublic, isCached, useCached } from '../stores/publicCache';
import { useSession } from '../stores/session';
import { useViewerKey } from './useServerData';

const caching = (key, fetch, publicPart = (answer) => answer) => ({
  key,
  // Long enough that a lookup and the screen it opens are one call.
  staleTime: 2000,
  queryFn: async () => {
    try {
      const answer = await fetch();
      cachePublic(key, publicPart(answer));
      return answer;
    } catch (error) {
      if (error.code === 'no_record') cachePublic(key, null);
      throw error;
    }
  },
});

/** Shows the device's copy at once and refreshes behind it. `staleSince` is set when it can't. */
const usePublicData = ({ key, ...options }) => {
  const { data, error } = useQuery({ ...options, queryKey: useViewerKey(key) });
  const cached = useCached(key);
  const online = useOnline();
  return {
    error,
    data: error?.code === 'no_record' ? undefined : (data ?? cached?.data),
    staleSince: error || !online ? cached?.fetchedAt : undefined,
  };
};

// By a list of what may be kept, so that the owner card can never reach the device's storage.
const buildFields = (vehicle) =>
  Object.fromEntries(VEHICLE_FIELDS.map((field) => [field, vehicle[field]]));
const vehicleQuery = (number) =>
  caching(['vehicle', number], () => fetchVehicle(number), buildFields);

export const useVehicle = (number) => usePublicData(vehicleQuery(number));

/** Settles once Vehicle Detail has something to show, and fails if it would have nothing. */
export const lookUpVehicle = async (number) => {
  const { key, ...options } = vehicleQuery(number);
  if (isCached(key)) return;
  await queryClient.fetchQuery({ ...options, queryKey: [...key, viewerOf(useSession.getState())] });
};

export const useLocations = (place) =>
  usePublicData(caching(['locations', ...Object.values(place)], () => fetchLocations(place)));

export const useClub = () => usePublicData({ ...caching(['club'], fetchClub), staleTime: 60_000 });
