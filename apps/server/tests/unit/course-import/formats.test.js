import { truncate } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { parseCourseText, readCourseFile } from '../../../course-import/formats/courseFile.js';
import {
  buildBoundary,
  buildFeature,
  buildHoleRow,
  formatGeoJson,
  previewTexts,
} from './builders.js';
import { writeTemporaryFile } from './files.js';

const features = [buildBoundary(), ...buildHoleRow(9)];
const geoJson = formatGeoJson(features);

const ways = features.map(({ properties, geometry }, index) => {
  const positions = geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates;
  return {
    type: 'way',
    id: index + 1,
    tags: properties,
    geometry: positions.map(([lon, lat]) => ({ lat, lon })),
  };
});
const overpassJson = JSON.stringify({ elements: ways });

function formatWayXml({ id, tags, geometry }) {
  const nodes = geometry.map(({ lat, lon }) => `<nd lat="${lat}" lon="${lon}"/>`);
  const tagElements = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
  return `<way id="${id}">${nodes.join('')}${tagElements.join('')}</way>`;
}
const osmXml = `<?xml version="1.0"?><osm version="0.6">${ways.map(formatWayXml).join('')}</osm>\n`;

describe('parseCourseText', () => {
  test.each([
    ['Overpass JSON', overpassJson],
    ['OSM XML', osmXml],
  ])('reads the same course from %s as from GeoJSON', (format, text) => {
    expect(previewTexts(text)).toEqual(previewTexts(geoJson));
  });

  test('credits OpenStreetMap for data with its tags', () => {
    expect(parseCourseText(geoJson).drafts[0].attribution).toBe('© OpenStreetMap contributors');
  });

  test.each(['Club survey', null])(
    'takes the credit %s from a GeoJSON attribution',
    (attribution) => {
      expect(parseCourseText(formatGeoJson(features, { attribution })).drafts[0].attribution).toBe(
        attribution,
      );
    },
  );

  test('reads GeoJSON points as a catalog', () => {
    const point = buildFeature(
      { name: 'Otter Creek', addr_city: 'Millbrook' },
      'Point',
      [8.5, 50.5],
    );

    expect(parseCourseText(formatGeoJson([point])).drafts).toMatchObject([
      { name: 'Otter Creek', town: 'Millbrook', lat: 50.5, lng: 8.5, holes: [] },
    ]);
  });

  test.each([
    ['truncated JSON', overpassJson.slice(0, -20), 'is truncated or invalid JSON'],
    ['truncated XML', osmXml.slice(0, -7), 'is truncated'],
    [
      'a timed-out query',
      JSON.stringify({ elements: ways, remark: 'runtime error: Query timed out' }),
      'partial Overpass result',
    ],
    ['an HTML page', '<html><body>Busy</body></html>', 'without an <osm> element'],
    ['other JSON', '{"name":"pipit"}', 'neither Overpass'],
    [
      'an export without golf',
      JSON.stringify({
        elements: [{ type: 'node', id: 1, lat: 1, lon: 1, tags: { name: 'Cafe' } }],
      }),
      'contains no golf course',
    ],
    [
      'projected coordinates',
      formatGeoJson([buildFeature({ name: 'A' }, 'Point', [465_000, 5_590_000])]),
      'not WGS 84',
    ],
    ['an empty file', ' \n', 'is empty'],
  ])('refuses %s', (description, text, message) => {
    expect(() => parseCourseText(text)).toThrow(message);
  });
});

describe('readCourseFile', () => {
  test.each([
    ['a gzipped file', 'course.json.gz', gzipSync(geoJson)],
    ['a byte-order mark', 'course.json', `\uFEFF${geoJson}`],
  ])('reads %s', async (description, fileName, content) => {
    const filePath = await writeTemporaryFile(fileName, content);

    expect(await readCourseFile(filePath)).toEqual(parseCourseText(geoJson));
  });

  test('refuses a truncated gzip file', async () => {
    const filePath = await writeTemporaryFile('course.json.gz', gzipSync(geoJson).subarray(0, 100));

    await expect(readCourseFile(filePath)).rejects.toThrow('truncated gzip');
  });

  test('refuses text that is not UTF-8', async () => {
    const filePath = await writeTemporaryFile(
      'catalog.csv',
      Buffer.from('name,lat,lng\nChâteau,1,1', 'latin1'),
    );

    await expect(readCourseFile(filePath)).rejects.toThrow('is not UTF-8');
  });

  test('refuses a file of more than 256 MB', async () => {
    const filePath = await writeTemporaryFile('region.osm', '');
    await truncate(filePath, 256 * 1024 * 1024 + 1);

    await expect(readCourseFile(filePath)).rejects.toThrow('limit of 256 MB');
  });

  test('refuses a file that decompresses to more than 256 MB', async () => {
    const members = Array(257).fill(gzipSync(Buffer.alloc(1024 * 1024)));
    const filePath = await writeTemporaryFile('region.osm.gz', Buffer.concat(members));

    await expect(readCourseFile(filePath)).rejects.toThrow('limit of 256 MB');
  });
});
