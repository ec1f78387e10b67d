import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import type {LaserControls} from '../../hooks/useLaserReading';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../text/AppText';
import {LengthText} from '../text/LengthText';

interface LastReadingBannerProps {
  laser: LaserControls;
  lengthUnit: LengthUnit;
  /** Shown in place of the Use button while nothing can take the reading, such as "Tap a wall to use it". */
  noTargetHint?: string;
}

/** Offers a reading that was not recorded. Renders nothing if there is none. */
export const LastReadingBanner: FC<LastReadingBannerProps> = ({laser, lengthUnit, noTargetHint}) =>
  laser.lastReading && (
    <View style={styles.banner}>
      <View aria-live="polite" style={styles.labels}>
        <AppText variant="caption" color={colors.warning}>
          Last reading
        </AppText>
        <LengthText variant="bodyStrong">
          {formatLength(laser.lastReading.valueMm, lengthUnit)}
        </LengthText>
      </View>
      {noTargetHint === undefined ? (
        <Button
          label="Use"
          accessibilityLabel="Use last reading"
          size="medium"
          onPress={laser.acceptLastReading}
        />
      ) : (
        <AppText variant="captionMedium" color={colors.warning} style={styles.hint}>
          {noTargetHint}
        </AppText>
      )}
      <IconButton
        icon={X}
        label="Dismiss last reading"
        color={colors.warning}
        onPress={laser.dismissLastReading}
      />
    </View>
  );

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  labels: {flexGrow: 1, paddingRight: spacing.sm},
  hint: {flexShrink: 1, textAlign: 'right'},
});
