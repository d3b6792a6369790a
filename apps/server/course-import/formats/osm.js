import convertOsmToGeoJson from 'osm2geojson-lite';
import { parseFeatureCollection } from './geojson.js';

const CONVERTER_OPTIONS = {
  completeFeature: true,
  renderTagged: true,
  excludeWay: false,
  tainted: true,
};

/** Overpass answers a query that ran out of time or memory with partial data and a remark. */
function checkRemark(remark) {
  if (/runtime error/.test(remark)) {
    throw new Error(`is a partial Overpass result: ${remark.trim()}`);
  }
}

function parseOsm(document, defaultName) {
  const { features } = convertOsmToGeoJson(document, CONVERTER_OPTIONS);
  return parseFeatureCollection({ features, isOsmExport: true }, defaultName);
}

/** Returns a draft or a report for each course of a parsed Overpass JSON `document`. */
export function parseOverpassJson(document, defaultName) {
  checkRemark(document.remark);
  return parseOsm(document, defaultName);
}

/** Returns a draft or a report for each course of OSM XML `text`. */
export function parseOsmXml(text, defaultName) {
  if (!/<osm[\s>]/.test(text)) {
    throw new Error('is XML or HTML without an <osm> element');
  }
  // The converter accepts a truncated document.
  if (!text.trimEnd().endsWith('</osm>')) {
    throw new Error('is truncated: it does not end with </osm>');
  }
  checkRemark(text.match(/<remark>([^<]*)/)?.[1]);
  return parseOsm(text, defaultName);
}
