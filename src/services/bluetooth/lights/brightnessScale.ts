import {clampNumber} from '../../../utils/clampNumber';

export function convertPercentToLevel(brightnessPct: number, maxLevel: number): number {
  return Math.round((brightnessPct * maxLevel) / 100);
}

/** Any non-zero `level` gives at least 1%, and one above `maxLevel` gives 100%. */
export function convertLevelToPercent(level: number, maxLevel: number): number {
  return level === 0 ? 0 : clampNumber(Math.round((level * 100) / maxLevel), 1, 100);
}
