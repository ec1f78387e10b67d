import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {Touchable} from './Touchable';

const THUMB_TRAVEL_PT = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A labelled switch. The whole row is the touch target, so that it works with gloves. */
export const SwitchRow: FC<SwitchRowProps> = ({
  label,
  description,
  leading,
  isOn,
  onChange,
  isDisabled,
}) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, {duration: 140})}],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget},
  labels: {flex: 1},
  track: {width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong},
  activeTrack: {backgroundColor: colors.primary},
  thumb: {width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.surface},
});
