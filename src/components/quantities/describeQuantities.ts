import {AREA_UNIT_SYMBOLS, formatArea} from '../../domain/length/formatArea';
import {formatLength, markEstimate} from '../../domain/length/formatLength';
import {
  getUnitSystem,
  MM2_PER_AREA_UNIT,
  type LengthUnit,
  type UnitSystem,
} from '../../domain/length/units';
import {getRoomQuantities, type RoomQuantities} from '../../domain/quantities/getRoomQuantities';
import type {QuantityInputs} from '../../domain/quantities/quantityInputs';
import {
  formatInputNumber,
  formatPaintVolume,
  formatRoomVolume,
  getPaintCoverageUnit,
  PAINT_UNITS,
} from '../../domain/quantities/quantityUnits';
import {getWallName} from '../../domain/roomPlan/getWallName';
import type {Opening, RoomPlanContent, Wall} from '../../domain/roomPlan/roomPlanContent';
import {formatCount} from '../../utils/formatCount';

export type QuantityInput =
  {kind: keyof QuantityInputs} | {kind: 'openingHeight'; opening: Opening};

export interface QuantityRow {
  label: string;
  /** Null while `input` is missing. */
  value: string | null;
  /** The calculation in one line, or a request for the missing input. */
  working: string;
  /** The input that the row edits or asks for. */
  input?: QuantityInput;
}

interface RowContext extends RoomQuantities, QuantityInputs {
  walls: Wall[];
  unit: LengthUnit;
  unitSystem: UnitSystem;
}

type RowContent = Omit<QuantityRow, 'label'>;

const CEILING_HEIGHT_REQUEST: RowContent = {
  value: null,
  working: 'Needs the ceiling height',
  input: {kind: 'ceilingHeight'},
};

export function getPaintCoverageSymbol(unitSystem: UnitSystem): string {
  return `${AREA_UNIT_SYMBOLS[unitSystem]}/${PAINT_UNITS[unitSystem].symbol}`;
}

function describeFloor({floorAreaMm2, walls, unitSystem}: RowContext): RowContent {
  return {
    value: formatArea(floorAreaMm2, unitSystem),
    working: `Each is the area inside the ${walls.length} walls`,
  };
}

function describeSkirting({
  skirtingMm,
  perimeterMm,
  totalDoorWidthMm,
  unit,
}: RowContext): RowContent {
  const doorsText =
    totalDoorWidthMm > 0 ? ` − ${formatLength(totalDoorWidthMm, unit)} of doors` : ', no doors';
  return {
    value: formatLength(skirtingMm, unit),
    working: `${formatLength(perimeterMm, unit)} perimeter${doorsText}`,
  };
}

function describeGrossWalls({
  grossWallAreaMm2,
  perimeterMm,
  ceilingHeight,
  unit,
  unitSystem,
}: RowContext): RowContent {
  if (!ceilingHeight || grossWallAreaMm2 === null) {
    return CEILING_HEIGHT_REQUEST;
  }
  return {
    value: formatArea(grossWallAreaMm2, unitSystem),
    working: `${formatLength(perimeterMm, unit)} perimeter × ${formatLength(ceilingHeight.valueMm, unit)} high`,
  };
}

function describeNetWalls({
  grossWallAreaMm2,
  netWallAreaMm2,
  openingAreaMm2,
  unresolvedOpening: opening,
  walls,
  unitSystem,
}: RowContext): RowContent {
  if (grossWallAreaMm2 !== null && opening) {
    const openingName = `${opening.kind} on wall ${getWallName(walls.findIndex(({id}) => id === opening.wallId))}`;
    return {
      value: null,
      working: opening.height
        ? `The ${openingName} is taller than the room`
        : `Needs the height of the ${openingName}`,
      input: {kind: 'openingHeight', opening},
    };
  }
  if (grossWallAreaMm2 === null || netWallAreaMm2 === null) {
    return CEILING_HEIGHT_REQUEST;
  }
  return {
    value: formatArea(netWallAreaMm2, unitSystem),
    working: `${formatArea(grossWallAreaMm2, unitSystem)} − ${formatArea(openingAreaMm2, unitSystem)} of openings`,
  };
}

function describeVolume({
  volumeMm3,
  floorAreaMm2,
  ceilingHeight,
  unit,
  unitSystem,
}: RowContext): RowContent {
  if (!ceilingHeight || volumeMm3 === null) {
    return CEILING_HEIGHT_REQUEST;
  }
  return {
    value: formatRoomVolume(volumeMm3, unitSystem),
    working: `${formatArea(floorAreaMm2, unitSystem)} × ${formatLength(ceilingHeight.valueMm, unit)} high`,
  };
}

function describeFlooring({flooring, packCount, floorAreaMm2, unitSystem}: RowContext): RowContent {
  if (!flooring || packCount === null) {
    return {value: null, working: 'Needs the pack size and waste', input: {kind: 'flooring'}};
  }
  const coverageText = `${formatInputNumber(flooring.packCoverageMm2 / MM2_PER_AREA_UNIT[unitSystem])} ${AREA_UNIT_SYMBOLS[unitSystem]}`;
  return {
    value: formatCount(packCount, 'pack'),
    working: `(${formatArea(floorAreaMm2, unitSystem)} + ${flooring.wastePct}%) ÷ ${coverageText} a pack`,
    input: {kind: 'flooring'},
  };
}

function describePaint(context: RowContext): RowContent {
  const {paint, paintLitres, netWallAreaMm2, unitSystem} = context;
  if (!paint) {
    return {value: null, working: 'Needs the coats and coverage', input: {kind: 'paint'}};
  }
  if (netWallAreaMm2 === null || paintLitres === null) {
    return describeNetWalls(context);
  }
  const coverageText = `${formatInputNumber(paint.coverageMm2PerLitre / getPaintCoverageUnit(unitSystem))} ${getPaintCoverageSymbol(unitSystem)}`;
  return {
    value: formatPaintVolume(paintLitres, unitSystem),
    working: `${formatArea(netWallAreaMm2, unitSystem)} × ${formatCount(paint.coatCount, 'coat')} ÷ ${coverageText}`,
    input: {kind: 'paint'},
  };
}

const ROW_DESCRIBERS = {
  'Floor and ceiling': describeFloor,
  Skirting: describeSkirting,
  Walls: describeGrossWalls,
  'Walls less openings': describeNetWalls,
  Volume: describeVolume,
  Flooring: describeFlooring,
  'Wall paint': describePaint,
};

/** Returns the rows of the quantities sheet and the export table; none while the room has no area. */
export function describeQuantities(content: RoomPlanContent, unit: LengthUnit): QuantityRow[] {
  const quantities = getRoomQuantities(content);
  if (!quantities) {
    return [];
  }
  const context = {
    ...quantities,
    ...content.quantityInputs,
    walls: content.walls,
    unit,
    unitSystem: getUnitSystem(unit),
  };
  return Object.entries(ROW_DESCRIBERS).map(([label, describeRow]) => {
    const row = describeRow(context);
    return {...row, label, value: row.value && markEstimate(row.value, quantities.isEstimate)};
  });
}
