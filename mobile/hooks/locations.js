import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import * as locationsApi from '../api/locations.js';
import { useServices } from '../context/ServicesContext.js';

const TYPING_PAUSE_MS = 500;
const GEOCODE_STALE_MS = 60_000;
const POSITION_KEY = ['devicePosition'];

const buildGeocodeQuery = (request) => ({
  queryKey: ['geocode', request],
  queryFn: () => locationsApi.geocodeAddress(request),
  staleTime: GEOCODE_STALE_MS,
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
});

/** Returns `geocodeAddress({ address, requireStreet })`, which shares its cache with useLiveGeocode. */
export function useGeocoder() {
  const queryClient = useQueryClient();
  return (request) => queryClient.ensureQueryData(buildGeocodeQuery(request));
}

/** Geocodes `request.address` whenever typing pauses. */
export function useLiveGeocode(request) {
  const [settledAddress] = useDebounce(request.address, TYPING_PAUSE_MS);
  return useQuery({
    ...buildGeocodeQuery(request),
    enabled: settledAddress === request.address && settledAddress.trim() !== '',
  });
}

/** The device's position if permission was given earlier, otherwise null. It never prompts. */
export function useDevicePosition() {
  const { readPosition } = useServices();
  return useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition({ shouldPrompt: false }),
    networkMode: 'always',
    retry: false,
    meta: { isTransient: true },
  });
}

/** Asks for permission, and resolves to `{ position, location }` with the nearest ZIP code. */
export function useLocateDevice() {
  const { readPosition } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const position = await readPosition({ shouldPrompt: true });
      queryClient.setQueryData(POSITION_KEY, position);
      if (!position)
        throw new Error("Your location isn't available. Allow it in Settings, or use a ZIP code.");
      return { position, location: await locationsApi.reverseGeocode(position) };
    },
  });
}

export const useRecentAddresses = () =>
  useQuery({ queryKey: ['recentAddresses'], queryFn: locationsApi.listRecentAddresses }).data
    ?.items ?? [];

export const usePriceGuide = (params) =>
  useQuery({ queryKey: ['priceGuide', params], queryFn: () => locationsApi.getPriceGuide(params) })
    .data;
