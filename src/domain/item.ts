import type {UnitSystem} from './length/units';
import type {MarkupContent} from './markup/markupContent';
import type {MeasurementContent} from './measurement/measurementContent';
import type {RoomPlanContent} from './roomPlan/roomPlanContent';

export const ITEM_TYPES = ['measurement', 'markup', 'roomplan'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export type ItemContent = MeasurementContent | MarkupContent | RoomPlanContent;

export interface FloorArea {
  areaMm2: number;
  isEstimate: boolean;
}

/** Derived from the content at Save, so that lists never load content. */
export interface ItemFigures {
  /** Readings, or measured walls in a room plan. */
  readingCount: number;
  /** Null unless the item is a room plan that has an area. */
  floorArea: FloorArea | null;
}

/** The summary of a saved item. Its content is a separate record. */
export interface Item extends ItemFigures {
  id: string;
  projectId: string;
  type: ItemType;
  title: string;
  unitSystem: UnitSystem;
  /** Relative to the document directory, as is `thumbnailPath`. */
  photoPath: string | null;
  /** Null if the thumbnail could not be captured. */
  thumbnailPath: string | null;
  createdAt: string;
  updatedAt: string;
}

/** Everything that an editor edits: the unit of undo, drafts and export. */
export interface ItemDocument<Content extends ItemContent = ItemContent> {
  title: string;
  photoPath: string | null;
  content: Content;
}

/** An editor's unsaved state. */
export interface Draft {
  itemId: string;
  /** The project that a never-saved item was started in; otherwise null. */
  projectId: string | null;
  unitSystem: UnitSystem;
  document: ItemDocument;
  updatedAt: string;
}
