import {createFiguresBlock} from '../../components/export/blocks/createFiguresBlock';
import {createNoteBlock} from '../../components/export/blocks/createNoteBlock';
import {
  createTableBlock,
  type TableCell,
  type TableColumn,
} from '../../components/export/blocks/createTableBlock';
import type {PageBlock, PageContent, PageContext} from '../../components/export/page/pageTypes';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import {getProjectFloorArea} from '../../domain/getProjectFloorArea';
import type {FloorArea, Item} from '../../domain/item';
import {formatFloorArea} from '../../domain/length/formatFloorArea';
import type {Project} from '../../domain/project';
import {formatCount} from '../../utils/formatCount';
import {sumNumbers} from '../../utils/sumNumbers';

const DETAIL_COLUMNS: TableColumn[] = [{title: '', widthPt: 50}, {title: ''}];
const ROOM_COLUMNS: TableColumn[] = [
  {title: 'Room'},
  {title: 'Floor area', widthPt: 110, align: 'right'},
];
const CONTENTS_COLUMNS: TableColumn[] = [
  {title: 'Contents'},
  {title: 'Type', widthPt: 96},
  {title: 'Page', widthPt: 32, align: 'right'},
];

export interface ContentsEntry {
  item: Item;
  firstPageNumber: number;
}

function formatOptionalArea(floorArea: FloorArea | null, {unitSystem}: PageContext): string {
  return floorArea ? formatFloorArea(floorArea, unitSystem) : '—';
}

function createTotalsBlock(
  items: readonly Item[],
  rooms: readonly Item[],
  context: PageContext,
): PageBlock {
  const roomFigures = [
    {
      label: 'Total floor area',
      value: formatOptionalArea(getProjectFloorArea(rooms).floorArea, context),
    },
    {label: 'Rooms', value: String(rooms.length)},
  ];
  return createFiguresBlock([
    ...(rooms.length > 0 ? roomFigures : []),
    {label: 'Items', value: String(items.length)},
    {label: 'Readings', value: String(sumNumbers(items.map(item => item.readingCount)))},
  ]);
}

function createCaveatsBlock(rooms: readonly Item[], context: PageContext): PageBlock {
  const {floorArea, unfinishedRoomCount} = getProjectFloorArea(rooms);
  const caveats = [
    floorArea?.isEstimate && 'The total includes estimates, marked ≈.',
    unfinishedRoomCount > 0 &&
      `The total leaves out ${formatCount(unfinishedRoomCount, 'unfinished room')}.`,
  ];
  return createNoteBlock(caveats.filter(Boolean).join(' '), context);
}

function createDetailsBlock({client, address, notes}: Project, context: PageContext): PageBlock {
  const rows = Object.entries({Client: client, Address: address, Notes: notes}).flatMap(
    ([label, text]): TableCell[][] => (text ? [[{text: label, emphasis: 'muted'}, text]] : []),
  );
  return {...createTableBlock(DETAIL_COLUMNS, rows, context), header: undefined};
}

function createRoomsBlock(rooms: readonly Item[], context: PageContext): PageBlock {
  const rows = rooms.map(({title, floorArea}): TableCell[] => [
    title,
    floorArea ? formatOptionalArea(floorArea, context) : {text: 'Unfinished', emphasis: 'muted'},
  ]);
  if (rooms.length > 1) {
    rows.push([
      {text: 'Total', emphasis: 'strong'},
      {text: formatOptionalArea(getProjectFloorArea(rooms).floorArea, context), emphasis: 'strong'},
    ]);
  }
  return createTableBlock(ROOM_COLUMNS, rows, context);
}

function createContentsBlock(entries: readonly ContentsEntry[], context: PageContext): PageBlock {
  const rows = entries.map(({item, firstPageNumber}) => [
    item.title,
    ADD_ONS_BY_ITEM_TYPE[item.type].name,
    String(firstPageNumber),
  ]);
  return createTableBlock(CONTENTS_COLUMNS, rows, context);
}

/** Returns the summary of a report. Its totals cover only the items in `entries`. */
export function getSummaryBlocks(
  project: Project,
  entries: readonly ContentsEntry[],
  context: PageContext,
): PageContent {
  const items = entries.map(entry => entry.item);
  const rooms = items.filter(item => item.type === 'roomplan');
  return {
    blocks: [
      createTotalsBlock(items, rooms, context),
      createCaveatsBlock(rooms, context),
      createDetailsBlock(project, context),
      createRoomsBlock(rooms, context),
      createContentsBlock(entries, context),
    ],
  };
}
