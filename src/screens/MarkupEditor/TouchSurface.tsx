import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector, type ComposedGesture} from 'react-native-gesture-handler';
import {formatCount} from '../../utils/formatCount';

interface TouchSurfaceProps {
  zoomGesture: ComposedGesture;
  editGesture: ComposedGesture;
  shapeCount: number;
}

/** Covers the viewport. Memoised, because each render of a GestureDetector updates its native handlers. */
export const TouchSurface = memo<TouchSurfaceProps>(({zoomGesture, editGesture, shapeCount}) => (
  <GestureDetector gesture={Gesture.Simultaneous(zoomGesture, editGesture)}>
    <View
      accessible
      role="img"
      aria-label={`Photo with ${formatCount(shapeCount, 'mark')}`}
      style={StyleSheet.absoluteFill}
    />
  </GestureDetector>
));
