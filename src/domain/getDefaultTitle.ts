import {ADD_ONS_BY_ITEM_TYPE} from './addOns';
import type {Item, ItemType} from './item';

/** Returns a numbered title such as "Room plan 2" that none of `existingItems` has. */
export function getDefaultTitle(type: ItemType, existingItems: readonly Item[]): string {
  const titles = existingItems.filter(item => item.type === type).map(item => item.title);
  const {name} = ADD_ONS_BY_ITEM_TYPE[type];
  let titleNumber = titles.length + 1;
  while (titles.includes(`${name} ${titleNumber}`)) {
    titleNumber += 1;
  }
  return `${name} ${titleNumber}`;
}
