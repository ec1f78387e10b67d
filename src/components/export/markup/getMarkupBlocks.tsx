import type {ItemDocument} from '../../../domain/item';
import {formatLength} from '../../../domain/length/formatLength';
import type {MarkupContent} from '../../../domain/markup/markupContent';
import {createTableBlock, type TableColumn} from '../blocks/createTableBlock';
import type {PageContent, PageContext} from '../page/pageTypes';

const COLUMNS: TableColumn[] = [{title: 'Line'}, {title: 'Length', widthPt: 84, align: 'right'}];

export function getMarkupBlocks(
  {content}: ItemDocument<MarkupContent>,
  context: PageContext,
): PageContent {
  const rows = content.readings.map(({valueMm}, index) => [
    String(index + 1),
    formatLength(valueMm, context.unit),
  ]);
  return {blocks: [createTableBlock(COLUMNS, rows, context)]};
}
