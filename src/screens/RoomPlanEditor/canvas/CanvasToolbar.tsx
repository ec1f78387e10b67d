import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Scaling from 'lucide-react-native/icons/scaling';
import Scan from 'lucide-react-native/icons/scan';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {IconButton} from '../../../components/controls/IconButton';
import {
  describeClosureGap,
  formatRoomFigures,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {UndoButtons} from '../../../components/editor/UndoButtons';
import {countMeasuredWalls} from '../../../domain/roomPlan/wallLengths';
import {colors} from '../../../theme/colors';
import {shadows, sizes, spacing} from '../../../theme/metrics';
import {formatCount} from '../../../utils/formatCount';
import {showToast} from '../../../utils/toasts';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';

/** The height of the canvas that the toolbar covers. */
export const TOOLBAR_HEIGHT = sizes.touchTarget + spacing.sm;
/** Below this window width, at the default text size, the Auto-scale button drops its icon. */
const MIN_WIDTH_FOR_ICON_PT = 375;

/** The outline is solved after every edit, so Auto-scale only has to report the result. */
function reportScaling({room, lengthUnit}: RoomPlanEditorState): void {
  switch (room.solution.status) {
    case 'unmeasured':
      return showToast('info', 'Auto-scale needs at least one measured wall.');
    case 'closureError':
      return showToast('error', `Not scaled. ${describeClosureGap(room, lengthUnit)}`);
    case 'scaled': {
      const measuredWalls = formatCount(countMeasuredWalls(room.content), 'measured wall');
      return showToast(
        'success',
        `Scaled to ${measuredWalls}: ${formatRoomFigures(room, lengthUnit).area}`,
      );
    }
  }
}

interface CanvasToolbarProps {
  editor: RoomPlanEditorState;
  onFit: () => void;
}

export const CanvasToolbar: FC<CanvasToolbarProps> = ({editor, onFit}) => {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const isCompact = windowWidth / fontScale < MIN_WIDTH_FOR_ICON_PT;
  const {isReadOnly} = editor;
  const hasPhoto = editor.document.photoPath !== null;

  const handleAutoScalePress = () => {
    onFit();
    reportScaling(editor);
  };

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {!isReadOnly && <UndoButtons controls={editor} isRaised />}
      <IconButton icon={Scan} label="Fit to screen" isRaised onPress={onFit} />
      {(hasPhoto || !isReadOnly) && (
        <IconButton
          icon={hasPhoto ? ImageIcon : Camera}
          label={hasPhoto ? 'View photo' : 'Add photo'}
          color={hasPhoto ? colors.primary : colors.text}
          isRaised
          onPress={() => editor.openSheet({kind: 'photo'})}
        />
      )}
      {!isReadOnly && editor.mode !== 'freehand' && (
        <Button
          label="Auto-scale"
          icon={isCompact ? undefined : Scaling}
          variant="tonal"
          size="medium"
          onPress={handleAutoScalePress}
          style={[styles.autoScale, isCompact && styles.compactAutoScale]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
  compactRow: {gap: 2},
  autoScale: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: spacing.md,
    boxShadow: shadows.control,
  },
  compactAutoScale: {flexGrow: 1, paddingHorizontal: 0},
});
