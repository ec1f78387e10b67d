import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ComponentProps, FC} from 'react';
import {EmptyState} from '../../components/layout/EmptyState';
import {AppText} from '../../components/text/AppText';
import {selectDevices} from '../../core/devices.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import type {ScanState} from '../../services/bluetooth/DeviceGateway';
import {colors} from '../../theme/colors';

const EMPTY_STATES: Record<ScanState, ComponentProps<typeof EmptyState>> = {
  searching: {
    icon: BluetoothSearching,
    title: 'Looking for tools',
    message: 'Switch your tool on, turn on its Bluetooth and keep it close.',
  },
  idle: {
    icon: SearchX,
    tone: 'neutral',
    title: 'No tools found',
    message:
      'Press a button to wake your tool, and check that its Bluetooth is on. A battery change can turn it off.',
  },
  locationOff: {
    icon: MapPinOff,
    tone: 'warning',
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth tools only while Location is on. Switch it on in Quick Settings, then search again.',
  },
  scanFailed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'Couldn’t search',
    message: 'Wait half a minute, or switch Bluetooth off and on, then search again.',
  },
};

interface ScanStateNoticeProps {
  scanState: ScanState;
}

/** Explains an empty Nearby list. */
export const ScanStateNotice: FC<ScanStateNoticeProps> = ({scanState}) => {
  const hasKnownDevices = useAppSelector(state => selectDevices(state).length > 0);
  if (hasKnownDevices && (scanState === 'searching' || scanState === 'idle')) {
    return <AppText color={colors.textSecondary}>No other tools nearby.</AppText>;
  }
  return <EmptyState {...EMPTY_STATES[scanState]} />;
};
