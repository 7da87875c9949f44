import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf, cameraFitting, project } from './viewport';

test('Tokyo Station lies on tile 14552, 6451 of zoom 14', () => {
  const tile = project({ lat: 35.6812, lng: 139.7671 }).map((points) => Math.floor((points * 2 ** 14) / 256));
  expect(tile).toEqual([14552, 6451]);
});

test("the camera that fits a view's bounds is that view's camera", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const size = { width: 390, height: 844 };
  fc.assert(
    fc.property(
      fc.record({ lat: between(24, 45), lng: between(123, 146), zoom: between(5, 18) }),
      (camera) => {
        const fitted = cameraFitting(boundsOf({ camera, size }), size);
        for (const name of ['lat', 'lng', 'zoom']) expect(fitted[name]).toBeCloseTo(camera[name], 6);
      },
    ),
  );
});
