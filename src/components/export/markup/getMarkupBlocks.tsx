import {StyleSheet, View} from 'react-native';
import {getFitScale} from '../../../domain/geometry/rectangle';
import type {ItemDocument} from '../../../domain/item';
import {formatLength} from '../../../domain/length/formatLength';
import type {MarkupContent} from '../../../domain/markup/markupContent';
import {getMarkupPhoto, type MarkupPhoto} from '../../../domain/markup/markupPhoto';
import {READING_SOURCE_NAMES} from '../../../services/export/readingSourceNames';
import {listMarks} from '../../drawing/markup/listMarks';
import {MarkedPhoto} from '../../drawing/markup/MarkedPhoto';
import {createDrawingBlock} from '../blocks/createDrawingBlock';
import {createTableBlock, type TableCell, type TableColumn} from '../blocks/createTableBlock';
import type {PageBlock, PageContent, PageContext} from '../page/pageTypes';
import {getBlocksHeightPt} from '../page/paginateBlocks';

/** The photo shrinks to keep the tables on its page, down to this part of the page's height. */
const MIN_PHOTO_HEIGHT_FRACTION = 0.55;

const MEASUREMENT_COLUMNS: TableColumn[] = [
  {title: 'Mark', widthPt: 76},
  {title: 'Length', widthPt: 84, align: 'right'},
  {title: 'Label'},
  {title: 'Source', widthPt: 48, align: 'right'},
];
const NOTE_COLUMNS: TableColumn[] = [{title: 'Notes'}];

function createTables(content: MarkupContent, context: PageContext): PageBlock[] {
  const measurementRows = listMarks(content).flatMap(({name, reading}): TableCell[][] => {
    if (!reading) {
      return [];
    }
    const length: TableCell = {
      text: formatLength(reading.valueMm, context.unit),
      emphasis: 'strong',
    };
    return [[name, length, reading.label ?? '', READING_SOURCE_NAMES[reading.source]]];
  });
  const noteRows = content.shapes.flatMap(({text}) => (text ? [[text]] : []));
  return [
    createTableBlock(MEASUREMENT_COLUMNS, measurementRows, context),
    createTableBlock(NOTE_COLUMNS, noteRows, context),
  ];
}

function getPhotoHeightPt(
  {size}: MarkupPhoto,
  tables: readonly PageBlock[],
  {contentWidthPt, contentHeightPt}: PageContext,
): number {
  const remainingHeightPt = contentHeightPt - getBlocksHeightPt(tables);
  const canSharePage = remainingHeightPt >= contentHeightPt * MIN_PHOTO_HEIGHT_FRACTION;
  const height = canSharePage ? remainingHeightPt : contentHeightPt;
  return size.height * getFitScale(size, {width: contentWidthPt, height});
}

export function getMarkupBlocks(
  document: ItemDocument<MarkupContent>,
  context: PageContext,
): PageContent {
  const photo = getMarkupPhoto(document);
  if (!photo) {
    return {blocks: []};
  }
  const tables = createTables(document.content, context);
  const drawing = createDrawingBlock(
    {
      heightPt: getPhotoHeightPt(photo, tables, context),
      searchText: 'Marked photo',
      renderDrawing: size => (
        <View style={[styles.drawing, size]}>
          <MarkedPhoto
            photo={photo}
            content={document.content}
            lengthUnit={context.unit}
            scale={getFitScale(photo.size, size)}
          />
        </View>
      ),
    },
    context,
  );
  return {blocks: [drawing, ...tables]};
}

const styles = StyleSheet.create({
  drawing: {alignItems: 'center'},
});
