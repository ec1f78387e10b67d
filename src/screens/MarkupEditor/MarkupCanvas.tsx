import Maximize from 'lucide-react-native/icons/maximize';
import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../components/controls/IconButton';
import {MarkupDrawing} from '../../components/drawing/markup/MarkupDrawing';
import type {Size} from '../../domain/geometry/point';
import {filterLayout, layOutMarkup} from '../../domain/markup/layOutMarkup';
import type {MarkupPhoto} from '../../domain/markup/markupPhoto';
import {spacing} from '../../theme/metrics';
import {ActiveShapeLayer} from './ActiveShapeLayer';
import {FrameLayer} from './FrameLayer';
import type {MarkupEditorState} from './useMarkupEditor';
import {usePhotoViewport} from './usePhotoViewport';
import {ZoomablePhoto} from './ZoomablePhoto';

interface MarkupCanvasProps {
  editor: MarkupEditorState;
  photo: MarkupPhoto;
}

interface CanvasLayersProps extends MarkupCanvasProps {
  viewportSize: Size;
}

const CanvasLayers: FC<CanvasLayersProps> = ({editor, photo, viewportSize}) => {
  const {content} = editor.document;
  const {lengthUnit} = editor;
  const selectedShapeId = editor.selectedShape?.id;
  const viewport = usePhotoViewport(photo.size, viewportSize);
  const {zoom, frame, photoBounds} = viewport;

  const layout = useMemo(
    () => layOutMarkup(content, frame, lengthUnit),
    [content, frame, lengthUnit],
  );
  const unselectedLayout = useMemo(
    () => filterLayout(layout, shapeId => shapeId !== selectedShapeId),
    [layout, selectedShapeId],
  );

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, zoom.animatedStyle]}>
        <ZoomablePhoto photo={photo} bounds={photoBounds} />
      </Animated.View>
      <FrameLayer viewport={viewport}>
        <MarkupDrawing layout={unselectedLayout} region={viewport.drawnRegion} />
      </FrameLayer>
      <ActiveShapeLayer
        editor={editor}
        photoPath={photo.path}
        layout={layout}
        viewport={viewport}
      />
      {!zoom.isFitted && (
        <View style={styles.fitButton}>
          <IconButton isRaised icon={Maximize} label="Show whole photo" onPress={zoom.resetZoom} />
        </View>
      )}
    </>
  );
};

export const MarkupCanvas: FC<MarkupCanvasProps> = props => {
  const [viewportSize, setViewportSize] = useState<Size | null>(null);

  const handleLayout = (event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A screen that another covers can report a size of zero.
    if (height > 0) {
      setViewportSize({width, height});
    }
  };

  return (
    <View testID="markup-canvas" onLayout={handleLayout} style={styles.viewport}>
      {viewportSize && <CanvasLayers {...props} viewportSize={viewportSize} />}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fitButton: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});
