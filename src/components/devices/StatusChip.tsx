import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenDevices} from '../../hooks/useOpenDevices';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {Touchable} from '../controls/Touchable';
import {AppText} from '../text/AppText';
import type {ConnectionSummary} from './connectionSummary';

const BACKDROP_COLORS = {
  dark: {
    background: colors.fillOnDark,
    label: colors.textOnDark,
    success: colors.successOnDark,
    warning: colors.accent,
    danger: colors.accent,
  },
  surface: {
    background: colors.background,
    label: colors.text,
    success: colors.success,
    warning: colors.warning,
    danger: colors.danger,
  },
};

export type ChipBackdrop = keyof typeof BACKDROP_COLORS;

interface StatusChipProps {
  summary: ConnectionSummary;
  backdrop: ChipBackdrop;
  /** Drops the label on a narrow phone. */
  isCollapsible?: boolean;
}

/** Shows a connection state, and opens Devices above the current screen. */
export const StatusChip: FC<StatusChipProps> = ({
  summary: {label, tone},
  backdrop,
  isCollapsible,
}) => {
  const openDevices = useOpenDevices();
  const palette = BACKDROP_COLORS[backdrop];
  const isCollapsed = useScreenSizeClass().isNarrow && isCollapsible;
  return (
    <Touchable
      aria-label={`Devices: ${label}`}
      onPress={openDevices}
      style={[
        styles.chip,
        isCollapsed && styles.collapsedChip,
        {backgroundColor: palette.background},
      ]}>
      {(tone === 'neutral' || isCollapsed) && (
        <View>
          <Bluetooth size={16} color={palette.label} />
        </View>
      )}
      {tone !== 'neutral' && <View style={[styles.dot, {backgroundColor: palette[tone]}]} />}
      {!isCollapsed && (
        <AppText
          variant="captionMedium"
          color={palette.label}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 184,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  collapsedChip: {justifyContent: 'center', gap: 0, paddingHorizontal: 0},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
