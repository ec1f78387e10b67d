import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import type {Device} from '../../domain/device';
import {spacing} from '../../theme/metrics';

interface LightPickerProps {
  lights: readonly Device[];
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

/** Numbers lights that share a name, as two new Hue lamps do. */
function getUniqueLabel(light: Device, lights: readonly Device[]): string {
  const sameNameLights = lights.filter(({name}) => name === light.name);
  return sameNameLights.length > 1
    ? `${light.name} (${sameNameLights.indexOf(light) + 1})`
    : light.name;
}

export const LightPicker: FC<LightPickerProps> = ({lights, selectedId, onSelect}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.picker}
    contentContainerStyle={styles.content}>
    <SegmentedControl
      label="Light"
      backdrop="gradient"
      options={lights.map(light => ({value: light.id, label: getUniqueLabel(light, lights)}))}
      value={selectedId}
      onChange={onSelect}
    />
  </ScrollView>
);

const styles = StyleSheet.create({
  picker: {flexGrow: 0, flexShrink: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
});
