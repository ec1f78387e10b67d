import type {LucideIcon} from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type {OpeningKind} from '../../domain/roomPlan/roomPlanContent';

export const OPENING_ICONS: Record<OpeningKind, LucideIcon> = {door: DoorOpen, window: Grid2x2};
