import Info from 'lucide-react-native/icons/info';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyFigure} from '../../components/layout/KeyFigure';
import {AppText} from '../../components/text/AppText';
import {getProjectFloorArea} from '../../domain/getProjectFloorArea';
import type {Item} from '../../domain/item';
import {formatFloorArea} from '../../domain/length/formatFloorArea';
import {useAppSelector} from '../../hooks/useAppStore';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';

interface ProjectFiguresProps {
  items: readonly Item[];
}

export const ProjectFigures: FC<ProjectFiguresProps> = ({items}) => {
  const unitSystem = useAppSelector(state => state.settings.defaultUnits);
  const {floorArea, unfinishedRoomCount} = getProjectFloorArea(items);
  const caveats = [
    floorArea?.isEstimate && 'Includes estimates.',
    unfinishedRoomCount > 0 && `Leaves out ${formatCount(unfinishedRoomCount, 'unfinished room')}.`,
  ].filter(Boolean);

  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <KeyFigure label={items.length === 1 ? 'Item' : 'Items'} value={String(items.length)} />
        {(floorArea !== null || unfinishedRoomCount > 0) && (
          <KeyFigure
            label="Floor area"
            value={floorArea ? formatFloorArea(floorArea, unitSystem) : '—'}
          />
        )}
      </View>
      {caveats.length > 0 && (
        <View style={styles.caveats}>
          <Info size={18} color={colors.accent} />
          <AppText variant="caption" color={colors.textOnDark} style={styles.caveatText}>
            {caveats.join('\n')}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingLeft: spacing.md, paddingBottom: spacing.xs},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 * spacing.lg},
  caveats: {flexDirection: 'row', gap: spacing.sm},
  caveatText: {flex: 1},
});
