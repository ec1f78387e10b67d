import type {ItemContent, ItemFigures} from './item';
import {getRoomFigures} from './roomPlan/getRoomFigures';
import {countMeasuredWalls} from './roomPlan/wallLengths';

export function getItemFigures(content: ItemContent): ItemFigures {
  if (content.type === 'roomplan') {
    const figures = getRoomFigures(content);
    return {
      readingCount: countMeasuredWalls(content),
      floorArea: figures && {areaMm2: figures.areaMm2, isEstimate: figures.isEstimate},
    };
  }
  return {readingCount: content.readings.length, floorArea: null};
}
