import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {selectIsLaserConnected, selectTriggerableLaserId} from '../../core/devices.slice';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {showToast} from '../../utils/toasts';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../text/AppText';

interface LaserWaitingRowProps {
  /** The size of the buttons that the row replaces. */
  size: 'large' | 'medium';
  onCancel: () => void;
}

export const LaserWaitingRow: FC<LaserWaitingRowProps> = ({size, onCancel}) => {
  const {deviceGateway} = useServices();
  const isLaserConnected = useAppSelector(selectIsLaserConnected);
  const triggerableLaserId = useAppSelector(selectTriggerableLaserId);
  const message = isLaserConnected ? 'Waiting for the laser' : 'Switch the laser back on';
  useAnnouncement(message);

  const triggerMeasurement = (deviceId: string) => {
    deviceGateway
      .triggerMeasurement(deviceId)
      .catch(() => showToast('error', 'The laser didn’t respond. Press its own measure button.'));
  };

  return (
    <View style={[styles.row, size === 'large' && styles.largeRow]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText
        variant="captionMedium"
        color={colors.primary}
        numberOfLines={2}
        style={styles.message}>
        {message}
      </AppText>
      {triggerableLaserId !== null && (
        <Button
          label="Measure now"
          size="medium"
          onPress={() => triggerMeasurement(triggerableLaserId)}
          style={styles.trigger}
        />
      )}
      <IconButton icon={X} label="Cancel" color={colors.primary} onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  largeRow: {paddingVertical: spacing.xs},
  message: {flex: 1, paddingHorizontal: spacing.sm},
  trigger: {paddingHorizontal: spacing.md},
});
