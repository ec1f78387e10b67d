import Calculator from 'lucide-react-native/icons/calculator';
import Eraser from 'lucide-react-native/icons/eraser';
import List from 'lucide-react-native/icons/list';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import type {FC} from 'react';
import {MenuSheet, type MenuOption} from '../../../components/sheets/MenuSheet';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';

interface WallMenuSheetProps {
  editor: RoomPlanEditorState;
  wallIndex: number;
}

export const WallMenuSheet: FC<WallMenuSheetProps> = ({editor, wallIndex}) => {
  const editVertices = () => {
    editor.startVertexEditing(wallIndex);
    editor.closeSheet();
  };

  const clearLength = () => {
    editor.setSelectedWallLength(null);
    editor.closeSheet();
  };

  const options: MenuOption[] = [
    {
      label: 'Edit corners',
      description: 'Move, add or remove; rotate or flip',
      icon: VectorSquare,
      onPress: editVertices,
    },
    {
      label: 'Wall list',
      description: 'Every length, door and window',
      icon: List,
      onPress: () => editor.openSheet({kind: 'wallList'}),
    },
    {
      label: 'Quantities',
      description: 'Flooring, skirting and paint',
      icon: Calculator,
      onPress: () => editor.openSheet({kind: 'quantities'}),
    },
  ];
  if (editor.room.content.walls[wallIndex].lengthMm !== null) {
    options.push({label: 'Clear length', icon: Eraser, isDestructive: true, onPress: clearLength});
  }
  return <MenuSheet title={`Wall ${getWallName(wallIndex)}`} options={options} />;
};
