import type {StoredLength} from '../length/measuredLength';

/** What the user has entered for a room's quantities. An absent field has not been entered. */
export interface QuantityInputs {
  ceilingHeight?: StoredLength;
  flooring?: FlooringInputs;
  paint?: PaintInputs;
}

export interface FlooringInputs {
  wastePct: number;
  packCoverageMm2: number;
}

export interface PaintInputs {
  coatCount: number;
  coverageMm2PerLitre: number;
}
