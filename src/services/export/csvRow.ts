import {AREA_UNIT_SYMBOLS, formatAreaNumber} from '../../domain/length/formatArea';
import {formatLength} from '../../domain/length/formatLength';
import {
  getUnitSystem,
  isMetricUnit,
  MM_PER_SIXTEENTH,
  type LengthUnit,
} from '../../domain/length/units';

interface ValueCells {
  /** A plain decimal number. */
  value: string;
  unit: string;
}

/** One number of an item. */
export interface CsvMeasure extends ValueCells {
  /** The kind of number, such as "Wall length". */
  measure: string;
  /** Tells it from the item's other numbers of the same kind. */
  label: string;
  source: string;
}

export interface CsvRow extends CsvMeasure {
  itemTitle: string;
  typeName: string;
}

/** An imperial length becomes decimal inches, rounded to the sixteenth that the app displays. */
export function getLengthCells(valueMm: number, unit: LengthUnit): ValueCells {
  return isMetricUnit(unit)
    ? {value: formatLength(valueMm, unit).replace(` ${unit}`, ''), unit}
    : {value: String(Math.round(valueMm / MM_PER_SIXTEENTH) / 16), unit: 'in'};
}

export function getAreaCells(areaMm2: number, unit: LengthUnit): ValueCells {
  const unitSystem = getUnitSystem(unit);
  return {value: formatAreaNumber(areaMm2, unitSystem), unit: AREA_UNIT_SYMBOLS[unitSystem]};
}
