import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { cross, greatest, least, mean, min, pairs, range } from 'd3-array';
import { Delaunay } from 'd3-delaunay';
import { CITY_LIMITS, WARDS, type LngLat, type Ward } from './wards';

/** Kilometres east and north of the city's centre. */
type Point = [x: number, y: number];

/** The ground of one district. */
export interface Plot {
  ward: Ward;
  /** Inside the outline. */
  point: LngLat;
  kmFromCentre: number;
  outline: LngLat[];
}

const CENTRE: LngLat = [139.745, 35.675];
const KM_PER_DEGREE = { lng: 90.4, lat: 111 };
const GRID_KM = 0.3;
/** How far open ground keeps from a district's centre, so that districts on the edge are of full size. */
const MARGIN_KM = 1.1;
const BEND_EVERY_KM = 0.11;

const toPoint = ([lng, lat]: LngLat): Point => [
  (lng - CENTRE[0]) * KM_PER_DEGREE.lng,
  (lat - CENTRE[1]) * KM_PER_DEGREE.lat,
];
const toLngLat = ([x, y]: Point): LngLat => [
  Number((CENTRE[0] + x / KM_PER_DEGREE.lng).toFixed(5)),
  Number((CENTRE[1] + y / KM_PER_DEGREE.lat).toFixed(5)),
];
const distance = (a: Point, b: Point) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
const distanceToNearest = (from: Point, others: Point[]) => min(others, (to) => distance(from, to)) ?? 0;

function wardAt(point: Point): Ward | undefined {
  if (!booleanPointInPolygon(toLngLat(point), { type: 'Polygon', coordinates: [CITY_LIMITS] })) return;
  return least(WARDS, (ward) => distanceToNearest(point, ward.anchors.map(toPoint)));
}

/** Spaces centres loosely over some ground, then moves each to the middle of the part nearest to it. */
function spreadCentres(ground: Point[], count: number, random: () => number): Point[] {
  const centres: Point[] = [];
  while (centres.length < count) {
    const candidates = range(12).map(() => ground[Math.floor(random() * ground.length)]!);
    centres.push(greatest(candidates, (candidate) => distanceToNearest(candidate, centres))!);
  }
  const triangles = Delaunay.from(centres);
  const owners = ground.map((point) => triangles.find(...point));
  return centres.map((_, index) => {
    const part = ground.filter((_, at) => owners[at] === index);
    return [mean(part, ([x]) => x)!, mean(part, ([, y]) => y)!];
  });
}

/** Bends the plane by a run of wavy shears. A shear never folds it, so neighbours neither part nor overlap. */
function createBend(random: () => number): (point: Point) => Point {
  const shears = [3.7, 3.1, 2.6, 2.1, 1.7, 1.4, 1.1, 0.9, 0.7].map((wavelengthKm) => ({
    wavelengthKm,
    angle: random() * Math.PI,
    phase: random(),
  }));
  return (start) =>
    shears.reduce(([x, y], { wavelengthKm, angle, phase }): Point => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const wave = Math.sin(2 * Math.PI * ((x * cos + y * sin) / wavelengthKm + phase));
      // A clipped wave gives straight runs and sudden jogs, like a border that follows streets.
      const shift = Math.max(-1, Math.min(1, wave * 3.5)) * wavelengthKm * 0.042;
      return [x - shift * sin, y + shift * cos];
    }, start);
}

/** The same points from either end, so that both sides of a border bend alike. */
function pointsAlong(from: Point, to: Point): Point[] {
  const steps = Math.ceil(distance(from, to) / BEND_EVERY_KM);
  const between = (axis: 0 | 1, step: number) => (from[axis] * (steps - step) + to[axis] * step) / steps;
  return range(steps).map((step) => (step === 0 ? from : [between(0, step), between(1, step)]));
}

/** Divides the city into plots that meet without gaps, ward by ward. */
export function layOutPlots(random: () => number): Plot[] {
  const axis = range(-21, 21, GRID_KM);
  const grid = cross(axis, axis, (x, y): Point => [x + random() * GRID_KM, y + random() * GRID_KM]);
  const owners = grid.map(wardAt);
  const groundOf = (ward?: Ward) => grid.filter((_, index) => owners[index] === ward);

  const sites = WARDS.flatMap((ward) =>
    spreadCentres(groundOf(ward), ward.districtCount, random).map((centre) => ({ ward, centre })),
  );
  const centres = sites.map(({ centre }) => centre);
  const triangles = Delaunay.from(centres);
  const openGround = groundOf(undefined).filter(
    (point) => distance(point, centres[triangles.find(...point)]!) > MARGIN_KM,
  );
  const cells = Delaunay.from([...centres, ...openGround]).voronoi([-25, -25, 25, 25]);

  const bend = createBend(random);
  return sites.map(({ ward, centre }, index) => {
    const ring = pairs(cells.cellPolygon(index)).flatMap(([from, to]) => pointsAlong(from, to));
    return {
      ward,
      point: toLngLat(bend(centre)),
      kmFromCentre: distance(centre, [0, 0]),
      outline: [...ring, ring[0]!].map(bend).map(toLngLat),
    };
  });
}
