import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type {FC} from 'react';
import {Platform} from 'react-native';
import {selectBluetoothAvailability} from '../../core/devices.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {Button} from '../controls/Button';
import {Banner} from '../layout/Banner';
import {Card} from '../layout/Card';
import {EmptyState} from '../layout/EmptyState';

/** Explains why Bluetooth cannot be used and how to fix that. Renders nothing while it is ready. */
export const AvailabilityNotice: FC = () => {
  const {deviceGateway, permissions} = useServices();
  const availability = useAppSelector(selectBluetoothAvailability);
  const permissionRequest = useAsyncAction(() => deviceGateway.requestPermission());
  const {runAction: openSettings} = useAsyncAction(() => permissions.openSettings());

  switch (availability) {
    case 'ready':
      return null;
    case 'checking':
      return <Banner tone="primary" icon={Bluetooth} message="Starting Bluetooth…" />;
    case 'poweredOff':
      return (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          message="Bluetooth is off. Switch it on in your phone’s settings to connect your tools."
        />
      );
    case 'permissionRequired':
      return (
        <Card>
          <EmptyState
            icon={Bluetooth}
            title="Connect a laser or a light"
            message="Chalkline uses Bluetooth to take readings from your laser and to control your work light. It never uses your location.">
            <Button
              label="Allow Bluetooth"
              isBusy={permissionRequest.isPending}
              onPress={permissionRequest.runAction}
            />
          </EmptyState>
        </Card>
      );
    case 'permissionDenied':
      return (
        <Card>
          <EmptyState
            icon={BluetoothOff}
            tone="warning"
            title="Bluetooth isn’t allowed"
            message="Chalkline needs Bluetooth permission to find your laser or light. You can still enter lengths manually.">
            <Button label="Open settings" onPress={openSettings} />
            {/* Android reports a dismissed prompt as a refusal, and can show it again. */}
            {Platform.OS === 'android' && (
              <Button label="Ask again" variant="tonal" onPress={permissionRequest.runAction} />
            )}
          </EmptyState>
        </Card>
      );
    case 'unsupported':
      return (
        <Card>
          <EmptyState
            icon={BluetoothOff}
            tone="neutral"
            title="Bluetooth isn’t available"
            message="This phone can’t connect to Bluetooth tools. Measure with a tape and choose Enter manually."
          />
        </Card>
      );
  }
};
