import { groups, sum } from 'd3-array';
import KDBush from 'kdbush';
import type { DistrictResult } from '@/features/sales/results';
import type { Camera, LatLng } from '@/geography/types';
import {
  boundsAround,
  boundsOf,
  cameraFitting,
  isWithin,
  MAX_ZOOM,
  project,
  type Viewport,
} from '@/geography/viewport';

/** Screen points between pins: room for a thumb, and for the shading to show. */
export const PIN_SPACING = 50;
export const MAX_PINS = 150;
/** Screen points beyond the view in which pins stand ready for a pan. */
const VIEW_MARGIN = 60;
/** Pins regroup at these steps of zoom, not at every pinch. */
const ZOOM_STEP = 0.25;

/** One district, or several that would overlap. It stands on the first, which has the most sales. */
export interface Pin {
  key: string;
  position: LatLng;
  count: number;
  members: DistrictResult[];
  isNearView: boolean;
}

function pinOf(members: DistrictResult[], isNearView: boolean): Pin {
  const { key, centre } = members[0]!.district;
  return { key, position: centre, count: sum(members, ({ rows }) => rows.length), members, isNearView };
}

/**
 * Every district is in exactly one pin, so the counts add up to the result count. Those far outside
 * the view share one pin for each municipality.
 */
export function placePins(
  districts: readonly DistrictResult[],
  viewport: Viewport,
  maxPins = MAX_PINS,
): Pin[] {
  const ranked = [...districts].sort(
    (a, b) => b.rows.length - a.rows.length || (a.district.key < b.district.key ? -1 : 1),
  );
  const points = ranked.map(({ district }) => project(district.centre));
  const index = new KDBush(points.length);
  for (const [x, y] of points) index.add(x, y);
  index.finish();

  function clusters(radius: number): DistrictResult[][] {
    const isTaken = new Uint8Array(points.length);
    return points.flatMap(([x, y], leader) => {
      if (isTaken[leader]) return [];
      const members = index.within(x, y, radius).filter((member) => !isTaken[member]);
      for (const member of members) isTaken[member] = 1;
      return [members.sort((a, b) => a - b).map((member) => ranked[member]!)];
    });
  }

  const nearView = boundsOf(viewport, VIEW_MARGIN);
  const isNear = ([leader]: DistrictResult[]) => isWithin(leader!.district.centre, nearView);
  for (let zoom = Math.floor(viewport.camera.zoom / ZOOM_STEP) * ZOOM_STEP; ; zoom -= ZOOM_STEP) {
    const all = clusters(PIN_SPACING / 2 ** zoom);
    const far = groups(
      all.filter((members) => !isNear(members)),
      ([leader]) => leader!.municipality.code,
    );
    const pins = [
      ...all.filter(isNear).map((members) => pinOf(members, true)),
      ...far.map(([, farClusters]) => pinOf(farClusters.flat(), false)),
    ];
    if (pins.length <= maxPins) return pins;
  }
}

/** A closer view in which a merged pin comes apart, or `null` if its districts share one spot. */
export function cameraOpening(pin: Pin, { camera, size }: Viewport): Camera | null {
  // Only a screen reader can press one outside the view.
  if (!pin.isNearView) return { ...pin.position, zoom: camera.zoom };
  const bounds = boundsAround(pin.members.map(({ district }) => district.centre));
  // Once they span twice the spacing, one of them is out of the first one's reach.
  const parting = cameraFitting(bounds, { width: 2 * PIN_SPACING, height: 2 * PIN_SPACING }).zoom + ZOOM_STEP;
  if (parting > MAX_ZOOM || camera.zoom >= MAX_ZOOM) return null;
  const fitting = cameraFitting(bounds, { width: size.width * 0.6, height: size.height * 0.35 });
  return { ...fitting, zoom: Math.max(parting, camera.zoom + 1, Math.min(fitting.zoom, camera.zoom + 2)) };
}
