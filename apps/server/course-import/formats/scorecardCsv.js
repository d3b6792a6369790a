import { createTextSchema, latitudeSchema, longitudeSchema } from '@pipit/domain/common';
import { holeNumberSchema, MAX_COURSE_NAME_LENGTH, PARS } from '@pipit/domain/courses';
import { z } from 'zod';
import { normalizeName } from '../names.js';
import { parseDecimal } from './csvTable.js';

const METERS_PER_YARD = 0.9144;
const MAX_TEE_NAME_LENGTH = 30;

function createNumberCellSchema(schema) {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number('is not a number'))
    .pipe(schema)
    .optional();
}

const rowSchema = z.object({
  lineNumber: z.int(),
  name: createTextSchema(MAX_COURSE_NAME_LENGTH),
  town: createTextSchema(MAX_COURSE_NAME_LENGTH).optional(),
  lat: createNumberCellSchema(latitudeSchema),
  lng: createNumberCellSchema(longitudeSchema),
  hole: createNumberCellSchema(holeNumberSchema),
  par: createNumberCellSchema(z.literal(PARS)),
  strokeIndex: createNumberCellSchema(z.int().min(1).max(18)),
  tee: createTextSchema(MAX_TEE_NAME_LENGTH).optional(),
  rating: createNumberCellSchema(z.number().min(20).max(90)),
  slope: createNumberCellSchema(z.int().min(55).max(155)),
  meters: createNumberCellSchema(z.number().min(20).max(1000)),
  yards: createNumberCellSchema(z.number().min(20).max(1100)),
});

/** The columns that a row must also fill when it fills the key column. */
const REQUIRED_COLUMNS = {
  lat: ['lng'],
  lng: ['lat'],
  par: ['hole'],
  strokeIndex: ['hole'],
  rating: ['tee', 'slope'],
  slope: ['tee', 'rating'],
};

function parseRow(row) {
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    const [
      {
        path: [column],
        message,
      },
    ] = error.issues;
    throw new Error(
      `line ${row.lineNumber}: ${column} ${row[column] ? `"${row[column]}": ${message}` : 'is empty'}`,
    );
  }

  for (const [column, requiredColumns] of Object.entries(REQUIRED_COLUMNS)) {
    const emptyColumn = row[column] && requiredColumns.find((required) => !row[required]);
    if (emptyColumn) {
      throw new Error(
        `line ${row.lineNumber}: ${column} "${row[column]}" needs a value for ${emptyColumn}`,
      );
    }
  }
  return data;
}

/** Returns the one value that `rows` have in `column`, or null. Rows that disagree are an error. */
function readCommonValue(rows, column) {
  const [firstRow, ...otherRows] = rows.filter((row) => row[column] !== undefined);
  const otherRow = otherRows.find((row) => row[column] !== firstRow[column]);
  if (otherRow) {
    throw new Error(
      `line ${otherRow.lineNumber}: ${column} ${otherRow[column]} contradicts ${firstRow[column]} on line ${firstRow.lineNumber}`,
    );
  }
  return firstRow?.[column] ?? null;
}

function groupRows(rows, column) {
  const filledRows = rows.filter((row) => row[column] !== undefined);
  return [...Map.groupBy(filledRows, (row) => normalizeName(String(row[column]))).values()];
}

function checkStrokeIndexes(rows) {
  for (const [firstRow, ...otherRows] of groupRows(rows, 'strokeIndex')) {
    const otherRow = otherRows.find((row) => row.hole !== firstRow.hole);
    if (otherRow) {
      throw new Error(
        `line ${otherRow.lineNumber}: holes ${firstRow.hole} and ${otherRow.hole} both have stroke index ${firstRow.strokeIndex}`,
      );
    }
  }
}

function buildScorecard(rows) {
  checkStrokeIndexes(rows);
  return {
    name: rows[0].name,
    town: rows[0].town ?? null,
    lat: readCommonValue(rows, 'lat'),
    lng: readCommonValue(rows, 'lng'),
    corrections: {
      holes: groupRows(rows, 'hole').map((holeRows) => ({
        number: holeRows[0].hole,
        par: readCommonValue(holeRows, 'par'),
        strokeIndex: readCommonValue(holeRows, 'strokeIndex'),
      })),
      teeSets: groupRows(rows, 'tee').map((teeRows) => ({
        name: teeRows[0].tee,
        courseRating: readCommonValue(teeRows, 'rating'),
        slopeRating: readCommonValue(teeRows, 'slope'),
      })),
      teeLengths: rows
        .filter((row) => row.hole && row.tee && (row.meters || row.yards))
        .map((row) => ({
          number: row.hole,
          teeSet: row.tee,
          lengthM: row.meters ?? row.yards * METERS_PER_YARD,
        })),
    },
  };
}

/**
 * Returns a scorecard, `{ name, town, lat, lng, corrections }`, for each course in `tableRows`. A
 * row with an empty name or town continues the course of the row above it.
 */
export function parseScorecardRows(tableRows) {
  const rows = [];
  for (const row of tableRows) {
    const previousRow = rows.at(-1);
    const isContinuation = previousRow && (!row.name || row.name === previousRow.name);
    rows.push(
      parseRow(isContinuation ? { name: previousRow.name, town: previousRow.town, ...row } : row),
    );
  }

  const rowsByCourse = Map.groupBy(
    rows,
    ({ name, town = '' }) => `${normalizeName(name)} ${normalizeName(town)}`,
  );
  return [...rowsByCourse.values()].map(buildScorecard);
}
