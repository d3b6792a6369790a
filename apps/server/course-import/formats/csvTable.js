import { parse } from 'csv-parse/sync';
import { normalizeName } from '../names.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_ROW_LENGTH = 100_000;
const SUBTOTAL_PATTERN = /^(out|in|totals?)$/i;

/** The accepted headings of each column, as `normalizeName` spells them. An earlier one wins. */
const COLUMN_HEADINGS = {
  name: ['course', 'coursename', 'name', 'golfcourse', 'club', 'clubname', 'courseid'],
  town: ['town', 'city', 'addrcity', 'locality'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  osmId: ['osmid'],
  attribution: ['attribution'],
  hole: ['hole', 'holenumber', 'holeno', 'number'],
  par: ['par'],
  strokeIndex: ['strokeindex', 'si', 'handicap', 'hcp', 'index'],
  tee: ['tee', 'tees', 'teeset', 'teename'],
  rating: ['courserating', 'rating', 'cr'],
  slope: ['sloperating', 'slope'],
  meters: ['meters', 'metres', 'lengthm'],
  yards: ['yards', 'yardage', 'lengthyd'],
};

const PARSER_OPTIONS = {
  max_record_size: MAX_ROW_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/** Returns `[column, cellIndex]` for each known column among the `cells` of a header. */
function locateColumns(cells) {
  const headings = cells.map(normalizeName);
  return Object.entries(COLUMN_HEADINGS)
    .map(([column, names]) => [
      column,
      headings.indexOf(names.find((name) => headings.includes(name))),
    ])
    .filter(([, cellIndex]) => cellIndex >= 0);
}

/** The header is the first line that has a name column and another known column. */
function findHeader(text) {
  const header = text
    .slice(0, MAX_ROW_LENGTH)
    .split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => ({ line, lineNumber: index + 1, delimiter })),
    )
    .find(({ line, delimiter }) => {
      const columns = locateColumns(line.split(delimiter));
      return columns.length >= 2 && columns[0][0] === 'name';
    });
  if (!header) {
    throw new Error(
      'is not Overpass JSON, OSM XML or GeoJSON, and has no CSV header with a "name" or "course" column',
    );
  }
  return header;
}

/** Returns the number in a CSV cell, with a decimal point or comma, or NaN. */
export function parseDecimal(cell) {
  const text = cell.normalize('NFKC').replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

/**
 * Returns `{ columns, rows }` of CSV `text`. A row has its `lineNumber`, and the text of each of
 * its known columns that is not empty.
 */
export function parseCsvTable(text) {
  const { line, lineNumber, delimiter } = findHeader(text);
  const [headings] = parse(line, { ...PARSER_OPTIONS, delimiter });
  const columns = locateColumns(headings);
  let lastCellCount = headings.length;

  function convertRecord(cells, { lines }) {
    if (cells.slice(headings.length).some(Boolean)) {
      throw new Error(
        `line ${lines} has ${cells.length} cells, but the header has ${headings.length}; quote values that contain ${JSON.stringify(delimiter)}`,
      );
    }
    lastCellCount = cells.length;
    const values = columns
      .map(([column, index]) => [column, cells[index]?.replaceAll(/\s+/g, ' ').trim()])
      .filter(([, value]) => value);
    const isRepeatedHeader = columns.every(([, index]) => cells[index] === headings[index]);
    const row = Object.fromEntries([['lineNumber', lines], ...values]);
    const isSubtotal = [row.name, row.hole].some((value) => SUBTOTAL_PATTERN.test(value));
    return isRepeatedHeader || isSubtotal ? null : row;
  }

  const rows = parse(text, {
    ...PARSER_OPTIONS,
    delimiter,
    from_line: lineNumber + 1,
    skip_records_with_empty_values: true,
    on_record: convertRecord,
  });
  if (lastCellCount < headings.length && !'\r\n'.includes(text.at(-1))) {
    throw new Error(`is truncated: its last line has ${lastCellCount} of ${headings.length} cells`);
  }
  return { columns: columns.map(([column]) => column), rows };
}
