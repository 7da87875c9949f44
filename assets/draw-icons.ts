// Draws every icon of the app: `npx tsx assets/draw-icons.ts`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { rampColours } from '@/domain/ramps';

const GROUND = '#2447B2';

/** A house, 100 units square, parted into districts that are shaded as on the map: cheapest first. */
const DISTRICTS = [
  '50,2 -4,50 12,50 12,58 42,52 63,13.5',
  '12,58 42,52 54,72 48,96 12,96',
  '63,13.5 104,50 88,50 88,64 54,72 42,52',
  '54,72 88,64 88,96 48,96',
];
const COLOURS = ['#FFFFFF', ...rampColours('ember', 5)];
const GAP = 3.5;

/** `share` is the house's part of the width. With no `cornerRadius` there is no ground. */
function drawing(share: number, cornerRadius?: number): string {
  const polygons = (paint: (index: number) => string) =>
    DISTRICTS.map((points, index) => `<polygon points="${points}" ${paint(index)}/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${GROUND}"/>`}
  <mask id="gaps">${polygons(() => `fill="#fff" stroke="#000" stroke-width="${GAP}"`)}</mask>
  <g transform="translate(50 49) scale(${share}) translate(-50 -50)" mask="url(#gaps)">
    ${polygons((index) => `fill="${COLOURS[index]}"`)}
  </g>
</svg>
`;
}

const [square, rounded] = [drawing(0.66, 0), drawing(0.7, 22)];
const PICTURES: [path: string, svg: string, pixels: number][] = [
  ['icon.png', square, 1024],
  // A launcher may cut away all but a circle of 61% of the width.
  ['adaptive-icon.png', drawing(0.46), 1024],
  ['splash.png', rounded, 512],
  ['../public/apple-touch-icon.png', square, 180],
  ['../public/icon-192.png', rounded, 192],
  ['../public/icon-512.png', square, 512],
];

for (const [path, svg, pixels] of PICTURES) {
  await sharp(Buffer.from(svg), { density: (72 * pixels) / 100 })
    .resize(pixels)
    .png({ palette: true })
    .toFile(join(import.meta.dirname, path));
}
await writeFile(join(import.meta.dirname, '../public/favicon.svg'), drawing(0.8, 22));
