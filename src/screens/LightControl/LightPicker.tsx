import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import type {Device} from '../../domain/device';
import {spacing} from '../../theme/metrics';

// Keeps the start of the next light in view at a width of 320 pt.
const MAX_LABEL_LENGTH = 20;

interface LightPickerProps {
  lights: readonly Device[];
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`
    : name;
}

/** Numbers lights that share a label, as two new Hue lamps do. */
function getUniqueLabel(light: Device, lights: readonly Device[]): string {
  const label = truncateName(light.name);
  const sameLabelLights = lights.filter(({name}) => truncateName(name) === label);
  return sameLabelLights.length > 1 ? `${label} (${sameLabelLights.indexOf(light) + 1})` : label;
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
