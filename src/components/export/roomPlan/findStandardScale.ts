import {
  INCHES_PER_FOOT,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRIC_UNIT,
  type UnitSystem,
} from '../../../domain/length/units';

export interface StandardScale {
  name: string;
  /** PDF points on paper per millimetre in the room. */
  ptPerMm: number;
  bar: {lengthPt: number; label: string};
}

const PT_PER_PAPER_MM = 72 / MM_PER_INCH;
const MIN_BAR_LENGTH_PT = 50;

/** Returns 1, 2, 5, 10, 20, 50 and so on, multiplied by `first`, far enough for the largest possible room. */
function getRoundNumbers(first: number): number[] {
  return [1, 10, 100, 1000, 10_000].flatMap(decade => [1, 2, 5].map(step => first * decade * step));
}

// Largest scale first. `ratio` is room length divided by paper length.
const SCALES: Record<UnitSystem, {name: string; ratio: number}[]> = {
  metric: [20, 50, ...getRoundNumbers(100)].map(ratio => ({name: `1:${ratio}`, ratio})),
  imperial: [
    ...[2, 4, 8, 16, 32].map(divisor => ({
      name: `1/${divisor}" = 1'`,
      ratio: divisor * INCHES_PER_FOOT,
    })),
    ...[50, ...getRoundNumbers(100)].map(feet => ({
      name: `1" = ${feet}'`,
      ratio: feet * INCHES_PER_FOOT,
    })),
  ],
};

const BAR_UNITS: Record<UnitSystem, {symbol: string; lengthMm: number}> = {
  metric: {symbol: 'm', lengthMm: MM_PER_METRIC_UNIT.m},
  imperial: {symbol: 'ft', lengthMm: MM_PER_FOOT},
};

/** Returns the largest standard scale that does not exceed `maxPtPerMm`, with a scale bar of a round length. */
export function findStandardScale(maxPtPerMm: number, unitSystem: UnitSystem): StandardScale {
  const [{name, ratio}] = SCALES[unitSystem].filter(
    scale => PT_PER_PAPER_MM / scale.ratio <= maxPtPerMm,
  );
  const ptPerMm = PT_PER_PAPER_MM / ratio;
  const {symbol, lengthMm} = BAR_UNITS[unitSystem];
  const [bar] = getRoundNumbers(1)
    .map(count => ({lengthPt: count * lengthMm * ptPerMm, label: `${count} ${symbol}`}))
    .filter(({lengthPt}) => lengthPt >= MIN_BAR_LENGTH_PT);
  return {name, ptPerMm, bar};
}
