import type {LengthUnit} from '../../domain/length/units';
import type {RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {getLengthCells, type CsvMeasure} from './csvRow';
import {READING_SOURCE_NAMES} from './readingSourceNames';

export function getRoomMeasures({walls}: RoomPlanContent, unit: LengthUnit): CsvMeasure[] {
  return walls.flatMap(({lengthMm, readingSource}, index) =>
    lengthMm === null || readingSource === null
      ? []
      : {
          measure: 'Wall length',
          label: String(index + 1),
          ...getLengthCells(lengthMm, unit),
          source: READING_SOURCE_NAMES[readingSource],
        },
  );
}
