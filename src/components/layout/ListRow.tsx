import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {Touchable} from '../controls/Touchable';
import {AppText} from '../text/AppText';

interface ListRowProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration inside the touch target. Put a second button beside the row instead. */
  trailing?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  onLongPress,
}) => (
  <Touchable
    aria-label={title}
    accessibilityHint={subtitle}
    onPress={onPress}
    onLongPress={onLongPress}
    style={styles.row}>
    {leading}
    <View style={styles.labels}>
      <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  labels: {flex: 1},
});
