import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/text/AppText';
import type {Device} from '../../domain/device';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';

interface DevicesHeadlineProps {
  devices: readonly Device[];
  isBluetoothReady: boolean;
}

function getHint(connectedCount: number, isBluetoothReady: boolean): string {
  if (connectedCount === 0) {
    return isBluetoothReady
      ? 'Switch on a laser or a light to connect it.'
      : 'A tape measure always works too.';
  }
  return connectedCount === 1
    ? 'It reconnects when you switch it on.'
    : 'They reconnect when you switch them on.';
}

export const DevicesHeadline: FC<DevicesHeadlineProps> = ({devices, isBluetoothReady}) => {
  const connectedCount = devices.filter(device => device.state === 'connected').length;
  const headline = `${connectedCount === 0 ? 'No tools' : formatCount(connectedCount, 'tool')} connected`;
  useAnnouncement(headline);

  return (
    <View style={styles.headline}>
      <AppText variant="title" color={colors.textOnDark}>
        {headline}
      </AppText>
      <AppText color={colors.textOnDark}>{getHint(connectedCount, isBluetoothReady)}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: {paddingHorizontal: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.sm},
});
