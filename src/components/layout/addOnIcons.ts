import type {LucideIcon} from 'lucide-react-native';
import Image from 'lucide-react-native/icons/image';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Ruler from 'lucide-react-native/icons/ruler';
import type {AddOnId} from '../../domain/addOns';
import type {Tone} from '../../theme/colors';

export const ADD_ON_ICONS: Record<AddOnId, {icon: LucideIcon; tone: Tone}> = {
  measurements: {icon: Ruler, tone: 'primary'},
  markup: {icon: Image, tone: 'danger'},
  roomplan: {icon: LayoutDashboard, tone: 'success'},
  light: {icon: Lightbulb, tone: 'warning'},
};
