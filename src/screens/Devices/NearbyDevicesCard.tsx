import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {AppText} from '../../components/text/AppText';
import {selectNearbyDevices, selectScanState} from '../../core/devices.slice';
import type {SignalStrength} from '../../domain/device';
import {useAppSelector} from '../../hooks/useAppStore';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {deviceListStyles} from './deviceListStyles';
import {DeviceSummary, type DeviceDetail} from './DeviceSummary';
import {ScanStateNotice} from './ScanStateNotice';

const SIGNAL_DETAILS: Record<SignalStrength, DeviceDetail> = {
  strong: {label: 'Strong', icon: Signal},
  fair: {label: 'Fair', icon: SignalHigh},
  weak: {label: 'Weak', icon: SignalMedium},
};

interface NearbyDevicesCardProps {
  onSearchPress: () => void;
}

export const NearbyDevicesCard: FC<NearbyDevicesCardProps> = ({onSearchPress}) => {
  const {deviceGateway} = useServices();
  const {isNarrow} = useScreenSizeClass();
  const devices = useAppSelector(selectNearbyDevices);
  const scanState = useAppSelector(selectScanState);

  return (
    <Card style={deviceListStyles.card}>
      <SectionHeader title="Nearby">
        {scanState === 'searching' ? (
          <>
            <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
            <AppText variant="caption" color={colors.textSecondary}>
              Searching
            </AppText>
          </>
        ) : (
          <Button
            label="Search again"
            variant="text"
            size="medium"
            onPress={onSearchPress}
            style={styles.searchButton}
          />
        )}
      </SectionHeader>
      {devices.map(device => (
        <View key={device.id} style={[deviceListStyles.entry, deviceListStyles.row]}>
          <DeviceSummary device={device} details={[SIGNAL_DETAILS[device.signalStrength]]} />
          <Button
            label="Connect"
            accessibilityLabel={`Connect ${device.name}`}
            size="medium"
            onPress={() => void deviceGateway.connect(device.id)}
            style={isNarrow && styles.narrowButton}
          />
        </View>
      ))}
      {devices.length === 0 && (
        <View style={deviceListStyles.entry}>
          <ScanStateNotice scanState={scanState} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  spinner: {marginRight: spacing.xs},
  searchButton: {paddingHorizontal: 0},
  narrowButton: {paddingHorizontal: spacing.md},
});
