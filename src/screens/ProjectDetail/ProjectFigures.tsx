import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyFigure} from '../../components/layout/KeyFigure';
import {AppText} from '../../components/text/AppText';
import {getProjectFloorArea} from '../../domain/getProjectFloorArea';
import type {Item} from '../../domain/item';
import {useAppSelector} from '../../hooks/useAppStore';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';
import {formatFloorArea} from './formatFloorArea';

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
    <View style={styles.row}>
      <KeyFigure label={items.length === 1 ? 'Item' : 'Items'} value={String(items.length)} />
      {(floorArea !== null || unfinishedRoomCount > 0) && (
        <View style={styles.floorArea}>
          <KeyFigure
            label="Floor area"
            value={floorArea ? formatFloorArea(floorArea, unitSystem) : '—'}
          />
          {caveats.length > 0 && (
            <AppText variant="caption" color={colors.warningTint}>
              {caveats.join('\n')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2 * spacing.lg, paddingHorizontal: spacing.md},
  floorArea: {flex: 1},
});
