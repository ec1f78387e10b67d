import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import {useState, type FC} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {TextEntrySheet} from '../../components/sheets/TextEntrySheet';
import {selectDevices} from '../../core/devices.slice';
import {MAX_DEVICE_NAME_LENGTH} from '../../domain/device';
import {useAppSelector} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {createTextSchema} from '../../utils/validation';

const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH).required('Give the tool a name.');

interface DeviceActionsSheetProps {
  deviceId: string;
  /** Called after the device has been forgotten. */
  onForget: () => void;
  onClose: () => void;
}

export const DeviceActionsSheet: FC<DeviceActionsSheetProps> = ({deviceId, onForget, onClose}) => {
  const {deviceGateway} = useServices();
  const device = useAppSelector(state => selectDevices(state).find(({id}) => id === deviceId));
  const [step, setStep] = useState<'menu' | 'rename' | 'forget'>('menu');
  if (!device) {
    return null;
  }

  const disconnectDevice = () => {
    deviceGateway.disconnect(deviceId);
    onClose();
  };
  const renameDevice = (name: string) => {
    deviceGateway.renameDevice(deviceId, name);
    onClose();
  };
  const forgetDevice = () => {
    deviceGateway.forget(deviceId);
    onForget();
    onClose();
  };

  switch (step) {
    case 'menu':
      return (
        <MenuSheet
          title={device.name}
          options={[
            ...(device.state === 'connected'
              ? [{label: 'Disconnect', icon: Unplug, onPress: disconnectDevice}]
              : []),
            {label: 'Rename', icon: Pencil, onPress: () => setStep('rename')},
            {label: 'Forget', icon: Trash, isDestructive: true, onPress: () => setStep('forget')},
          ]}
        />
      );
    case 'rename':
      return (
        <TextEntrySheet
          title="Rename tool"
          fieldLabel="Tool name"
          initialText={device.name}
          schema={deviceNameSchema}
          submitLabel="Rename"
          onSubmit={renameDevice}
        />
      );
    case 'forget':
      return (
        <ConfirmSheet
          title={`Forget ${device.name}?`}
          message="It leaves My tools and stops reconnecting. Your saved work stays as it is."
          confirmLabel="Forget"
          onConfirm={forgetDevice}
          onCancel={onClose}
        />
      );
  }
};
