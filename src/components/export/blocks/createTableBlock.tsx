import {colors} from '../../../theme/colors';
import {estimateLines} from '../page/estimateLines';
import type {PageBlock, PageContext, PageRow} from '../page/pageTypes';
import {getRowHeightPt, TableRow, type LaidOutCell} from './TableRow';

const COLUMN_GAP_PT = 18;
// A longer row continues in another row, so that every row fits on a page.
const MAX_LINES_PER_ROW = 24;

const EMPHASIS_STYLES = {
  normal: {variant: 'body', color: colors.text},
  strong: {variant: 'bodyStrong', color: colors.text},
  muted: {variant: 'body', color: colors.textSecondary},
} as const;

export interface TableColumn {
  title: string;
  /** Excludes the gap between columns. Columns without it share the remaining width equally. */
  widthPt?: number;
  align?: 'left' | 'right';
}

export type TableCell = string | {text: string; emphasis: keyof typeof EMPHASIS_STYLES};

function layOutCells(
  cells: readonly TableCell[],
  columns: readonly TableColumn[],
  tableWidthPt: number,
): LaidOutCell[] {
  const fixedWidthPt = columns.reduce(
    (totalPt, {widthPt = 0}) => totalPt + widthPt,
    (columns.length - 1) * COLUMN_GAP_PT,
  );
  const flexibleColumnCount = columns.filter(({widthPt}) => widthPt === undefined).length;
  const flexibleWidthPt = (tableWidthPt - fixedWidthPt) / flexibleColumnCount;

  return cells.map((cell, columnIndex) => {
    const {widthPt = flexibleWidthPt, align = 'left'} = columns[columnIndex];
    return typeof cell === 'string'
      ? {text: cell, widthPt, align, ...EMPHASIS_STYLES.normal}
      : {text: cell.text, widthPt, align, ...EMPHASIS_STYLES[cell.emphasis]};
  });
}

/** Returns one row, or several if a cell exceeds MAX_LINES_PER_ROW. */
function createPageRows(cells: readonly LaidOutCell[], isHeader: boolean): PageRow[] {
  const cellLines = cells.map(({text, variant, widthPt}) => estimateLines(text, variant, widthPt));
  const lineCount = Math.max(1, ...cellLines.map(lines => lines.length));
  const rows: PageRow[] = [];

  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_LINES_PER_ROW) {
    const endIndex = Math.min(startIndex + MAX_LINES_PER_ROW, lineCount);
    const rowCells = cells.map((cell, columnIndex) => ({
      ...cell,
      text: cellLines[columnIndex].slice(startIndex, endIndex).join('').trimEnd(),
    }));
    rows.push({
      heightPt: getRowHeightPt(endIndex - startIndex),
      searchText: rowCells
        .map(cell => cell.text)
        .filter(Boolean)
        .join(' '),
      renderContent: scale => (
        <TableRow
          cells={rowCells}
          lineCount={endIndex - startIndex}
          isHeader={isHeader}
          scale={scale}
        />
      ),
    });
  }
  return rows;
}

/** Returns a table whose cells wrap text of any length. It is omitted if `rows` is empty. */
export function createTableBlock(
  columns: readonly TableColumn[],
  rows: readonly (readonly TableCell[])[],
  {contentWidthPt}: PageContext,
): PageBlock {
  const titleCells = columns.map(({title}): TableCell => ({text: title, emphasis: 'strong'}));
  const [header] = createPageRows(layOutCells(titleCells, columns, contentWidthPt), true);
  return {
    header,
    rows: rows.flatMap(cells => createPageRows(layOutCells(cells, columns, contentWidthPt), false)),
  };
}
