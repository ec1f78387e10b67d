import type {AddOnId} from './addOns';
import type {ImperialUnit, LengthUnit, MetricUnit, UnitSystem} from './length/units';

export interface Settings {
  enabledAddOns: AddOnId[];
  defaultUnits: UnitSystem;
  metricUnit: MetricUnit;
  imperialUnit: ImperialUnit;
  onboardingComplete: boolean;
  crashReporting: boolean;
  /** Heads every exported page, with `businessContact`. Empty if not set. */
  businessName: string;
  businessContact: string;
}

export const DEFAULT_SETTINGS: Settings = {
  enabledAddOns: ['measurements'],
  defaultUnits: 'metric',
  metricUnit: 'm',
  imperialUnit: 'ft-in',
  onboardingComplete: false,
  crashReporting: false,
  businessName: '',
  businessContact: '',
};

export function getDisplayUnit(settings: Settings, unitSystem: UnitSystem): LengthUnit {
  return unitSystem === 'metric' ? settings.metricUnit : settings.imperialUnit;
}
