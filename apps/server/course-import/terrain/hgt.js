import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { readRasterElevationsM } from './raster.js';

const BYTES_PER_SAMPLE = 2;

/** The samples on a side of a one-degree tile, at three arc seconds and at one. */
const TILE_SIZES = [1201, 3601];

function parseSouthWestCorner(filePath) {
  const match = path
    .basename(filePath)
    .toUpperCase()
    .match(/([NS])(\d{2})([EW])(\d{3})/);
  if (!match) {
    throw new Error('an SRTM tile must be named after its south-west corner, as in N51W002.hgt');
  }
  const [, latHemisphere, lat, lngHemisphere, lng] = match;
  return {
    south: latHemisphere === 'N' ? Number(lat) : -lat,
    west: lngHemisphere === 'E' ? Number(lng) : -lng,
  };
}

/** Returns the terrain source of an SRTM tile: big-endian 16-bit meters, in rows from the north. */
export async function openHgtFile(filePath) {
  const { south, west } = parseSouthWestCorner(filePath);
  const { size: sizeBytes } = await stat(filePath);
  const size = Math.sqrt(sizeBytes / BYTES_PER_SAMPLE);
  if (!TILE_SIZES.includes(size)) {
    throw new Error(
      `is truncated or not an SRTM tile: ${sizeBytes} bytes are not 1201² or 3601² samples`,
    );
  }

  const bytes = await readFile(filePath);
  const raster = {
    width: size,
    height: size,
    locatePixel: ({ lat, lng }) => ({
      row: (south + 1 - lat) * (size - 1),
      column: (lng - west) * (size - 1),
    }),
    readWindow: () => (row, column) => bytes.readInt16BE((row * size + column) * BYTES_PER_SAMPLE),
  };
  return {
    bounds: { minX: west, minY: south, maxX: west + 1, maxY: south + 1 },
    readElevationsM: (points) => readRasterElevationsM(raster, points),
  };
}
