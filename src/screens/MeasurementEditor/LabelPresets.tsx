import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/text/AppText';
import {tones} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';

const PRESET_LABELS = ['Width', 'Height', 'Depth', 'Length'];

interface LabelPresetsProps {
  selectedLabel: string | null;
  onSelect: (label: string) => void;
}

export const LabelPresets = memo<LabelPresetsProps>(({selectedLabel, onSelect}) => (
  <View style={styles.row}>
    {PRESET_LABELS.map(label => {
      const tone = label === selectedLabel ? tones.primary : tones.neutral;
      return (
        <Touchable
          key={label}
          aria-label={`Label as ${label}`}
          onPress={() => onSelect(label)}
          style={styles.target}>
          <View style={[styles.chip, {backgroundColor: tone.background}]}>
            <AppText variant="captionMedium" color={tone.foreground}>
              {label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
));

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  target: {flexGrow: 1, height: sizes.touchTarget, padding: spacing.xs},
  chip: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
