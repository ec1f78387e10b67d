import type {RoomPlanContent} from '../roomPlan/roomPlanContent';
import type {QuantityInputs} from './quantityInputs';

/** A field set to undefined in `changes` is cleared. */
export function setQuantityInputs(
  content: RoomPlanContent,
  changes: QuantityInputs,
): RoomPlanContent {
  return {...content, quantityInputs: {...content.quantityInputs, ...changes}};
}
