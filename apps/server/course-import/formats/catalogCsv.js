import { buildDraft, OSM_ATTRIBUTION } from '../drafts.js';
import { parseOsmId } from '../mapping/tags.js';
import { parseDecimal } from './csvTable.js';

/** Returns the draft of one row of a catalog, or a report, `{ name, reason }`. */
export function parseCatalogRow({ lineNumber, name, town, lat = '', lng = '', ...row }) {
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
