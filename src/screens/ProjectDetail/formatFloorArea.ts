import type {FloorArea} from '../../domain/item';
import {formatArea} from '../../domain/length/formatArea';
import {markEstimate} from '../../domain/length/formatLength';
import type {UnitSystem} from '../../domain/length/units';

export function formatFloorArea({areaMm2, isEstimate}: FloorArea, unitSystem: UnitSystem): string {
  return markEstimate(formatArea(areaMm2, unitSystem), isEstimate);
}
