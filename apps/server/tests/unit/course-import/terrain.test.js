import { createRange } from '@pipit/domain/common';
import { writeArrayBuffer } from 'geotiff';
import { describe, expect, test } from 'vitest';
import { runWithTerrainFile } from '../../../course-import/terrain/terrainFile.js';
import { buildSrtmTile, writeTemporaryFile } from './files.js';

const GEOGRAPHIC_TAGS = {
  GTModelTypeGeoKey: 2,
  GeographicTypeGeoKey: 4326,
  ModelTiepoint: [0, 0, 0, 8, 51, 0],
  ModelPixelScale: [0.1, 0.1, 0],
};

/** Returns a GeoTIFF of 10 × 10 pixels whose value is 10 × row + column. */
function buildGeoTiff(tags) {
  const values = Float32Array.from(createRange(0, 99));
  return Buffer.from(writeArrayBuffer(values, { width: 10, height: 10, ...tags }));
}

/** The pixels are 100 m wide, and the one with the value 44 is centered on (`x`, `y`). */
function buildProjectedGeoTiff(epsgCode, x, y) {
  return buildGeoTiff({
    GTModelTypeGeoKey: 1,
    ProjectedCSTypeGeoKey: epsgCode,
    ModelTiepoint: [0, 0, 0, x - 450, y + 450, 0],
    ModelPixelScale: [100, 100, 0],
  });
}

async function readElevationM(fileName, content, lat, lng) {
  const filePath = await writeTemporaryFile(fileName, content);
  const [elevationM] = await runWithTerrainFile(filePath, (source) =>
    source.readElevationsM([{ lat, lng }]),
  );
  return elevationM;
}

describe('an SRTM tile', () => {
  const tile = buildSrtmTile((row, column) => (row === 600 ? -32_768 : 2 * row + column));

  test('is placed by its name', async () => {
    expect(await readElevationM('S26W071.hgt', tile, -25.25, -70.9)).toBeCloseTo(720);
  });

  test.each([
    ['in a void', 50.5],
    ['outside it', 51.1],
  ])('has no value %s', async (description, lat) => {
    expect(await readElevationM('N50E008.hgt', tile, lat, 8.5)).toBeNull();
  });

  test.each([
    ['N50E008.hgt', 1000, 'is truncated'],
    ['terrain.hgt', tile.length, 'south-west corner'],
  ])('named %s with %i bytes is refused', async (fileName, sizeBytes, message) => {
    await expect(readElevationM(fileName, tile.subarray(0, sizeBytes), 50, 8)).rejects.toThrow(
      message,
    );
  });
});

describe('a GeoTIFF', () => {
  const readGeographicM = (tags, lat, lng) =>
    readElevationM('dem.tif', buildGeoTiff({ ...GEOGRAPHIC_TAGS, ...tags }), lat, lng);

  test('is interpolated between pixel centers', async () => {
    expect(await readGeographicM({}, 50.75, 8.4)).toBeCloseTo(23.5);
  });

  test('of points has a pixel center at its tie point', async () => {
    expect(await readGeographicM({ GTRasterTypeGeoKey: 2 }, 50.8, 8.4)).toBeCloseTo(24);
  });

  test('has values up to its edge', async () => {
    expect(await readGeographicM({}, 50.95, 8.999)).toBeCloseTo(9);
  });

  test('has no value past its edge', async () => {
    expect(await readGeographicM({}, 50.95, 9.001)).toBeNull();
  });

  test('has no value at a no-data pixel', async () => {
    expect(await readGeographicM({ GDAL_NODATA: '23' }, 50.75, 8.35)).toBeNull();
  });

  test('in feet is converted to meters', async () => {
    expect(await readGeographicM({ VerticalUnitsGeoKey: 9002 }, 50.85, 8.05)).toBeCloseTo(3.048);
  });

  test('in UTM is projected', async () => {
    const file = buildProjectedGeoTiff(26_915, 500_000, 4_982_950);

    expect(await readElevationM('dem.tif', file, 45, -93)).toBeCloseTo(44, 0);
  });

  test('on the British National Grid is shifted to WGS 84', async () => {
    const file = buildProjectedGeoTiff(27_700, 651_410, 313_177);

    expect(await readElevationM('dem.tif', file, 52.65798, 1.71605)).toBeCloseTo(44, 0);
  });

  test.each([
    ['truncated', buildGeoTiff(GEOGRAPHIC_TAGS).subarray(0, -40), 'is truncated'],
    ['on a datum that needs a shift grid', buildProjectedGeoTiff(31_467, 0, 0), 'EPSG:31467'],
    ['in feet without a vertical unit', buildProjectedGeoTiff(2264, 0, 0), 'unit of its heights'],
    ['another kind of file', 'name,lat,lng', 'is not a GeoTIFF'],
  ])('is refused when it is %s', async (description, file, message) => {
    await expect(readElevationM('dem.tif', file, 50, 8)).rejects.toThrow(message);
  });
});
