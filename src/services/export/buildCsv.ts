import Papa from 'papaparse';
import type {CsvRow} from './csvRow';

// Without it, Excel reads the file in the system's legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses multi-line text.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS: [title: string, field: keyof CsvRow][] = [
  ['Item', 'itemTitle'],
  ['Type', 'typeName'],
  ['Measure', 'measure'],
  ['Label', 'label'],
  ['Value', 'value'],
  ['Unit', 'unit'],
  ['Source', 'source'],
];

/** Returns `rows` as CSV text. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildCsv(rows: readonly CsvRow[]): string {
  const table = {
    fields: COLUMNS.map(([title]) => title),
    data: rows.map(row => COLUMNS.map(([, field]) => row[field])),
  };
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, {
      escapeFormulae: FORMULA_PATTERN,
      // LibreOffice also splits unquoted text at a semicolon or a tab.
      quotes: (cell: string) => /[;\t]/.test(cell),
    })
  );
}
