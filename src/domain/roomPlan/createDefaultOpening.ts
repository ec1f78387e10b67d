import {createId} from '../../utils/createId';
import {MM_PER_INCH, type UnitSystem} from '../length/units';
import {getEndOffsetMm, getWallOpenings} from './openings';
import type {Opening, OpeningKind} from './roomPlanContent';

const DEFAULT_WIDTHS_MM: Record<UnitSystem, Record<OpeningKind, number>> = {
  metric: {door: 900, window: 1200},
  imperial: {door: Math.round(32 * MM_PER_INCH), window: Math.round(36 * MM_PER_INCH)},
};
const OFFSET_STEPS_MM: Record<UnitSystem, number> = {metric: 10, imperial: MM_PER_INCH};

interface WallContext {
  wallId: string;
  wallLengthMm: number;
  roomOpenings: readonly Opening[];
}

function findLongestFreeSpan({wallId, wallLengthMm, roomOpenings}: WallContext) {
  const openings = getWallOpenings(roomOpenings, wallId);
  const spans = [0, ...openings.map(getEndOffsetMm)].map((startMm, index) => ({
    startMm,
    lengthMm: (openings.at(index)?.offsetMm ?? wallLengthMm) - startMm,
  }));
  return spans.reduce((longest, span) => (span.lengthMm > longest.lengthMm ? span : longest));
}

/** Returns an opening of the usual width, centred in the longest free part of its wall. */
export function createDefaultOpening(
  kind: OpeningKind,
  unitSystem: UnitSystem,
  wallContext: WallContext,
): Opening {
  const widthMm = DEFAULT_WIDTHS_MM[unitSystem][kind];
  const stepMm = OFFSET_STEPS_MM[unitSystem];
  const {startMm, lengthMm} = findLongestFreeSpan(wallContext);
  const marginMm = Math.floor(Math.max(0, lengthMm - widthMm) / 2 / stepMm) * stepMm;
  return {
    id: createId(),
    wallId: wallContext.wallId,
    kind,
    widthMm,
    offsetMm: Math.round(startMm + marginMm),
    entryUnitSystem: unitSystem,
  };
}
