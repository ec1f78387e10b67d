import type {Point} from '../geometry/point';
import {snapSketch} from './snapSketch';
import {getScaleMmPerPt, solveOutline, type MeasuredLengthsMm} from './solveOutline';

const SUSPECT_COUNT = 2;

/**
 * Returns the indices, ascending, of up to two walls that are most likely to cause a closure error:
 * those that disagree most with the sketch, and without whose length the outline closes.
 */
export function findSuspectWalls(
  sketchVertices: readonly Point[],
  lengthsMm: MeasuredLengthsMm,
): number[] {
  const walls = snapSketch(sketchVertices);
  const candidates = lengthsMm
    .flatMap((lengthMm, wallIndex) => {
      if (lengthMm === null) {
        return [];
      }
      const otherLengthsMm = lengthsMm.map((other, index) => (index === wallIndex ? null : other));
      const expectedMm = walls[wallIndex].drawnLengthPt * getScaleMmPerPt(walls, otherLengthsMm);
      return {wallIndex, otherLengthsMm, deviationMm: Math.abs(lengthMm - expectedMm)};
    })
    .sort((first, second) => second.deviationMm - first.deviationMm);

  const confirmed = [];
  for (const candidate of candidates) {
    if (
      confirmed.length < SUSPECT_COUNT &&
      solveOutline(sketchVertices, candidate.otherLengthsMm).status === 'scaled'
    ) {
      confirmed.push(candidate);
    }
  }
  // With several wrong lengths, no single wall explains the gap.
  const suspects = confirmed.length > 0 ? confirmed : candidates.slice(0, SUSPECT_COUNT);
  return suspects.map(suspect => suspect.wallIndex).sort((first, second) => first - second);
}
