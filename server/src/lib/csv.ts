import { stringify } from 'csv-stringify/sync';

/** CSV that Excel opens correctly: a UTF-8 BOM, CRLF line ends, and formulas escaped. */
export function formatCsv(rows: (string | number | null)[][]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // With CRLF as the delimiter, a cell that holds a bare line feed is not quoted by default.
    quoted_match: /[\r\n]/,
  });
}
