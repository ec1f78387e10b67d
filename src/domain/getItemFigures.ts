import type {ItemContent, ItemFigures} from './item';

export function getItemFigures(content: ItemContent): ItemFigures {
  if (content.type === 'roomplan') {
    return {
      readingCount: content.walls.filter(wall => wall.lengthMm !== null).length,
      floorArea: null,
    };
  }
  return {readingCount: content.readings.length, floorArea: null};
}
