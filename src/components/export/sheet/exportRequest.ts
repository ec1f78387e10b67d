import type {CsvRow} from '../../../services/export/csvRow';
import type {NumberedPage} from '../page/pageTypes';

/** What to share. `nameParts` are joined into the file name and the PDF's title. */
export type ExportRequest =
  | {format: 'pdf' | 'png'; nameParts: string[]; pages: NumberedPage[]}
  | {format: 'csv'; nameParts: string[]; rows: CsvRow[]};

export const EXPORT_FORMATS = {
  pdf: {noun: 'PDF', mimeType: 'application/pdf'},
  png: {noun: 'image', mimeType: 'image/png'},
  csv: {noun: 'CSV', mimeType: 'text/csv'},
} as const;
