import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Touchable} from '../../components/controls/Touchable';
import {summarizeDevice} from '../../components/devices/connectionSummary';
import {selectLightState} from '../../core/devices.slice';
import {isBatteryLow, type Device, type LightState} from '../../domain/device';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatLightState} from '../../utils/formatLightState';
import {deviceListStyles} from './deviceListStyles';
import {DeviceSummary, type DeviceDetail} from './DeviceSummary';

function getDetails(device: Device, lightState: LightState | undefined): DeviceDetail[] {
  const details: DeviceDetail[] = [summarizeDevice(device)];
  if (device.state !== 'connected') {
    return details;
  }
  if (lightState) {
    details.push({label: formatLightState(lightState)});
  }
  const batteryLabel = device.batteryPct === null ? null : `${device.batteryPct}%`;
  if (isBatteryLow(device)) {
    details.push({label: batteryLabel ?? 'Low battery', icon: BatteryLow, tone: 'danger'});
  } else if (batteryLabel) {
    details.push({label: batteryLabel, icon: BatteryMedium});
  }
  return details;
}

interface KnownDeviceRowProps {
  device: Device;
  onActionsPress: () => void;
}

/** Pressing a light opens Light control; pressing a laser opens its actions. */
export const KnownDeviceRow: FC<KnownDeviceRowProps> = ({device, onActionsPress}) => {
  const navigation = useAppNavigation();
  const lightState = useAppSelector(state => selectLightState(state, device.id));
  const details = getDetails(device, lightState);
  const isLight = device.type === 'light';
  const openLightControl = () =>
    navigation.navigate(ROUTES.lightControl, {deviceId: device.id}, {pop: true});

  return (
    <View style={[deviceListStyles.row, styles.row]}>
      <Touchable
        aria-label={[device.name, ...details.map(detail => detail.label)].join(', ')}
        onPress={isLight ? openLightControl : onActionsPress}
        style={[deviceListStyles.row, styles.mainTarget]}>
        <DeviceSummary device={device} details={details} />
        {isLight && <ChevronRight color={colors.textSecondary} />}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${device.name}`}
        color={colors.textSecondary}
        onPress={onActionsPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {marginRight: -spacing.md},
  mainTarget: {flex: 1},
});
