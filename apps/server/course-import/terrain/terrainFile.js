import { openGeoTiffFile } from './geotiff.js';
import { openHgtFile } from './hgt.js';

/** Returns the result of `callback` for the terrain source of a GeoTIFF or SRTM file. */
export async function runWithTerrainFile(filePath, callback) {
  if (/\.hgt$/i.test(filePath)) {
    return callback(await openHgtFile(filePath));
  }

  const source = await openGeoTiffFile(filePath);
  try {
    return await callback(source);
  } finally {
    await source.close();
  }
}
