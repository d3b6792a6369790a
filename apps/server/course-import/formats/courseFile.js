import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { describeInvalidIdentity } from '../drafts.js';
import { removeDuplicateEntries } from '../matching.js';
import { parseCatalogRows } from './catalogCsv.js';
import { parseCsvTable } from './csvTable.js';
import { parseFeatureCollection } from './geojson.js';
import { parseOsmXml, parseOverpassJson } from './osm.js';
import { parseScorecardRows } from './scorecardCsv.js';

const MAX_FILE_SIZE_MB = 256;
const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
const TOO_LARGE_MESSAGE = `exceeds the limit of ${MAX_FILE_SIZE_MB} MB after decompression; split it into smaller regions`;

const READ_ERROR_MESSAGES = {
  ERR_BUFFER_TOO_LARGE: TOO_LARGE_MESSAGE,
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'is not UTF-8 text; save a spreadsheet as "CSV UTF-8", and end the name of a gzipped file with .gz',
  Z_BUF_ERROR: 'is a truncated gzip file',
  Z_DATA_ERROR: 'is not a valid gzip file',
};

function parseJson(text, defaultName) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new Error(`is truncated or invalid JSON: ${error.message}`, { cause: error });
  }

  if (Array.isArray(document.elements)) {
    return parseOverpassJson(document, defaultName);
  }
  if (Array.isArray(document.features)) {
    return parseFeatureCollection(document, defaultName);
  }
  throw new Error('is JSON with neither Overpass "elements" nor GeoJSON "features"');
}

function parseCsv(text) {
  const { columns, rows } = parseCsvTable(text);
  const hasColumns = (...names) => names.every((name) => columns.includes(name));

  if (hasColumns('hole', 'par') || hasColumns('hole', 'strokeIndex') || hasColumns('tee')) {
    return { scorecards: parseScorecardRows(rows) };
  }
  if (hasColumns('lat', 'lng')) {
    return { results: parseCatalogRows(rows) };
  }
  throw new Error(
    'has neither the "latitude" and "longitude" columns of a catalog nor the "hole" and "par" or "tee" columns of a scorecard',
  );
}

function parseByFormat(text, defaultName) {
  const firstCharacter = text.match(/\S/)?.[0];
  if (!firstCharacter) {
    throw new Error('is empty');
  }
  if (firstCharacter === '<') {
    return { results: parseOsmXml(text, defaultName) };
  }
  return '{['.includes(firstCharacter) ? { results: parseJson(text, defaultName) } : parseCsv(text);
}

/**
 * Returns `{ drafts, scorecards, skippedCourses, duplicateCount }` for the `text` of a course file
 * in any format. `name` names an unnamed facility, and `attribution` replaces the file's credit.
 */
export function parseCourseText(text, { name, attribution } = {}) {
  const { results = [], scorecards = [] } = parseByFormat(text, name);
  if (results.length === 0 && scorecards.length === 0) {
    throw new Error('contains no golf course');
  }

  const validDrafts = [];
  const skippedCourses = [];
  for (const result of results) {
    const reason = result.reason ?? describeInvalidIdentity(result);
    if (reason) {
      skippedCourses.push({ name: result.name, reason });
    } else {
      validDrafts.push(attribution ? { ...result, attribution } : result);
    }
  }

  const drafts = removeDuplicateEntries(validDrafts);
  return { drafts, scorecards, skippedCourses, duplicateCount: validDrafts.length - drafts.length };
}

async function readText(filePath) {
  if ((await stat(filePath)).size > MAX_FILE_SIZE_BYTES) {
    throw new Error(TOO_LARGE_MESSAGE);
  }
  const fileBytes = await readFile(filePath);
  const bytes = /\.gz$/i.test(filePath)
    ? gunzipSync(fileBytes, { maxOutputLength: MAX_FILE_SIZE_BYTES })
    : fileBytes;
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

/** Returns the result of `parseCourseText` for the file at `filePath`, which may be gzipped. */
export async function readCourseFile(filePath, options) {
  const text = await readText(filePath).catch((error) => {
    throw new Error(READ_ERROR_MESSAGES[error.code] ?? error.message, { cause: error });
  });
  return parseCourseText(text, options);
}
