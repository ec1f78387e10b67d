import type {ItemDocument} from '../../../domain/item';
import type {LengthUnit} from '../../../domain/length/units';
import {analyzeRoom, type AnalyzedRoom} from '../../../domain/roomPlan/analyzeRoom';
import {OPENING_KINDS, type RoomPlanContent} from '../../../domain/roomPlan/roomPlanContent';
import {formatCount} from '../../../utils/formatCount';
import {describeClosureGap, formatRoomFigures} from '../../drawing/roomPlan/roomPlanText';
import {createQuantitiesBlock} from '../../quantities/createQuantitiesBlock';
import {createFiguresBlock} from '../blocks/createFiguresBlock';
import {createNoteBlock} from '../blocks/createNoteBlock';
import {createPhotoBlock} from '../blocks/createPhotoBlock';
import type {PageContent, PageContext} from '../page/pageTypes';
import {getBlocksHeightPt} from '../page/paginateBlocks';
import {createPlanBlock} from './createPlanBlock';
import {createWallTableBlock} from './createWallTableBlock';

/** A wall table up to this part of the page's height stays on the plan's page. */
const MAX_SHARED_TABLE_FRACTION = 0.2;

function formatOpeningCounts({openings}: RoomPlanContent): string {
  const counts = OPENING_KINDS.flatMap(kind => {
    const count = openings.filter(opening => opening.kind === kind).length;
    return count > 0 ? formatCount(count, kind) : [];
  });
  return counts.join(', ') || 'None';
}

function getNotes(room: AnalyzedRoom, unit: LengthUnit): string[] {
  const {content, solution, wallLengths} = room;
  return [
    content.walls.length === 0 && 'The outline of this room isn’t finished.',
    describeClosureGap(room, unit),
    wallLengths.some(wallLength => wallLength?.basis === 'derived') &&
      'A length after = is calculated from the other walls.',
    solution.status === 'scaled' && solution.isEstimate && 'A figure after ≈ is an estimate.',
  ].filter(note => typeof note === 'string');
}

export function getRoomPlanBlocks(
  {content, photoPath}: ItemDocument<RoomPlanContent>,
  context: PageContext,
): PageContent {
  const room = analyzeRoom(content);
  const {area, perimeter} = formatRoomFigures(room, context.unit);
  const figuresBlock = createFiguresBlock([
    {label: 'Floor area', value: area},
    {label: 'Perimeter', value: perimeter},
    {label: 'Openings', value: formatOpeningCounts(content)},
  ]);
  const noteBlock = createNoteBlock(getNotes(room, context.unit).join(' '), context);
  const wallTableBlock = createWallTableBlock(room, context);
  const hasShortTable =
    getBlocksHeightPt([wallTableBlock]) <= context.contentHeightPt * MAX_SHARED_TABLE_FRACTION;
  const samePageBlocks = [figuresBlock, noteBlock, ...(hasShortTable ? [wallTableBlock] : [])];
  const maxPlanHeightPt = context.contentHeightPt - getBlocksHeightPt(samePageBlocks);
  const plan = content.sketch.length > 1 ? createPlanBlock(room, maxPlanHeightPt, context) : null;

  return {
    headerNote: plan?.scaleNote,
    blocks: [
      figuresBlock,
      plan?.block ?? {rows: []},
      noteBlock,
      wallTableBlock,
      createQuantitiesBlock(content, context),
      createPhotoBlock(photoPath),
    ],
  };
}
