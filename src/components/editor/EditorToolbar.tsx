import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {UnitSystem} from '../../domain/length/units';
import type {UndoControls} from '../../hooks/editor/useEditHistory';
import {spacing} from '../../theme/metrics';
import {DevicesChip} from '../devices/DevicesChip';
import {UndoButtons} from './UndoButtons';
import {UnitToggle} from './UnitToggle';

interface EditorToolbarProps {
  editor: UndoControls & {
    isReadOnly: boolean;
    unitSystem: UnitSystem;
    setUnitSystem: (unitSystem: UnitSystem) => void;
  };
  backdrop: 'gradient' | 'dark';
}

/** The row under the header: undo, redo, the devices chip and the unit toggle. */
export const EditorToolbar: FC<EditorToolbarProps> = ({editor, backdrop}) => (
  <View style={styles.row}>
    <View style={styles.undoButtons}>
      {!editor.isReadOnly && <UndoButtons controls={editor} />}
    </View>
    <DevicesChip isCollapsible backdrop="dark" />
    <UnitToggle
      unitSystem={editor.unitSystem}
      onChange={editor.setUnitSystem}
      backdrop={backdrop}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  undoButtons: {flexGrow: 1, flexDirection: 'row'},
});
