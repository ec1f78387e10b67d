import Slider from '@react-native-community/slider';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/text/AppText';
import {colors} from '../../theme/colors';
import {radii, shadows, sizes, spacing} from '../../theme/metrics';

const THUMB_SIZE_PT = 32;

interface BrightnessSliderProps {
  /** Null if the level is unknown. */
  levelPct: number | null;
  onChange: (levelPct: number) => void;
}

/** The platform slider handles touch and screen readers. Its track has a fixed height, so views draw it. */
export const BrightnessSlider: FC<BrightnessSliderProps> = ({levelPct, onChange}) => {
  const positionPct = levelPct ?? 0;
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">Brightness</AppText>
        <AppText variant="bodyStrong">{levelPct === null ? '—' : `${levelPct}%`}</AppText>
      </View>
      <View>
        <View style={styles.drawing}>
          <View style={[styles.track, styles.filledTrack, {flexGrow: positionPct}]} />
          <View style={styles.thumb} />
          <View style={[styles.track, {flexGrow: 100 - positionPct}]} />
        </View>
        <Slider
          accessibilityLabel="Brightness"
          aria-valuenow={positionPct}
          value={positionPct}
          maximumValue={100}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE_PT}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={onChange}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs},
  slider: {height: sizes.mainAction},
  drawing: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  track: {
    width: THUMB_SIZE_PT / 2,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  filledTrack: {backgroundColor: colors.primary},
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    marginHorizontal: -THUMB_SIZE_PT / 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
