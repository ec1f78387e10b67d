import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {FC} from 'react';
import type {ListedMark} from '../../components/drawing/markup/listMarks';
import {MenuSheet, type MenuOption} from '../../components/sheets/MenuSheet';
import type {MarkupSheetState} from './useMarkupEditor';

interface MarkMenuSheetProps {
  mark: ListedMark;
  onOpenSheet: (sheet: MarkupSheetState) => void;
  onRemoveReading: () => void;
  onDelete: () => void;
}

function getEditOptions({
  mark: {shape, reading},
  onOpenSheet,
  onRemoveReading,
}: MarkMenuSheetProps): MenuOption[] {
  if (shape.kind === 'text') {
    return [{label: 'Edit note', icon: Pencil, onPress: () => onOpenSheet({kind: 'note', shape})}];
  }
  const openKeypad = () => onOpenSheet({kind: 'readingValue', shape});
  if (!reading) {
    return [{label: 'Add measurement', icon: Ruler, onPress: openKeypad}];
  }
  return [
    {label: 'Correct value', icon: Pencil, onPress: openKeypad},
    {
      label: 'Edit label',
      description: 'Names this measurement in exports',
      icon: Tag,
      onPress: () => onOpenSheet({kind: 'readingLabel', shape}),
    },
    {label: 'Remove measurement', icon: Eraser, onPress: onRemoveReading},
  ];
}

export const MarkMenuSheet: FC<MarkMenuSheetProps> = props => (
  <MenuSheet
    title={props.mark.name}
    options={[
      ...getEditOptions(props),
      {label: 'Delete mark', icon: Trash2, isDestructive: true, onPress: props.onDelete},
    ]}
  />
);
