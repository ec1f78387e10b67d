import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {PhotoViewport} from './usePhotoViewport';

interface FrameLayerProps {
  viewport: PhotoViewport;
  /** Positioned in frame points. */
  children: ReactNode;
}

/**
 * A layer that moves with the photo. Its children are laid out at the settled zoom and scaled back,
 * so that the net scale at rest is 1. A phone rasterises SVG and text before scaling them.
 */
export const FrameLayer: FC<FrameLayerProps> = ({
  viewport: {zoom, photoBounds, frame},
  children,
}) => (
  <Animated.View style={[StyleSheet.absoluteFill, zoom.animatedStyle]}>
    <View
      testID="frame-layer"
      style={[
        styles.frame,
        {
          left: photoBounds.x,
          top: photoBounds.y,
          width: frame.width,
          height: frame.height,
          transform: [{scale: 1 / zoom.scale}],
        },
      ]}>
      {children}
    </View>
  </Animated.View>
);

const styles = StyleSheet.create({
  frame: {position: 'absolute', transformOrigin: 'left top'},
});
