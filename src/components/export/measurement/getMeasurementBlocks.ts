import type {ItemDocument} from '../../../domain/item';
import {formatLength} from '../../../domain/length/formatLength';
import {sumLengthsMm} from '../../../domain/length/measuredLength';
import type {MeasurementContent} from '../../../domain/measurement/measurementContent';
import {READING_SOURCE_NAMES} from '../../../services/export/readingSourceNames';
import {createFiguresBlock} from '../blocks/createFiguresBlock';
import {createPhotoBlock} from '../blocks/createPhotoBlock';
import {createTableBlock, type TableCell, type TableColumn} from '../blocks/createTableBlock';
import type {PageContent, PageContext} from '../page/pageTypes';

const COLUMNS: TableColumn[] = [
  {title: 'No.', widthPt: 24},
  {title: 'Length', widthPt: 84, align: 'right'},
  {title: 'Label'},
  {title: 'Source', widthPt: 48, align: 'right'},
];

export function getMeasurementBlocks(
  {content: {readings}, photoPath}: ItemDocument<MeasurementContent>,
  context: PageContext,
): PageContent {
  const rows = readings.map((reading, index): TableCell[] => [
    String(index + 1),
    {text: formatLength(reading.valueMm, context.unit), emphasis: 'strong'},
    reading.label ?? '',
    {text: READING_SOURCE_NAMES[reading.source], emphasis: 'muted'},
  ]);
  return {
    blocks: [
      createFiguresBlock([
        {label: 'Total', value: formatLength(sumLengthsMm(readings), context.unit)},
        {label: 'Readings', value: String(readings.length)},
      ]),
      createTableBlock(COLUMNS, rows, context),
      createPhotoBlock(photoPath),
    ],
  };
}
