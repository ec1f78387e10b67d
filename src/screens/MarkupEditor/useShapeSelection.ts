import {useState} from 'react';
import type {Shape} from '../../domain/markup/markupContent';

interface Selection {
  shapeId: string | null;
  isNew: boolean;
}

interface ShapeSelection {
  selectedShape: Shape | undefined;
  selectShape: (shapeId: string | null) => void;
  /**
   * Selects a shape for as long as it has no reading. Once it is measured, a drag from its endpoint
   * starts the next line instead of moving a handle; undoing the reading selects it again.
   */
  selectNewShape: (shapeId: string) => void;
}

export function useShapeSelection(shapes: readonly Shape[]): ShapeSelection {
  const [selection, setSelection] = useState<Selection>({shapeId: null, isNew: false});
  return {
    selectedShape: shapes.find(
      ({id, readingId}) => id === selection.shapeId && (!selection.isNew || readingId === null),
    ),
    selectShape: shapeId => setSelection({shapeId, isNew: false}),
    selectNewShape: shapeId => setSelection({shapeId, isNew: true}),
  };
}
