import type {CsvRow} from '../../../services/export/csvRow';
import type {NumberedPage} from '../page/pageTypes';

/** What to share. `nameParts` are joined into the file name and the PDF's title. */
export type ExportRequest =
  | {format: 'pdf' | 'png'; nameParts: string[]; pages: NumberedPage[]}
  | {format: 'csv'; nameParts: string[]; rows: CsvRow[]};

export const EXPORT_FORMATS = {
  pdf: {label: 'PDF', noun: 'PDF', mimeType: 'application/pdf'},
  png: {label: 'Image', noun: 'image', mimeType: 'image/png'},
  csv: {label: 'CSV', noun: 'CSV', mimeType: 'text/csv'},
} as const;
