import type {ItemType} from './item';

export const ADD_ON_IDS = ['measurements', 'markup', 'roomplan', 'light'] as const;
export type AddOnId = (typeof ADD_ON_IDS)[number];

export interface AddOn {
  id: AddOnId;
  name: string;
  description: string;
  /** The type of item that the add-on creates; null if it creates none. */
  itemType: ItemType | null;
}

export const ADD_ONS: Record<AddOnId, AddOn> = {
  measurements: {
    id: 'measurements',
    name: 'Measurements',
    description: 'Laser or tape',
    itemType: 'measurement',
  },
  markup: {
    id: 'markup',
    name: 'Photo mark-up',
    description: 'Sizes on a photo',
    itemType: 'markup',
  },
  roomplan: {
    id: 'roomplan',
    name: 'Room plan',
    description: 'Walls and floor area',
    itemType: 'roomplan',
  },
  light: {id: 'light', name: 'Light', description: 'Switch and dim', itemType: null},
};

export const ADD_ONS_BY_ITEM_TYPE: Record<ItemType, AddOn> = {
  measurement: ADD_ONS.measurements,
  markup: ADD_ONS.markup,
  roomplan: ADD_ONS.roomplan,
};
