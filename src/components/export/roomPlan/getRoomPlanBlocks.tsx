import type {ItemDocument} from '../../../domain/item';
import {formatLength} from '../../../domain/length/formatLength';
import type {RoomPlanContent} from '../../../domain/roomPlan/roomPlanContent';
import {createPhotoBlock} from '../blocks/createPhotoBlock';
import {createTableBlock, type TableColumn} from '../blocks/createTableBlock';
import type {PageContent, PageContext} from '../page/pageTypes';

const COLUMNS: TableColumn[] = [{title: 'Wall'}, {title: 'Length', widthPt: 84, align: 'right'}];

export function getRoomPlanBlocks(
  {content, photoPath}: ItemDocument<RoomPlanContent>,
  context: PageContext,
): PageContent {
  const rows = content.walls.map(({lengthMm}, index) => [
    String(index + 1),
    lengthMm === null ? '—' : formatLength(lengthMm, context.unit),
  ]);
  return {blocks: [createTableBlock(COLUMNS, rows, context), createPhotoBlock(photoPath)]};
}
