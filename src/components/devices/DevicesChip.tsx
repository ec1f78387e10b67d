import {memo} from 'react';
import {selectBluetoothAvailability, selectDevices} from '../../core/devices.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {summarizeDevices} from './connectionSummary';
import {StatusChip, type ChipBackdrop} from './StatusChip';

interface DevicesChipProps {
  /** What the chip is drawn on. */
  backdrop: ChipBackdrop;
  /** Drops the label on a narrow phone. */
  isCollapsible?: boolean;
}

/** Shows the connection state of all devices, and opens Devices. */
export const DevicesChip = memo<DevicesChipProps>(props => {
  const devices = useAppSelector(selectDevices);
  const availability = useAppSelector(selectBluetoothAvailability);
  return <StatusChip summary={summarizeDevices(devices, availability)} {...props} />;
});
