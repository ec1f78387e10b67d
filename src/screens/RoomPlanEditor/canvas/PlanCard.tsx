import {useEffect, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCanvasZoom} from '../../../components/canvas/useCanvasZoom';
import {Card} from '../../../components/layout/Card';
import type {Size} from '../../../domain/geometry/point';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {spacing} from '../../../theme/metrics';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {CanvasToolbar} from './CanvasToolbar';
import {PlanCanvas} from './PlanCanvas';
import {RoomWarning} from './RoomWarning';
import {SketchErrorBanner} from './SketchErrorBanner';

interface PlanCardProps {
  editor: RoomPlanEditorState;
}

export const PlanCard: FC<PlanCardProps> = ({editor}) => {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const zoom = useCanvasZoom({
    viewportSize: size,
    contentBounds: {x: 0, y: 0, ...size},
    minPanPointers: editor.mode === 'vertices' ? 2 : 1,
  });
  // An open sketch is shown as drawn and a closed one is fitted, so a zoom cannot carry over.
  const isSketchOpen = editor.mode === 'freehand';
  const resetZoom = useLatestCallback(zoom.resetZoom);
  useEffect(resetZoom, [isSketchOpen, resetZoom]);

  return (
    <Card style={styles.card}>
      <RoomWarning editor={editor} />
      <View
        accessible
        role="img"
        aria-label="Floor plan"
        onLayout={({nativeEvent: {layout}}) =>
          setSize({width: layout.width, height: layout.height})
        }
        style={styles.viewport}>
        {size.height > 0 && <PlanCanvas editor={editor} size={size} zoom={zoom} />}
      </View>
      {editor.sketchErrorCode && <SketchErrorBanner errorCode={editor.sketchErrorCode} />}
      <CanvasToolbar editor={editor} onFit={resetZoom} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: 0,
    overflow: 'hidden',
  },
  viewport: {flex: 1, overflow: 'hidden'},
});
