import type {FC} from 'react';
import {View} from 'react-native';
import {ConnectionBanner} from '../../components/devices/ConnectionBanner';
import {Card} from '../../components/layout/Card';
import {SectionHeader} from '../../components/layout/SectionHeader';
import type {Device} from '../../domain/device';
import {deviceListStyles} from './deviceListStyles';
import {KnownDeviceRow} from './KnownDeviceRow';

interface KnownDevicesCardProps {
  devices: readonly Device[];
  isBluetoothReady: boolean;
  onActionsPress: (deviceId: string) => void;
}

export const KnownDevicesCard: FC<KnownDevicesCardProps> = ({
  devices,
  isBluetoothReady,
  onActionsPress,
}) => (
  <Card style={deviceListStyles.card}>
    <SectionHeader title="My tools" />
    {devices.map(device => (
      <View key={device.id} style={deviceListStyles.entry}>
        <KnownDeviceRow device={device} onActionsPress={() => onActionsPress(device.id)} />
        {isBluetoothReady && device.state !== 'connected' && <ConnectionBanner device={device} />}
      </View>
    ))}
  </Card>
);
