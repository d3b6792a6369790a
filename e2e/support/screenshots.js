import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { test } from './phone.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 250;

export const LONG_COURSE_NAME = 'The Royal and Ancient Lower Middlesborough Golf Country Club';

const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

const LIGHT_VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'light', textSizePercent: 100 },
  { ...SMALL_PHONE, colorScheme: 'light', textSizePercent: 130 },
];
const DARK_VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'dark', textSizePercent: 100 },
  { ...LARGE_PHONE, colorScheme: 'dark', textSizePercent: 130 },
];

async function applyVariant(phone, devTools, { viewport, insets, colorScheme, textSizePercent }) {
  await phone.page.setViewportSize(viewport);
  await phone.page.emulateMedia({ colorScheme });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await phone.setDeviceState({ textSizePercent });
  await phone.page.evaluate(() => globalThis.document.fonts.ready);
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes the current screen at both phone sizes and text sizes, light and dark, side by side. */
export async function captureScreen(phone, name) {
  const { theme = '' } = test.info().project.metadata;
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const images = [];

  // Capturing in reverse leaves the phone in the first variant.
  for (const variant of (theme
    ? LIGHT_VARIANTS
    : [...LIGHT_VARIANTS, ...DARK_VARIANTS]
  ).toReversed()) {
    await applyVariant(phone, devTools, variant);
    images.unshift(await phone.page.screenshot());
  }

  const outputPath = path.join(OUTPUT_DIRECTORY, theme, `${name}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: 8, halign: 'center', background: '#8D96AA' },
  }).toFile(outputPath);
}

/** Leaves requests that match `urlPattern` unanswered, which holds a screen in its loading state. */
export function holdRequests(phone, urlPattern) {
  return phone.page.route(urlPattern, () => {});
}

export function failRequests(phone, urlPattern) {
  return phone.page.route(urlPattern, (route) => route.abort());
}
