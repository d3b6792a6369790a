// Writes the icons and launch images of the phone and watch apps from mascot.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './paths.js';

const NAVY = '#14213D';
const SQUARE = `<rect width="100" height="100" fill="${NAVY}"/>`;
const DISC = `<circle cx="50" cy="50" r="46" fill="${NAVY}"/>`;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const mascotSvg = await readFile(path.join(import.meta.dirname, 'mascot.svg'), 'utf8');
const MASCOT = mascotSvg.replaceAll(/<\/?svg[^>]*>/g, '');

/** One color, with the outlines and the eye cut out. */
const MONOCHROME_MASCOT = `
  <mask id="mascot">${MASCOT.replaceAll(/#\w{6}/g, (color) => (color === NAVY ? '#000' : '#FFF'))}</mask>
  <rect width="200" height="204" fill="#FFF" mask="url(#mascot)"/>`;

/** `fraction` is the diameter of the circle around the mascot, relative to the side of the image. */
async function writeImage(
  relativePath,
  sizePixels,
  { fraction, background = '', shapes = MASCOT },
) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
      ${background}
      <g transform="translate(50 50) scale(${fraction / 2}) translate(-98 -106)">${shapes}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);

  await mkdir(path.dirname(outputPath), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (background === SQUARE ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function writeAppleImages() {
  const phoneDirectory = 'ios/Pipit/Images.xcassets';
  const watchDirectory = 'ios/PipitWatch/Assets.xcassets';

  await writeImage(`${phoneDirectory}/AppIcon.appiconset/icon.png`, 1024, {
    fraction: 0.84,
    background: SQUARE,
  });
  await writeImage(`${watchDirectory}/AppIcon.appiconset/icon.png`, 1024, {
    fraction: 0.78,
    background: SQUARE,
  });
  await writeImage(`${watchDirectory}/Mascot.imageset/mascot@2x.png`, 128, { fraction: 1 });
  for (const scale of [2, 3]) {
    await writeImage(`${phoneDirectory}/LaunchMascot.imageset/mascot@${scale}x.png`, 160 * scale, {
      fraction: 1,
    });
  }
}

/** An adaptive icon's safe zone is 66 of 108 dp across, and a splash icon's is 192 of 288. */
async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const iconPath = `android/shared/res/mipmap-${density}/ic_launcher`;
    await writeImage(`${iconPath}.png`, 48 * scale, { fraction: 0.74, background: DISC });
    await writeImage(`${iconPath}_foreground.png`, 108 * scale, { fraction: 0.54 });
    await writeImage(`${iconPath}_monochrome.png`, 108 * scale, {
      fraction: 0.5,
      shapes: MONOCHROME_MASCOT,
    });
    await writeImage(
      `android/app/src/main/res/drawable-${density}/launch_mascot.png`,
      288 * scale,
      { fraction: 0.56 },
    );
  }

  const wearDirectory = 'android/wear/src/main/res/drawable-xhdpi';
  await writeImage(`${wearDirectory}/mascot.png`, 128, { fraction: 1 });
  await writeImage(`${wearDirectory}/ic_ongoing.png`, 48, {
    fraction: 1,
    shapes: MONOCHROME_MASCOT,
  });
}

await writeAppleImages();
await writeAndroidImages();
