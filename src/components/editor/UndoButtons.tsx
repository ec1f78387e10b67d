import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {FC} from 'react';
import type {UndoControls} from '../../hooks/editor/useEditHistory';
import {colors} from '../../theme/colors';
import {IconButton} from '../controls/IconButton';

interface UndoButtonsProps {
  controls: UndoControls;
  /** Dark icons on white discs, for a canvas. The default is white icons. */
  isRaised?: boolean;
}

export const UndoButtons: FC<UndoButtonsProps> = ({controls, isRaised}) => {
  const color = isRaised ? colors.text : colors.textOnDark;
  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo"
        color={color}
        isRaised={isRaised}
        isDisabled={!controls.canUndo}
        onPress={controls.undoEdit}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        color={color}
        isRaised={isRaised}
        isDisabled={!controls.canRedo}
        onPress={controls.redoEdit}
      />
    </>
  );
};
