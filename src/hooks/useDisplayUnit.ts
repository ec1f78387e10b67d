import type {LengthUnit, UnitSystem} from '../domain/length/units';
import {getDisplayUnit} from '../domain/settings';
import {useAppSelector} from './useAppStore';

/** Returns the unit in which the user has chosen to see lengths of `unitSystem`. */
export function useDisplayUnit(unitSystem: UnitSystem): LengthUnit {
  return useAppSelector(state => getDisplayUnit(state.settings, unitSystem));
}
