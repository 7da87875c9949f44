import { Dimensions } from 'react-native';
import { defineStore } from '@/features/app-state/define-store';
import type { Camera } from '@/geography/types';
import { CENTRAL_TOKYO, MAX_ZOOM, MIN_ZOOM, type Viewport } from '@/geography/viewport';

/** An order to the map, which carries out each new object once. */
export interface CameraMove {
  camera: Camera;
  animated: boolean;
}

interface CameraState {
  /** Where the map last came to rest, or where it is heading. */
  viewport: Viewport;
  move: CameraMove;
  /** Whether a person, a link or an earlier launch has chosen the view. */
  isChosen: boolean;
  moveTo: (camera: Camera, options?: { animated: boolean }) => Viewport;
  onSettled: (viewport: Viewport, byHand: boolean) => void;
}

export const useCameraStore = defineStore<CameraState>(({ userData }) => (set, get) => {
  const { lastCamera } = userData.settings.get();
  const camera = lastCamera ?? CENTRAL_TOKYO;
  const { width, height } = Dimensions.get('window');
  return {
    viewport: { camera, size: { width, height } },
    move: { camera, animated: false },
    isChosen: lastCamera !== null,
    moveTo({ lat, lng, zoom }, { animated } = { animated: true }) {
      const camera = { lat, lng, zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM) };
      const viewport = { ...get().viewport, camera };
      set({ viewport, move: { camera, animated }, isChosen: true });
      return viewport;
    },
    onSettled: (viewport, byHand) => set({ viewport, isChosen: byHand || get().isChosen }),
  };
});
