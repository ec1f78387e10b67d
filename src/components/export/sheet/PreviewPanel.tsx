import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

export const MAX_PANEL_HEIGHT = 460;

/** The backdrop of a preview. It shrinks on a short screen, and its height does not depend on its content. */
export const PreviewPanel: FC<ViewProps> = viewProps => (
  <View style={styles.panel} {...viewProps} />
);

const styles = StyleSheet.create({
  panel: {
    height: MAX_PANEL_HEIGHT,
    flexShrink: 1,
    justifyContent: 'center',
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
});
