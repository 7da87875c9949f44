import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { defineStore } from '@/features/app-state/define-store';
import type { LatLng } from '@/geography/types';

const FIX_TIMEOUT_MS = 12_000;
/** Milliseconds and metres. */
const RECENT_FIX = { maxAge: 120_000, requiredAccuracy: 500 };
/** About a kilometre. */
const NEAR_DEGREES = 0.01;
/** How far from any municipality a position still counts as in Japan: a bridge, a ferry, new land. */
const COAST_DEGREES = 0.03;

export type LocationFailure = 'locationUnavailable' | 'outsideCoverage';
type Occasion = 'launch' | 'press';

interface LocationState {
  isAllowed: boolean;
  /** Held in memory only: never stored, sent or put in the address. */
  position: LatLng | null;
  /** With `mayAsk`, puts the question to the person if the system still allows it. */
  checkPermission: (mayAsk: boolean) => Promise<boolean>;
  locate: (occasion: Occasion) => Promise<LatLng | LocationFailure>;
}

// Android reports a lapsed "Only this time" as a refusal that may be asked again.
async function isGranted(mayAsk: boolean): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return granted || (mayAsk && canAskAgain && (await Location.requestForegroundPermissionsAsync()).granted);
}

/** At launch a recent fix will do, and Android must not nag to have location switched on. */
async function findFix(occasion: Occasion): Promise<Location.LocationObject> {
  const recent = occasion === 'launch' ? await Location.getLastKnownPositionAsync(RECENT_FIX) : null;
  const mayShowUserSettingsDialog = occasion === 'press';
  return (
    recent ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog })
  );
}

export const useLocationStore = defineStore<LocationState>(({ geography }) => (set) => ({
  isAllowed: false,
  position: null,
  async checkPermission(mayAsk) {
    const isAllowed = await isGranted(mayAsk).catch(() => false);
    set({ isAllowed });
    return isAllowed;
  },
  async locate(occasion) {
    const fix = await pTimeout(findFix(occasion), { milliseconds: FIX_TIMEOUT_MS }).catch(() => null);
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
