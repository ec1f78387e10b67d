import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Unplug from 'lucide-react-native/icons/unplug';
import type {FC} from 'react';
import {isConnectionPending, type ConnectionFailure, type Device} from '../../domain/device';
import {useServices} from '../../hooks/useServices';
import {Banner} from '../layout/Banner';

const FAILURE_MESSAGES: Record<ConnectionFailure, string> = {
  unreachable: 'Switch it on, bring it closer and close any other app that uses it.',
  noReply: 'It isn’t answering. Switch it off and on again.',
  pairingRequired: 'Put it in pairing mode, then accept your phone’s pairing request.',
  unsupportedDevice: 'Chalkline doesn’t support this model.',
};

interface ConnectionBannerProps {
  /** A device that is not connected. */
  device: Device;
}

/** Says what to do next, and offers Cancel, Retry or Connect. */
export const ConnectionBanner: FC<ConnectionBannerProps> = ({device}) => {
  const {deviceGateway} = useServices();
  const createConnectAction = (label: string) => ({
    label,
    accessibilityLabel: `${label} ${device.name}`,
    onPress: () => void deviceGateway.connect(device.id),
  });

  if (isConnectionPending(device)) {
    const isFirstConnection = device.lastSeen === null;
    const cancelAction = {
      label: 'Cancel',
      accessibilityLabel: `Cancel connecting ${device.name}`,
      onPress: () =>
        isFirstConnection ? deviceGateway.forget(device.id) : deviceGateway.disconnect(device.id),
    };
    const message = isFirstConnection
      ? 'The first connection can take a minute.'
      : 'Keep it on and nearby.';
    return (
      <Banner tone="primary" icon={BluetoothSearching} message={message} action={cancelAction} />
    );
  }
  if (device.failure) {
    return (
      <Banner
        tone="danger"
        message={FAILURE_MESSAGES[device.failure]}
        action={createConnectAction('Retry')}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon={Unplug}
      message={
        device.shouldReconnect ? 'Switch it on to reconnect.' : 'You disconnected this tool.'
      }
      action={createConnectAction('Connect')}
    />
  );
};
