import {listMarks} from '../../components/drawing/markup/listMarks';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemContent} from '../../domain/item';
import type {LengthUnit} from '../../domain/length/units';
import type {Reading} from '../../domain/measurement/measurementContent';
import {getDisplayUnit, type Settings} from '../../domain/settings';
import {getLengthCells, type CsvMeasure, type CsvRow} from '../../services/export/csvRow';
import {READING_SOURCE_NAMES} from '../../services/export/readingSourceNames';
import {getRoomMeasures} from './getRoomMeasures';
import type {ReportItem} from './readReportItems';

function getReadingMeasure(reading: Reading, defaultLabel: string, unit: LengthUnit): CsvMeasure {
  return {
    measure: 'Reading',
    label: reading.label ?? defaultLabel,
    ...getLengthCells(reading.valueMm, unit),
    source: READING_SOURCE_NAMES[reading.source],
  };
}

function getItemMeasures(content: ItemContent, unit: LengthUnit): CsvMeasure[] {
  switch (content.type) {
    case 'measurement':
      return content.readings.map((reading, index) =>
        getReadingMeasure(reading, String(index + 1), unit),
      );
    case 'markup':
      return listMarks(content).flatMap(({name, reading}) =>
        reading ? getReadingMeasure(reading, name, unit) : [],
      );
    case 'roomplan':
      return getRoomMeasures(content, unit);
  }
}

/** Returns one row per number in `reportItems`, each in its item's unit system. */
export function getCsvRows(reportItems: readonly ReportItem[], settings: Settings): CsvRow[] {
  return reportItems.flatMap(({item, document}) =>
    getItemMeasures(document.content, getDisplayUnit(settings, item.unitSystem)).map(measure => ({
      itemTitle: item.title,
      typeName: ADD_ONS_BY_ITEM_TYPE[item.type].name,
      ...measure,
    })),
  );
}
