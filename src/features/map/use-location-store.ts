import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { defineStore } from '@/features/app-state/define-store';
import type { LatLng } from '@/geography/types';

const FIX_TIMEOUT_MS = 12_000;
/** About a kilometre. */
const NEAR_DEGREES = 0.01;
/** How far from any municipality a position still counts as in Japan: a bridge, a ferry, new land. */
const COAST_DEGREES = 0.03;

export type LocationFailure = 'locationUnavailable' | 'outsideCoverage';

interface LocationState {
  isAllowed: boolean;
  /** Held in memory only: never stored, sent or put in the address. */
  position: LatLng | null;
  /** Asks only if the person has not yet answered. */
  askPermission: () => Promise<boolean>;
  locate: () => Promise<LatLng | LocationFailure>;
}

async function isGranted(): Promise<boolean> {
  const known = await Location.getForegroundPermissionsAsync();
  if (known.status !== Location.PermissionStatus.UNDETERMINED) return known.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const useLocationStore = defineStore<LocationState>(({ geography }) => (set) => ({
  isAllowed: false,
  position: null,
  async askPermission() {
    const isAllowed = await isGranted().catch(() => false);
    set({ isAllowed });
    return isAllowed;
  },
  async locate() {
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    const fix = await pTimeout(request, { milliseconds: FIX_TIMEOUT_MS }).catch(() => null);
    if (!fix) return 'locationUnavailable';
    const { latitude: lat, longitude: lng } = fix.coords;
    const around = [
      lng - COAST_DEGREES,
      lat - COAST_DEGREES,
      lng + COAST_DEGREES,
      lat + COAST_DEGREES,
    ] as const;
    const isCovered = await geography.hasMoreMunicipalitiesThan(0, around).catch(() => true);
    if (!isCovered) return 'outsideCoverage';
    set({ position: { lat, lng } });
    return { lat, lng };
  },
}));

/** A view centred this close to the device would give its position away. */
export const revealsPosition = (centre: LatLng, position: LatLng | null): boolean =>
  position !== null && Math.hypot(centre.lat - position.lat, centre.lng - position.lng) < NEAR_DEGREES;
