import type {RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {
  createTableBlock,
  type TableCell,
  type TableColumn,
} from '../export/blocks/createTableBlock';
import type {PageBlock, PageContext} from '../export/page/pageTypes';
import {describeQuantities} from './describeQuantities';

const COLUMNS: TableColumn[] = [
  {title: 'Quantity', widthPt: 110},
  {title: 'Amount', widthPt: 90, align: 'right'},
  {title: 'Working'},
];

/** Returns the export table of every quantity that has a value. It is omitted until the user has set an input. */
export function createQuantitiesBlock(content: RoomPlanContent, context: PageContext): PageBlock {
  const hasInputs = Object.values(content.quantityInputs ?? {}).some(Boolean);
  const rows = hasInputs ? describeQuantities(content, context.unit) : [];
  return createTableBlock(
    COLUMNS,
    rows.flatMap(({label, value, working}): TableCell[][] =>
      value === null
        ? []
        : [[label, {text: value, emphasis: 'strong'}, {text: working, emphasis: 'muted'}]],
    ),
    context,
  );
}
