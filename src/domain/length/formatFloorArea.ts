import type {FloorArea} from '../item';
import {formatArea} from './formatArea';
import {markEstimate} from './formatLength';
import type {UnitSystem} from './units';

export function formatFloorArea({areaMm2, isEstimate}: FloorArea, unitSystem: UnitSystem): string {
  return markEstimate(formatArea(areaMm2, unitSystem), isEstimate);
}
