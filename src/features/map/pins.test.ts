import fc from 'fast-check';
import { expect, test } from 'vitest';
import { project } from '@/geography/viewport';
import { cameraOpening, MAX_PINS, PIN_SPACING, placePins } from './pins';

const districtAt = ([north, east, count], index) => ({
  district: { key: `district ${index}`, centre: { lat: 35.6 + north / 5000, lng: 139.6 + east / 5000 } },
  municipality: { code: String(index % 20) },
  rows: { length: count },
});

const anyDistricts = fc
  .array(fc.tuple(fc.nat(1000), fc.nat(1000), fc.integer({ min: 1, max: 900 })), {
    maxLength: 700,
    size: 'max',
  })
  .map((places) => places.map(districtAt));

const anyViewport = fc.record({
  camera: fc.double({ min: 5, max: 18, noNaN: true }).map((zoom) => ({ lat: 35.7, lng: 139.7, zoom })),
  size: fc.constantFrom({ width: 360, height: 640 }, { width: 2560, height: 1400 }),
});

test('at any zoom the pins hold every district once, keep apart, and stay within the budget', () => {
  fc.assert(
    fc.property(anyDistricts, anyViewport, (districts, viewport) => {
      const pins = placePins(districts, viewport);
      expect(pins.length).toBeLessThanOrEqual(MAX_PINS);
      expect(new Set(pins.flatMap(({ members }) => members)).size).toBe(districts.length);
      expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(
        districts.reduce((sum, { rows }) => sum + rows.length, 0),
      );

      const points = pins.filter(({ isNearView }) => isNearView).map(({ position }) => project(position));
      const gaps = points.flatMap(([x, y], index) =>
        points.slice(0, index).map(([u, v]) => Math.hypot(x - u, y - v)),
      );
      expect(Math.min(...gaps) * 2 ** viewport.camera.zoom).toBeGreaterThanOrEqual(PIN_SPACING);
    }),
  );
});

test('tapping a merged pin zooms in until it comes apart', () => {
  fc.assert(
    fc.property(anyDistricts, anyViewport, (districts, viewport) => {
      const pin = placePins(districts, viewport).find(
        ({ members, isNearView }) => isNearView && members.length > 1,
      );
      const camera = pin && cameraOpening(pin, viewport);
      fc.pre(!!camera);
      expect(camera.zoom).toBeGreaterThan(viewport.camera.zoom);
      const opened = placePins(pin.members, { ...viewport, camera });
      expect(opened.filter(({ isNearView }) => isNearView).length).toBeGreaterThan(1);
    }),
    { numRuns: 50 },
  );
});

test('districts on one spot cannot be parted by zooming', () => {
  const viewport = { camera: { lat: 35.6, lng: 139.6, zoom: 13 }, size: { width: 360, height: 640 } };
  const [pin] = placePins(
    [
      [0, 0, 3],
      [0, 0, 4],
    ].map(districtAt),
    viewport,
  );
  expect(pin.count).toBe(7);
  expect(cameraOpening(pin, viewport)).toBeNull();
});
