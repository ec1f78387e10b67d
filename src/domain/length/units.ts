export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const METRIC_UNITS = ['m', 'cm', 'mm'] as const;
export const IMPERIAL_UNITS = ['ft-in', 'in'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type MetricUnit = (typeof METRIC_UNITS)[number];
export type ImperialUnit = (typeof IMPERIAL_UNITS)[number];
export type LengthUnit = MetricUnit | ImperialUnit;

export const MM_PER_METRIC_UNIT: Record<MetricUnit, number> = {m: 1000, cm: 10, mm: 1};
export const MM_PER_INCH = 25.4;
export const INCHES_PER_FOOT = 12;
export const MM_PER_FOOT = 304.8;
export const MM_PER_SIXTEENTH = MM_PER_INCH / 16;
export const MM2_PER_AREA_UNIT: Record<UnitSystem, number> = {
  metric: 1_000_000,
  imperial: 92_903.04,
};

export const MAX_LENGTH_MM = 200_000;

export function isMetricUnit(unit: LengthUnit): unit is MetricUnit {
  return unit in MM_PER_METRIC_UNIT;
}

export function getUnitSystem(unit: LengthUnit): UnitSystem {
  return isMetricUnit(unit) ? 'metric' : 'imperial';
}
