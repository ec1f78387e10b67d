import Crosshair from 'lucide-react-native/icons/crosshair';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

export const DEVICE_TYPE_STYLES = {
  laser: {label: 'Laser', icon: Crosshair, tone: 'primary'},
  light: {label: 'Light', icon: Lightbulb, tone: 'warning'},
} as const;
