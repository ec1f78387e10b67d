import {OPENING_NAMES} from '../../components/drawing/roomPlan/roomPlanText';
import type {LengthUnit} from '../../domain/length/units';
import {getRoomQuantities} from '../../domain/quantities/getRoomQuantities';
import {getRoomFigures} from '../../domain/roomPlan/getRoomFigures';
import {getWallName} from '../../domain/roomPlan/getWallName';
import {getWallOpenings} from '../../domain/roomPlan/openings';
import type {RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {getAreaCells, getLengthCells, type CsvMeasure} from '../../services/export/csvRow';
import {READING_SOURCE_NAMES} from '../../services/export/readingSourceNames';

const EMPTY_VALUE_CELLS = {value: '', unit: ''};

function getCalculationSource(isEstimate: boolean): string {
  return isEstimate ? 'Estimated' : 'Calculated';
}

function getQuantityMeasures(content: RoomPlanContent, unit: LengthUnit): CsvMeasure[] {
  const quantities = getRoomQuantities(content);
  if (!quantities) {
    return [{measure: 'Floor area', label: '', ...EMPTY_VALUE_CELLS, source: 'Unfinished'}];
  }
  const areas = Object.entries({
    'Floor area': quantities.floorAreaMm2,
    'Wall area': quantities.grossWallAreaMm2,
    'Wall area less openings': quantities.netWallAreaMm2,
  }).flatMap(([measure, areaMm2]) =>
    areaMm2 === null ? [] : {measure, ...getAreaCells(areaMm2, unit)},
  );
  const lengths = [
    {measure: 'Perimeter', ...getLengthCells(quantities.perimeterMm, unit)},
    {measure: 'Skirting', ...getLengthCells(quantities.skirtingMm, unit)},
  ];
  const source = getCalculationSource(quantities.isEstimate);
  return [...areas, ...lengths].map(cells => ({...cells, label: '', source}));
}

function getWallMeasures(content: RoomPlanContent, unit: LengthUnit): CsvMeasure[] {
  const figures = getRoomFigures(content);
  return content.walls.map(({lengthMm, readingSource}, wallIndex) => {
    const names = {measure: 'Wall length', label: `Wall ${getWallName(wallIndex)}`};
    if (lengthMm !== null && readingSource !== null) {
      return {
        ...names,
        ...getLengthCells(lengthMm, unit),
        source: READING_SOURCE_NAMES[readingSource],
      };
    }
    if (!figures) {
      return {...names, ...EMPTY_VALUE_CELLS, source: 'Not measured'};
    }
    const solvedLength = figures.wallLengths[wallIndex];
    return {
      ...names,
      ...getLengthCells(solvedLength.lengthMm, unit),
      source: getCalculationSource(solvedLength.basis === 'estimated'),
    };
  });
}

/** Returns a measure for each defined length. Openings and heights do not store their source. */
function getEnteredMeasures(
  lengthsMmByMeasure: Record<string, number | undefined>,
  label: string,
  unit: LengthUnit,
): CsvMeasure[] {
  return Object.entries(lengthsMmByMeasure).flatMap(([measure, valueMm]) =>
    valueMm === undefined
      ? []
      : {measure, label, ...getLengthCells(valueMm, unit), source: 'Entered'},
  );
}

function getOpeningMeasures({walls, openings}: RoomPlanContent, unit: LengthUnit): CsvMeasure[] {
  return walls.flatMap((wall, wallIndex) =>
    getWallOpenings(openings, wall.id).flatMap((opening, openingIndex) => {
      const name = OPENING_NAMES[opening.kind];
      const lengthsMmByMeasure = {
        [`${name} width`]: opening.widthMm,
        [`${name} height`]: opening.height?.valueMm,
        [`${name} offset`]: opening.offsetMm,
      };
      return getEnteredMeasures(
        lengthsMmByMeasure,
        `Wall ${getWallName(wallIndex)} opening ${openingIndex + 1}`,
        unit,
      );
    }),
  );
}

export function getRoomMeasures(content: RoomPlanContent, unit: LengthUnit): CsvMeasure[] {
  const ceilingHeightMm = content.quantityInputs?.ceilingHeight?.valueMm;
  return [
    ...getQuantityMeasures(content, unit),
    ...getEnteredMeasures({'Ceiling height': ceilingHeightMm}, '', unit),
    ...getWallMeasures(content, unit),
    ...getOpeningMeasures(content, unit),
  ];
}
