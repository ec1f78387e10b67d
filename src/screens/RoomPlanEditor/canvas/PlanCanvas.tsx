import {useMemo, type FC} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {CanvasZoom} from '../../../components/canvas/useCanvasZoom';
import {useOneFingerGesture} from '../../../components/canvas/useOneFingerGesture';
import {RoomPlanDrawing} from '../../../components/drawing/roomPlan/RoomPlanDrawing';
import type {Point, Size} from '../../../domain/geometry/point';
import {colors} from '../../../theme/colors';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {GridBackground} from './GridBackground';
import {handlePlanTap} from './handlePlanTap';
import {SketchOverlay} from './SketchOverlay';
import {usePlanView} from './usePlanView';
import {useVertexDrag} from './useVertexDrag';
import {VertexOverlay} from './VertexOverlay';

/** Cancels the settled zoom, so that the layer covers the viewport and is drawn at full resolution. */
function getInverseZoomStyle(origin: Point, zoomScale: number, {width, height}: Size): ViewStyle {
  // A view scales about its center.
  const centerShift = (1 - 1 / zoomScale) / 2;
  return {
    transform: [
      {translateX: origin.x - width * centerShift},
      {translateY: origin.y - height * centerShift},
      {scale: 1 / zoomScale},
    ],
  };
}

interface PlanCanvasProps {
  editor: RoomPlanEditorState;
  size: Size;
  zoom: CanvasZoom;
}

export const PlanCanvas: FC<PlanCanvasProps> = ({editor, size, zoom}) => {
  const {room, mode} = editor;
  const view = usePlanView(editor, size, zoom);
  const {origin, geometry} = view;
  const {dragHandlers, drag} = useVertexDrag(editor, view);
  const editGesture = useOneFingerGesture(
    {...dragHandlers, onTap: point => handlePlanTap(editor, view, point)},
    {isTapEnabled: !editor.isReadOnly, isDragEnabled: mode === 'vertices'},
  );
  const gesture = useMemo(
    () => Gesture.Simultaneous(zoom.gesture, editGesture),
    [zoom.gesture, editGesture],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, zoom.animatedStyle]}>
          {/* Shows around the sharp layer while a zoomed plan is being moved. */}
          {zoom.scale > 1 && (
            <RoomPlanDrawing room={room} geometry={view.fittedGeometry} size={size} />
          )}
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.sharpLayer,
              getInverseZoomStyle(origin, zoom.scale, size),
            ]}>
            <GridBackground
              size={size}
              zoomScale={zoom.scale}
              originX={origin.x}
              originY={origin.y}
            />
            <RoomPlanDrawing
              room={room}
              geometry={geometry}
              size={size}
              wallLabels={view.wallLabels}
              selectedWallIndex={editor.selectedWallIndex}
            />
            {mode === 'freehand' && !editor.isReadOnly && geometry.vertices.length > 0 && (
              <SketchOverlay vertices={geometry.vertices} size={size} />
            )}
            {mode === 'vertices' && (
              <VertexOverlay
                geometry={geometry}
                size={size}
                selectedVertexIndex={editor.selectedVertexIndex}
                drag={drag}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  content: {pointerEvents: 'none'},
  sharpLayer: {backgroundColor: colors.surface},
});
