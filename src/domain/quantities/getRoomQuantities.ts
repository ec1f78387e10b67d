import {sumNumbers} from '../../utils/sumNumbers';
import {getExactLengthMm} from '../length/measuredLength';
import {getRoomFigures} from '../roomPlan/getRoomFigures';
import type {Opening, RoomPlanContent} from '../roomPlan/roomPlanContent';
import {roundUpQuantity} from './quantityUnits';

/** A null field lacks an input. */
export interface RoomQuantities {
  isEstimate: boolean;
  floorAreaMm2: number;
  perimeterMm: number;
  totalDoorWidthMm: number;
  skirtingMm: number;
  grossWallAreaMm2: number | null;
  volumeMm3: number | null;
  /** The first opening whose height is missing or exceeds the ceiling height. It blocks `netWallAreaMm2`. */
  unresolvedOpening: Opening | undefined;
  openingAreaMm2: number;
  netWallAreaMm2: number | null;
  packCount: number | null;
  /** For the net wall area. Unrounded. */
  paintLitres: number | null;
}

function getWidthMm({widthMm, entryUnitSystem}: Opening): number {
  return getExactLengthMm({valueMm: widthMm, entryUnitSystem});
}

function getOpeningAreaMm2(opening: Opening): number {
  return opening.height ? getWidthMm(opening) * getExactLengthMm(opening.height) : 0;
}

/** Returns null while the room has no area. */
export function getRoomQuantities(content: RoomPlanContent): RoomQuantities | null {
  const figures = getRoomFigures(content);
  if (!figures) {
    return null;
  }
  const {areaMm2: floorAreaMm2, perimeterMm, isEstimate} = figures;
  const {openings} = content;
  const {ceilingHeight, flooring, paint} = content.quantityInputs ?? {};

  const totalDoorWidthMm = sumNumbers(openings.filter(({kind}) => kind === 'door').map(getWidthMm));
  const openingAreaMm2 = sumNumbers(openings.map(getOpeningAreaMm2));
  const unresolvedOpening = openings.find(
    ({height}) => !height || height.valueMm > (ceilingHeight?.valueMm ?? Infinity),
  );
  const grossWallAreaMm2 = ceilingHeight ? perimeterMm * getExactLengthMm(ceilingHeight) : null;
  const netWallAreaMm2 =
    grossWallAreaMm2 === null || unresolvedOpening
      ? null
      : Math.max(0, grossWallAreaMm2 - openingAreaMm2);

  return {
    isEstimate,
    floorAreaMm2,
    perimeterMm,
    totalDoorWidthMm,
    skirtingMm: Math.max(0, perimeterMm - totalDoorWidthMm),
    grossWallAreaMm2,
    volumeMm3: ceilingHeight ? floorAreaMm2 * getExactLengthMm(ceilingHeight) : null,
    unresolvedOpening,
    openingAreaMm2,
    netWallAreaMm2,
    packCount: flooring
      ? roundUpQuantity((floorAreaMm2 * (1 + flooring.wastePct / 100)) / flooring.packCoverageMm2)
      : null,
    paintLitres:
      paint && netWallAreaMm2 !== null
        ? (netWallAreaMm2 * paint.coatCount) / paint.coverageMm2PerLitre
        : null,
  };
}
