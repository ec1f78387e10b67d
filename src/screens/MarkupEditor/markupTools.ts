import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import Square from 'lucide-react-native/icons/square';
import Type from 'lucide-react-native/icons/type';
import type {Tool} from '../../domain/markup/startDrag';

export const TOOL_DETAILS: Record<Tool, {label: string; icon: LucideIcon; hint: string}> = {
  select: {
    label: 'Select',
    icon: MousePointer2,
    hint: 'Tap a mark to change it, or drag to move it',
  },
  line: {label: 'Line', icon: MoveDiagonal, hint: 'Drag a line, then shoot or type its length'},
  circle: {label: 'Circle', icon: Circle, hint: 'Drag across something to circle it'},
  square: {label: 'Square', icon: Square, hint: 'Drag from corner to corner'},
  freeform: {label: 'Freeform', icon: LineSquiggle, hint: 'Draw with one finger, zoom with two'},
  text: {label: 'Text', icon: Type, hint: 'Tap the photo where the note should go'},
};
