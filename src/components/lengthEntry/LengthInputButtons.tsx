import Crosshair from 'lucide-react-native/icons/crosshair';
import type {FC} from 'react';
import {View} from 'react-native';
import type {LaserControls} from '../../hooks/useLaserReading';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {Button} from '../controls/Button';
import {buttonRowStyles} from '../controls/buttonRowStyles';
import {LaserWaitingRow} from './LaserWaitingRow';

interface LengthInputButtonsProps {
  laser: LaserControls;
  onEnterManually: () => void;
  size?: 'large' | 'medium';
}

/** "Enter manually" and "Take from device", or the waiting state in their place. */
export const LengthInputButtons: FC<LengthInputButtonsProps> = ({
  laser,
  onEnterManually,
  size = 'large',
}) => {
  const {isNarrow} = useScreenSizeClass();
  if (laser.isWaiting) {
    return <LaserWaitingRow size={size} onCancel={laser.cancelRequest} />;
  }
  return (
    <View style={buttonRowStyles.row}>
      <Button
        label="Enter manually"
        variant="tonal"
        size={size}
        onPress={onEnterManually}
        style={buttonRowStyles.button}
      />
      <Button
        label="Take from device"
        icon={isNarrow || size === 'medium' ? undefined : Crosshair}
        size={size}
        onPress={laser.requestReading}
        style={buttonRowStyles.button}
      />
    </View>
  );
};
