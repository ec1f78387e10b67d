import {readItem} from '../../core/item.thunks';
import {selectProjectItems} from '../../core/library.slice';
import type {AppThunk} from '../../core/storeTypes';
import type {Item, ItemDocument} from '../../domain/item';

/** A saved item with its content loaded. */
export interface ReportItem {
  item: Item;
  document: ItemDocument;
}

export interface ReportItems {
  /** Oldest first, which is the order in which the site was measured. */
  readableItems: ReportItem[];
  unreadableItems: Item[];
}

/** Loads the content of every item in a project. Never rejects: a failed read is part of the result. */
export function readReportItems(projectId: string): AppThunk<Promise<ReportItems>> {
  return async (dispatch, getState, {crashReporter}) => {
    const result: ReportItems = {readableItems: [], unreadableItems: []};
    for (const item of [...selectProjectItems(getState(), projectId)].reverse()) {
      try {
        result.readableItems.push(await dispatch(readItem(item.id)));
      } catch (error) {
        crashReporter.capture(error);
        result.unreadableItems.push(item);
      }
    }
    return result;
  };
}
