import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {FC} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {tones, type Tone} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {LengthText} from '../text/LengthText';

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: {label: string; accessibilityLabel?: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

export const Banner: FC<BannerProps> = ({
  tone,
  message,
  icon: Icon = CircleAlert,
  action,
  style,
}) => {
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        action && styles.bannerWithAction,
        {backgroundColor: tones[tone].background},
        style,
      ]}>
      <Icon size={sizes.smallIcon} color={tones[tone].foreground} />
      <LengthText
        role="alert"
        variant="captionMedium"
        color={tones[tone].foreground}
        style={styles.message}>
        {message}
      </LengthText>
      {action && <Button variant="text" size="medium" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
  },
  bannerWithAction: {paddingRight: 0},
  message: {flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm},
});
