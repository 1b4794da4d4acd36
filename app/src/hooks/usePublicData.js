import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { pathTo, translateClub, VEHICLE_FIELDS } from '@owners/rules';
import { fetchClub, fetchLocations, fetchVehicle } from '../api/calls';
import { queryClient, viewerOf } from '../api/queryClient';
import { clubInPage, vehicleInPage } from '../config/servedPage';
import en from '../locales/en.json';
import { useOnline } from '../stores/connection';
import { keepClub, useCache } from '../stores/publicCache';
import { useCopy, useRegisterCopy } from '../stores/registerCopy';
import { useSession } from '../stores/session';
import { checkRegisterNow, useRegisterCheck } from './useRegisterCheck';
import { useServerData, useViewerKey } from './useServerData';

// Here, something known is `{data, at}`: what the server said, and when.

const answerOf = ({ data, dataUpdatedAt }) => data !== undefined && { data, at: dataUpdatedAt };
const newest = (...known) => known.filter(Boolean).sort((a, b) => b.at - a.at)[0];

/** What is known, in a query's shape. `staleSince` is set when it cannot be refreshed. */
const useShown = (known, error) => {
  const online = useOnline();
  return { data: known?.data, error, staleSince: error || !online ? known?.at : undefined };
};

const buildOf = (vehicle) => JSON.stringify(VEHICLE_FIELDS.map((field) => vehicle?.[field]));

/** Its data is null for a number with no record. */
const vehicleQuery = (number) => ({
  // Long enough that a lookup and the screen it opens are one call.
  staleTime: 2000,
  queryFn: async () => {
    const vehicle = await fetchVehicle(number).catch((error) => {
      if (error.code === 'no_record') return null;
      throw error;
    });
    const { copy } = useRegisterCopy.getState();
    if (copy && buildOf(copy.find(number)) !== buildOf(vehicle)) checkRegisterNow();
    return vehicle;
  },
});

/** Gives a function that says what is known of a car without asking the server. */
export const useKnownVehicles = () => {
  const copy = useCopy();
  const viewer = useSession(viewerOf);
  return (number) =>
    newest(
      answerOf(queryClient.getQueryState(['vehicle', number, viewer]) ?? {}),
      vehicleInPage(number),
      copy && { data: copy.find(number), at: copy.at },
    );
};

/**
 * A car from the device at once, with `checkingSince` as its age until the server has the last
 * word. `data` is null for a number with no record. `answer` is the server's, with the owner card.
 */
export const useVehicle = (number) => {
  const query = useQuery({ ...vehicleQuery(number), queryKey: useViewerKey(['vehicle', number]) });
  const onDevice = useKnownVehicles()(number);
  const answered = query.isSuccess && !query.isFetching;
  const shown = useShown(answered ? answerOf(query) : onDevice, query.error);
  const checkingSince = answered || shown.staleSince ? undefined : onDevice?.at;
  return { ...shown, checkingSince, answer: query.data };
};

/** The server's word on a car: its record, or null. */
export const lookUpVehicle = (number) =>
  queryClient.fetchQuery({
    ...vehicleQuery(number),
    queryKey: ['vehicle', number, viewerOf(useSession.getState())],
  });

/**
 * Every level is counted from the one copy, so they add up. Until there is one, the server counts.
 */
export const useLocations = (place) => {
  const path = pathTo(place);
  const copy = useCopy();
  const checkError = useRegisterCheck();
  const query = useServerData(['locations', ...path], () => fetchLocations(place), {
    enabled: !copy,
  });
  const counted = copy && { data: { items: copy.locations(path) }, at: copy.at };
  return useShown(counted || answerOf(query), copy ? checkError : query.error);
};

const fetchAndKeepClub = async () => {
  const club = await fetchClub();
  keepClub(club);
  return club;
};

export const useClub = () => {
  const query = useServerData(['club'], fetchAndKeepClub, { staleTime: 60_000 });
  const kept = useCache(({ club }) => club);
  const { t } = useTranslation();
  const shown = useShown(answerOf(query) || newest(clubInPage, kept), query.error);
  return { ...shown, data: shown.data && translateClub(shown.data, en.club, t) };
};
