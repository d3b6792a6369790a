import { stringify } from 'csv-stringify/sync';

/**
 * Returns `rows` (arrays, the header first) as a CSV file for spreadsheets. Text that begins like
 * a formula gets a leading apostrophe; pass figures as numbers, which stay numbers.
 */
export function formatCsv(rows) {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
  });
}
