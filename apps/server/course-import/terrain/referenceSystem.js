import { createRequire } from 'node:module';
import proj4 from 'proj4';

const require = createRequire(import.meta.url);

const CONVERSION_ADVICE = 'convert the file with `gdalwarp -t_srs EPSG:4326`';
const PROJECTED_MODEL_TYPE = 1;
const UNITS = [
  { code: 9001, name: 'metre', lengthM: 1 },
  { code: 9002, name: 'foot', lengthM: 0.3048 },
  { code: 9003, name: 'US survey foot', lengthM: 1200 / 3937 },
];

/**
 * Datums that are WGS 84, a translation of it, or built into proj4. The others need shift grids
 * that proj4 lacks, or rotations that epsg-index does not always give in proj4's units.
 */
const SUPPORTED_DATUM_PATTERN =
  /\+(datum=|ellps=(GRS80|WGS84)|nadgrids=@null|towgs84=\S+,0,0,0,0 )/;

function findEpsgEntry(code) {
  return require('epsg-index/all.json')[code];
}

function getVerticalUnitM(geoKeys, horizontalEntry) {
  const unitName = findEpsgEntry(geoKeys.VerticalCSTypeGeoKey)?.unit;
  const unit =
    UNITS.find(({ code }) => code === geoKeys.VerticalUnitsGeoKey) ??
    UNITS.find(({ name }) => name === unitName);
  if (!unit && horizontalEntry.unit.includes('foot')) {
    throw new Error(
      'has coordinates in feet and does not declare the unit of its heights; assign a vertical EPSG code',
    );
  }
  return unit?.lengthM ?? 1;
}

/** Returns `{ projection, verticalUnitM }` of a GeoTIFF. `projection.forward` takes [lng, lat]. */
export function parseReferenceSystem(geoKeys) {
  const isProjected = geoKeys.GTModelTypeGeoKey === PROJECTED_MODEL_TYPE;
  const code = geoKeys.ProjectedCSTypeGeoKey ?? (isProjected ? null : geoKeys.GeographicTypeGeoKey);
  const entry = findEpsgEntry(code);
  if (!entry?.proj4) {
    throw new Error(`has no known EPSG coordinate system; ${CONVERSION_ADVICE}`);
  }

  const definition = entry.proj4.replace(/\+nadgrids=OSTN15\S+/, '+datum=OSGB36');
  if (!SUPPORTED_DATUM_PATTERN.test(definition)) {
    throw new Error(`uses EPSG:${code}, whose datum is not supported; ${CONVERSION_ADVICE}`);
  }
  return { projection: proj4(definition), verticalUnitM: getVerticalUnitM(geoKeys, entry) };
}
