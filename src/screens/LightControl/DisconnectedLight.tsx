import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {AvailabilityNotice} from '../../components/devices/AvailabilityNotice';
import {ConnectionBanner} from '../../components/devices/ConnectionBanner';
import {Card} from '../../components/layout/Card';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {selectBluetoothAvailability, selectLightState} from '../../core/devices.slice';
import type {Device} from '../../domain/device';
import {useAppSelector} from '../../hooks/useAppStore';
import {spacing} from '../../theme/metrics';
import {BrightnessGauge} from './BrightnessGauge';
import {ReportCaption} from './ReportCaption';

interface DisconnectedLightProps {
  light: Device;
}

export const DisconnectedLight: FC<DisconnectedLightProps> = ({light}) => {
  const isBluetoothReady = useAppSelector(selectBluetoothAvailability) === 'ready';
  const reportedState = useAppSelector(state => selectLightState(state, light.id));
  return (
    <>
      <BrightnessGauge label="—" levelPct={0} isLit={false} />
      {isBluetoothReady ? (
        <Card style={styles.card}>
          <SectionHeader title="This light isn’t connected" />
          <ConnectionBanner device={light} />
          {reportedState && <ReportCaption state={reportedState} />}
        </Card>
      ) : (
        <AvailabilityNotice />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.sm},
});
