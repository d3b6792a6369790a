import { buildDraft, OSM_ATTRIBUTION } from '../drafts.js';
import { parseOsmId } from '../mapping/tags.js';
import { parseDecimal } from './csvTable.js';

/** Returns the draft of one row of a catalog, or a report, `{ name, reason }`. */
function parseCatalogRow({ lineNumber, name, town, lat = '', lng = '', ...row }) {
  if (!name) {
    return { name: `Line ${lineNumber}`, reason: 'the name is empty' };
  }

  const position = { lat: parseDecimal(lat), lng: parseDecimal(lng) };
  if (!(Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180)) {
    return {
      name,
      reason: `line ${lineNumber}: latitude "${lat}" and longitude "${lng}" are not a position in decimal degrees`,
    };
  }

  const osmId = parseOsmId(row.osmId);
  const attribution = row.attribution ?? (osmId && OSM_ATTRIBUTION);
  return buildDraft({ name, town, ...position, osmId, attribution });
}

/** Returns a draft or a report for each of `rows`. A catalog with only invalid rows is an error. */
export function parseCatalogRows(rows) {
  const results = rows.map(parseCatalogRow);
  if (results.length > 0 && results.every((result) => result.reason)) {
    throw new Error(`has no valid row (${results[0].name}: ${results[0].reason})`);
  }
  return results;
}
