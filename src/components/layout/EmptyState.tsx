import type {LucideIcon} from 'lucide-react-native';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, type Tone} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead forward. */
  children?: ReactNode;
}

/** An empty, error or permission state: an icon on a dimension line, one sentence and an action. */
export const EmptyState: FC<EmptyStateProps> = ({icon, tone, title, message, children}) => (
  <View style={styles.container}>
    <View style={styles.drawing}>
      <Svg width={180} height={64} style={styles.dimensionLine}>
        <Path
          d="M10 32h40M130 32h40M10 20v24M170 20v24"
          stroke={colors.border}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d="M5 37l10-10M165 37l10-10"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <IconTile icon={icon} tone={tone} size={64} />
    </View>
    <AppText role="heading" variant="heading" style={styles.text}>
      {title}
    </AppText>
    <AppText color={colors.textSecondary} style={styles.text}>
      {message}
    </AppText>
    {children !== undefined && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {gap: spacing.xs, paddingVertical: spacing.lg},
  drawing: {alignItems: 'center', marginBottom: spacing.sm},
  dimensionLine: {position: 'absolute'},
  text: {textAlign: 'center'},
  actions: {gap: spacing.sm, marginTop: spacing.md},
});
