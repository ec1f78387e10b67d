import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii, shadows, sizes} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {Touchable} from './Touchable';

const BACKDROP_COLORS = {
  surface: {track: colors.background, label: colors.textSecondary},
  gradient: {track: colors.trackOnDark, label: colors.textOnDark},
  dark: {track: colors.fillOnDark, label: colors.textOnDark},
};

export type Backdrop = keyof typeof BACKDROP_COLORS;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the control is drawn on. */
  backdrop?: Backdrop;
}

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  backdrop = 'surface',
}: SegmentedControlProps<Value>): ReactNode => (
  // Without the wrapper, Yoga lets the growing segments widen the track to fill a parent row.
  <View>
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: BACKDROP_COLORS[backdrop].track}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="captionMedium"
                color={isSelected ? colors.text : BACKDROP_COLORS[backdrop].label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.pill},
  segment: {flexGrow: 1, minWidth: 46, minHeight: sizes.touchTarget, padding: 3},
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.pill,
  },
  selectedThumb: {backgroundColor: colors.surface, boxShadow: shadows.control},
});
