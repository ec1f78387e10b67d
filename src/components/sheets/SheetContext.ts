import {createContext} from 'react';

interface SheetControls {
  /** Closes the sheet, after a question if it holds unsaved input. */
  requestClose: () => void;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
}

export const SheetContext = createContext<SheetControls>({
  requestClose: () => {},
  setHasUnsavedInput: () => {},
});
