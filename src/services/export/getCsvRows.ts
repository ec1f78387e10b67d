import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {LengthUnit} from '../../domain/length/units';
import type {Reading} from '../../domain/measurement/measurementContent';
import {getDisplayUnit, type Settings} from '../../domain/settings';
import {getLengthCells, type CsvMeasure, type CsvRow} from './csvRow';
import {getRoomMeasures} from './getRoomMeasures';
import {READING_SOURCE_NAMES} from './readingSourceNames';
import type {ReportItem} from './reportItem';

function getReadingMeasures(readings: readonly Reading[], unit: LengthUnit): CsvMeasure[] {
  return readings.map((reading, index) => ({
    measure: 'Reading',
    label: reading.label ?? String(index + 1),
    ...getLengthCells(reading.valueMm, unit),
    source: READING_SOURCE_NAMES[reading.source],
  }));
}

/** Returns one row per number in `reportItems`, each in its item's unit system. */
export function getCsvRows(reportItems: readonly ReportItem[], settings: Settings): CsvRow[] {
  return reportItems.flatMap(({item, document: {content}}) => {
    const unit = getDisplayUnit(settings, item.unitSystem);
    const measures =
      content.type === 'roomplan'
        ? getRoomMeasures(content, unit)
        : getReadingMeasures(content.readings, unit);
    return measures.map(measure => ({
      itemTitle: item.title,
      typeName: ADD_ONS_BY_ITEM_TYPE[item.type].name,
      ...measure,
    }));
  });
}
