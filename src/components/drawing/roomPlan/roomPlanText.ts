import {wrapIndex} from '../../../domain/geometry/polygon';
import {formatArea} from '../../../domain/length/formatArea';
import {formatLength, markEstimate} from '../../../domain/length/formatLength';
import {
  getUnitSystem,
  isMetricUnit,
  MM_PER_INCH,
  MM_PER_METRIC_UNIT,
  type LengthUnit,
} from '../../../domain/length/units';
import type {AnalyzedRoom, CheckedOpening} from '../../../domain/roomPlan/analyzeRoom';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import type {OpeningError} from '../../../domain/roomPlan/openings';
import type {OpeningKind} from '../../../domain/roomPlan/roomPlanContent';
import {
  getPerimeterMm,
  NEGLIGIBLE_GAP_MM,
  type LengthBasis,
  type WallLength,
} from '../../../domain/roomPlan/solveOutline';
import {READING_SOURCE_NAMES} from '../../../services/export/readingSourceNames';

const NO_VALUE = '—';
export const OPENING_NAMES: Record<OpeningKind, string> = {door: 'Door', window: 'Window'};
const LABEL_SEPARATORS: Record<LengthBasis, string> = {
  measured: ' · ',
  derived: ' = ',
  estimated: ' ',
};

/** Rounds coarsely, so that an estimate never looks like a measurement. */
function formatRoughLength(lengthMm: number, unit: LengthUnit): string {
  if (!isMetricUnit(unit)) {
    return formatLength(Math.round(lengthMm / MM_PER_INCH) * MM_PER_INCH, unit);
  }
  const stepMm = lengthMm < 1000 ? 10 : 100;
  return `${(Math.round(lengthMm / stepMm) * stepMm) / MM_PER_METRIC_UNIT[unit]} ${unit}`;
}

export function formatWallLength(wallLength: WallLength | null, unit: LengthUnit): string {
  if (!wallLength) {
    return NO_VALUE;
  }
  return wallLength.basis === 'estimated'
    ? markEstimate(formatRoughLength(wallLength.lengthMm, unit), true)
    : formatLength(wallLength.lengthMm, unit);
}

/** Returns one label per wall: "A · 4.000 m" if measured, "C = 4.000 m" if derived, "B ≈ 3.2 m" if estimated. */
export function formatWallLabels({wallLengths}: AnalyzedRoom, unit: LengthUnit): string[] {
  return wallLengths.map(
    (wallLength, wallIndex) =>
      getWallName(wallIndex) +
      (wallLength ? LABEL_SEPARATORS[wallLength.basis] + formatWallLength(wallLength, unit) : ''),
  );
}

export function describeWallSource(
  {content, wallLengths}: AnalyzedRoom,
  wallIndex: number,
): string {
  const {readingSource} = content.walls[wallIndex];
  if (readingSource) {
    return READING_SOURCE_NAMES[readingSource];
  }
  return wallLengths[wallIndex]?.basis === 'derived' ? 'Calculated' : 'Not measured';
}

export function formatRoomFigures(
  {solution}: AnalyzedRoom,
  unit: LengthUnit,
): {area: string; perimeter: string} {
  if (solution.status !== 'scaled') {
    return {area: NO_VALUE, perimeter: NO_VALUE};
  }
  const {areaMm2, wallLengths, isEstimate} = solution;
  return {
    area: markEstimate(formatArea(areaMm2, getUnitSystem(unit)), isEstimate),
    perimeter: markEstimate(formatLength(getPerimeterMm(wallLengths), unit), isEstimate),
  };
}

/** Returns null if the lengths close the outline, or leave a negligible gap. */
export function describeClosureGap(
  {solution, suspectWallIndices}: AnalyzedRoom,
  unit: LengthUnit,
): string | null {
  if (solution.status === 'closureError') {
    const fault =
      solution.gapMm === null
        ? 'These lengths don’t fit this shape.'
        : `The walls miss each other by ${formatLength(solution.gapMm, unit)}.`;
    const noun = suspectWallIndices.length === 1 ? 'wall' : 'walls';
    return `${fault} Check ${noun} ${suspectWallIndices.map(getWallName).join(' and ')}.`;
  }
  return solution.status === 'scaled' && Math.round(solution.gapMm) > NEGLIGIBLE_GAP_MM
    ? `The lengths leave a gap of ${formatLength(solution.gapMm, unit)}, so the area is approximate.`
    : null;
}

/** Returns the name of the wall that meets wall `wallIndex` at its start vertex. */
export function getPreviousWallName({content}: AnalyzedRoom, wallIndex: number): string {
  return getWallName(wrapIndex(wallIndex - 1, content.walls.length));
}

/** Returns "0.900 m wide, 2.040 m high, 1.800 m from wall D". */
export function describeOpeningSize(
  room: AnalyzedRoom,
  {opening, wallIndex}: CheckedOpening,
  unit: LengthUnit,
): string {
  return [
    `${formatLength(opening.widthMm, unit)} wide`,
    opening.height && `${formatLength(opening.height.valueMm, unit)} high`,
    `${formatLength(opening.offsetMm, unit)} from wall ${getPreviousWallName(room, wallIndex)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `subject` starts the sentence, as in "This door". */
export function describeOpeningError(
  subject: string,
  error: OpeningError,
  unit: LengthUnit,
): string {
  if (error.code === 'exceedsWall') {
    return `${subject} runs ${formatLength(error.overflowMm, unit)} past the end of the wall.`;
  }
  const {kind, offsetMm} = error.otherOpening;
  return `${subject} overlaps the ${kind} at ${formatLength(offsetMm, unit)} by ${formatLength(error.overlapMm, unit)}.`;
}
