import { PARS } from '@pipit/domain/courses';

const MAX_HOLE_NUMBER = 36;
const MAX_STROKE_INDEX = 18;
const MAX_WATERWAY_WIDTH_M = 50;
const PLAYING_AREA_TYPES = ['green', 'fairway', 'tee', 'bunker'];
const WATER_HAZARD_VALUES = ['water_hazard', 'lateral_water_hazard'];
const WATERWAY_WIDTHS_M = new Map([
  ['river', 8],
  ['canal', 6],
  ['stream', 3],
  ['ditch', 2],
]);

/** Matches "3", "1;10", "Hole 3", "A3", "North #3" and "3 (North)". */
const HOLE_REFERENCE_PATTERN =
  /^(?<prefix>\D*)(?<numbers>\d+(?:\s*[;,/&]\s*\d+)*)(?:st|nd|rd|th)?(?<suffix>\D*)$/i;
const HOLE_WORD_PATTERN = /\b(hole|no|nr|loch|bahn|trou|hoyo|buca)\b|[#.:()°–-]/gi;

/** Returns the trimmed text of the first of `keys` that `tags` has, or null. */
function readText(tags, ...keys) {
  const texts = keys
    .map((key) => tags[key])
    .filter((value) => ['string', 'number'].includes(typeof value))
    .map((value) => String(value).trim());
  return texts.find(Boolean) ?? null;
}

function splitValues(text) {
  return text?.split(/\s*[;,/&]\s*/).filter(Boolean) ?? [];
}

function parseHoleReference(text) {
  const { prefix = '', numbers, suffix = '' } = text?.match(HOLE_REFERENCE_PATTERN)?.groups ?? {};
  return {
    numbers: splitValues(numbers)
      .map(Number)
      .filter((number) => number >= 1 && number <= MAX_HOLE_NUMBER),
    affix: `${prefix} ${suffix}`.replaceAll(HOLE_WORD_PATTERN, ' ').trim() || null,
  };
}

/** Returns one number for each of `holeCount` holes from "4" or "4;5". Any other list is ambiguous. */
function parseHoleValues(text, holeCount) {
  const values = splitValues(text).map(Number);
  if (values.length === 1) {
    return Array(holeCount).fill(values[0]);
  }
  return values.length === holeCount ? values : [];
}

/**
 * Returns a hole for each number of a hole line. Its `layoutName` names the course or nine within
 * a facility, and its `numberAffix` is the text beside the number, as in "North 3".
 */
export function parseHoleTags(tags) {
  const fromRef = parseHoleReference(readText(tags, 'ref'));
  const fromName = parseHoleReference(readText(tags, 'name'));
  const { numbers } = fromRef.numbers.length > 0 ? fromRef : fromName;
  const pars = parseHoleValues(readText(tags, 'par', 'golf:par', 'par:men'), numbers.length);
  const strokeIndexes = parseHoleValues(
    readText(tags, 'handicap', 'handicap:men'),
    numbers.length,
  ).map((value) =>
    Number.isInteger(value) && value >= 1 && value <= MAX_STROKE_INDEX ? value : null,
  );

  return numbers.map((number, index) => ({
    number,
    par: PARS.includes(pars[index]) ? pars[index] : null,
    strokeIndex: strokeIndexes[index] ?? null,
    layoutName: readText(tags, 'golf:course:name', 'course:name', 'course'),
    numberAffix: fromRef.affix ?? fromName.affix,
  }));
}

/** Returns the tee sets that a tee names, in title case: `tee=red;gold` gives Red and Gold. */
export function parseTeeSetNames(tags) {
  return splitValues(readText(tags, 'tee', 'golf:tee', 'tee:colour', 'colour'))
    .map((name) => name.toLowerCase().replaceAll('_', ' '))
    .filter((name) => /^[\p{L}\p{N} '-]{1,30}$/u.test(name) && !['yes', 'no'].includes(name))
    .map((name) => name[0].toUpperCase() + name.slice(1));
}

/** Returns the digits of an element ID such as "way/123", or null. Catalogs often omit the type. */
export function parseOsmId(text) {
  return text?.match(/^(?:node\/|way\/|relation\/)?(\d+)$/)?.[1] ?? null;
}

export function parseFacilityTags(tags) {
  const elementId = readText(tags, '@id', 'id');
  return {
    name: readText(tags, 'name', 'name:en', 'official_name', 'Name', 'NAME'),
    town: readText(tags, 'addr:city', 'addr_city', 'addr:town', 'addr:village', 'town', 'city'),
    osmId: parseOsmId(elementId?.includes('/') ? elementId : readText(tags, 'osm_id')),
    declaredHoleCount: Number.parseInt(readText(tags, 'golf:course', 'holes'), 10) || null,
  };
}

/** Returns the outline type of an area with `tags`, or null when a hole map does not show it. */
export function parseOutlineType(tags) {
  if (PLAYING_AREA_TYPES.includes(tags.golf)) {
    return tags.golf;
  }
  const isWater =
    WATER_HAZARD_VALUES.includes(tags.golf) ||
    tags.natural === 'water' ||
    tags.landuse === 'reservoir' ||
    tags.waterway === 'riverbank';
  return isWater ? 'water' : null;
}

/** Returns the width of open water that is mapped as a line, or null for any other line. */
export function parseWaterwayWidthM(tags) {
  const defaultWidthM = WATERWAY_WIDTHS_M.get(
    WATER_HAZARD_VALUES.includes(tags.golf) ? 'stream' : tags.waterway,
  );
  if (!defaultWidthM || (tags.tunnel ?? 'no') !== 'no') {
    return null;
  }
  const widthM = Number(tags.width);
  return widthM > 0 && widthM <= MAX_WATERWAY_WIDTH_M ? widthM : defaultWidthM;
}
