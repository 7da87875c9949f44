import type { BrowserContext, LaunchOptions } from '@playwright/test';
import sharp from 'sharp';
import which from 'which';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The installed Chromium, unable to reach anything but loopback. */
export function launchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export const TILE_URLS = 'https://cyberjapandata.gsi.go.jp/**';

/** Answers every request for a base tile with a blank one. */
export async function serveBlankTiles(context: BrowserContext): Promise<void> {
  const body = await sharp({ create: { width: 1, height: 1, channels: 3, background: '#f4f4f1' } })
    .png()
    .toBuffer();
  await context.route(TILE_URLS, (route) =>
    route.fulfill({ body, contentType: 'image/png', headers: { 'access-control-allow-origin': '*' } }),
  );
}
