import type {LengthUnit} from '../../../domain/length/units';
import type {AnalyzedRoom, CheckedOpening} from '../../../domain/roomPlan/analyzeRoom';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {
  describeOpeningError,
  describeOpeningSize,
  describeWallSource,
  formatWallLength,
  OPENING_NAMES,
} from '../../drawing/roomPlan/roomPlanText';
import {createTableBlock, type TableCell, type TableColumn} from '../blocks/createTableBlock';
import type {PageBlock, PageContext} from '../page/pageTypes';

const COLUMNS: TableColumn[] = [
  {title: 'Wall', widthPt: 25},
  {title: 'Length', widthPt: 72, align: 'right'},
  {title: 'Source', widthPt: 80},
  {title: 'Openings'},
];

function describeOpening(
  room: AnalyzedRoom,
  checkedOpening: CheckedOpening,
  unit: LengthUnit,
): string {
  const {opening, error} = checkedOpening;
  const description = `${OPENING_NAMES[opening.kind]} ${describeOpeningSize(room, checkedOpening, unit)}`;
  return error ? `${description}. ${describeOpeningError('It', error, unit)}` : description;
}

export function createWallTableBlock(room: AnalyzedRoom, context: PageContext): PageBlock {
  const rows = room.wallLengths.map((wallLength, wallIndex): TableCell[] => {
    const emphasis = wallLength?.basis === 'measured' ? 'normal' : 'muted';
    const openings = room.openings.filter(opening => opening.wallIndex === wallIndex);
    return [
      getWallName(wallIndex),
      {text: formatWallLength(wallLength, context.unit), emphasis},
      {text: describeWallSource(room, wallIndex), emphasis},
      openings.map(opening => describeOpening(room, opening, context.unit)).join('\n'),
    ];
  });
  return createTableBlock(COLUMNS, rows, context);
}
