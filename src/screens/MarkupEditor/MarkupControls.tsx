import List from 'lucide-react-native/icons/list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {deleteShape} from '../../domain/markup/markupContent';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {MAX_FONT_SCALE, textVariants} from '../../theme/fonts';
import {spacing} from '../../theme/metrics';
import {clampNumber} from '../../utils/clampNumber';
import {ControlRow} from './ControlRow';
import {SelectionActions} from './SelectionActions';
import {StyleControls} from './StyleControls';
import {ToolButton} from './ToolButton';
import {ToolPicker} from './ToolPicker';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkupControlsProps {
  editor: MarkupEditorState;
}

/** The bottom bar's content. Its height is constant, so the canvas never moves under the finger. */
export const MarkupControls: FC<MarkupControlsProps> = ({editor}) => {
  const {selectedShape} = editor;
  const {color, strokeWidth} = selectedShape ?? editor.newShapeStyle;
  const {isNarrow} = useScreenSizeClass();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  // Fits a button whose label wraps to two lines.
  const actionRowHeight = 2 * textVariants.bodyStrong.lineHeight * fontScale + spacing.sm;
  const openMarkList = useLatestCallback(() => editor.openSheet({kind: 'marks'}));

  if (editor.isReadOnly) {
    return <Button label="Marks" icon={List} variant="tonal" onPress={openMarkList} />;
  }

  const deleteButton = selectedShape && (
    <IconButton
      icon={Trash2}
      label="Delete mark"
      color={colors.danger}
      onPress={() => editor.editContent(content => deleteShape(content, selectedShape.id))}
    />
  );
  const listButton = <ToolButton label="Marks" icon={List} onPress={openMarkList} />;

  return (
    <View style={styles.controls}>
      <View style={[styles.actionRow, {height: actionRowHeight}]}>
        <View style={styles.actions}>
          <SelectionActions editor={editor} />
        </View>
        {!isNarrow && deleteButton}
      </View>
      <StyleControls color={color} strokeWidth={strokeWidth} onChange={editor.changeStyle} />
      <ControlRow trailingButton={isNarrow && deleteButton ? deleteButton : listButton}>
        <ToolPicker selectedTool={editor.tool} onSelect={editor.selectTool} />
      </ControlRow>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {marginVertical: -spacing.xs},
  actionRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  actions: {flex: 1},
});
