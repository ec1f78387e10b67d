import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {buttonRowStyles} from '../../components/controls/buttonRowStyles';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import type {Device} from '../../domain/device';
import {spacing} from '../../theme/metrics';
import {BrightnessGauge} from './BrightnessGauge';
import {BrightnessSlider} from './BrightnessSlider';
import {ReportCaption} from './ReportCaption';
import {useLightControl} from './useLightControl';

const PRESETS_PCT = [25, 50, 75, 100];

interface ConnectedLightProps {
  light: Device;
}

export const ConnectedLight: FC<ConnectedLightProps> = ({light}) => {
  const {isOn, levelPct, reportedState, setPower, setLevel} = useLightControl(light);
  const litLabel = levelPct === null ? 'On' : `${levelPct}%`;
  return (
    <>
      <BrightnessGauge label={isOn ? litLabel : 'Off'} levelPct={levelPct ?? 0} isLit={isOn} />
      <Card style={styles.card}>
        <SwitchRow label="Power" isOn={isOn} onChange={setPower} />
        <Divider />
        <BrightnessSlider levelPct={levelPct} onChange={setLevel} />
        <View style={buttonRowStyles.row}>
          {PRESETS_PCT.map(presetPct => (
            <Button
              key={presetPct}
              label={`${presetPct}%`}
              variant={presetPct === levelPct ? 'primary' : 'tonal'}
              onPress={() => setLevel(presetPct)}
              style={styles.preset}
            />
          ))}
        </View>
        {reportedState && <ReportCaption state={reportedState} />}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  preset: {flex: 1, paddingHorizontal: 0},
});
