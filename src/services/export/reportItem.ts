import type {Item, ItemDocument} from '../../domain/item';

/** A saved item with its content loaded. */
export interface ReportItem {
  item: Item;
  document: ItemDocument;
}
