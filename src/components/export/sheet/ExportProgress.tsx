import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';
import {Button} from '../../controls/Button';
import {AppText} from '../../text/AppText';

interface ExportProgressProps {
  pageNumber: number;
  pageCount: number;
  onCancel: () => void;
}

export const ExportProgress: FC<ExportProgressProps> = ({pageNumber, pageCount, onCancel}) => {
  const label = `Preparing page ${pageNumber} of ${pageCount}`;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={pageCount}
        aria-valuenow={pageNumber}
        style={styles.progress}>
        <AppText variant="captionMedium">{label}</AppText>
        <View style={styles.track}>
          <View style={[styles.fill, {width: `${(100 * pageNumber) / pageCount}%`}]} />
        </View>
      </View>
      <Button label="Cancel" variant="tonal" size="medium" onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1, gap: spacing.xs, paddingLeft: spacing.xs},
  track: {borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.primary},
});
