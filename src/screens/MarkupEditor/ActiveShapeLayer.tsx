import type {FC} from 'react';
import {useOneFingerGesture} from '../../components/canvas/useOneFingerGesture';
import {MarkupDrawing} from '../../components/drawing/markup/MarkupDrawing';
import {filterLayout, layOutMarkup, type MarkupLayout} from '../../domain/markup/layOutMarkup';
import type {Shape} from '../../domain/markup/markupContent';
import {hasHandles} from '../../domain/markup/startDrag';
import {FrameLayer} from './FrameLayer';
import {Magnifier} from './Magnifier';
import {SelectionHandles} from './SelectionHandles';
import {TouchSurface} from './TouchSurface';
import type {MarkupEditorState} from './useMarkupEditor';
import {useMarkupTouch} from './useMarkupTouch';
import type {PhotoViewport} from './usePhotoViewport';

interface ActiveShapeLayerProps {
  editor: MarkupEditorState;
  photoPath: string;
  layout: MarkupLayout;
  viewport: PhotoViewport;
}

/** Takes the touches and draws the selected and dragged shapes. Only this layer renders during a drag. */
export const ActiveShapeLayer: FC<ActiveShapeLayerProps> = ({
  editor,
  photoPath,
  layout,
  viewport,
}) => {
  const {selectedShape, lengthUnit} = editor;
  const {frame, visibleRegion, drawnRegion, zoom} = viewport;
  const {handlers, dragPreview} = useMarkupTouch(editor, layout, visibleRegion);
  const editGesture = useOneFingerGesture(handlers, {
    isTapEnabled: !editor.isReadOnly,
    isDragEnabled: !editor.isReadOnly,
  });
  const isTracing = dragPreview !== null && editor.tool === 'freeform';
  const outlinedShape = isTracing ? undefined : (dragPreview?.shape ?? selectedShape);

  const layOutDrag = (draggedShape: Shape) => {
    // The selected shape stays in this layer while a new one is drawn.
    const shapes =
      selectedShape && selectedShape.id !== draggedShape.id
        ? [selectedShape, draggedShape]
        : [draggedShape];
    return layOutMarkup({...editor.document.content, shapes}, frame, lengthUnit);
  };

  return (
    <>
      <FrameLayer viewport={viewport}>
        {outlinedShape && (
          <SelectionHandles
            shape={outlinedShape}
            frame={frame}
            isResizable={hasHandles(editor.tool)}
          />
        )}
        {dragPreview ? (
          <MarkupDrawing layout={layOutDrag(dragPreview.shape)} region={visibleRegion} />
        ) : (
          selectedShape && (
            <MarkupDrawing
              layout={filterLayout(layout, shapeId => shapeId === selectedShape.id)}
              region={drawnRegion}
              isSelected
            />
          )
        )}
      </FrameLayer>
      {dragPreview?.focusPoint && (
        <Magnifier
          photoPath={photoPath}
          viewport={viewport}
          shape={dragPreview.shape}
          focusPoint={dragPreview.focusPoint}
        />
      )}
      <TouchSurface
        zoomGesture={zoom.gesture}
        editGesture={editGesture}
        shapeCount={layout.shapes.length}
      />
    </>
  );
};
