import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getFittedGeometry} from '../../../components/drawing/roomPlan/planGeometry';
import {RoomPlanDrawing} from '../../../components/drawing/roomPlan/RoomPlanDrawing';
import {LengthText} from '../../../components/text/LengthText';
import type {AnalyzedRoom} from '../../../domain/roomPlan/analyzeRoom';
import {useScreenSizeClass} from '../../../hooks/useScreenSizeClass';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

const MARGIN = 20;
const REGULAR_LAYOUT = {size: {width: 230, height: 180}, scale: 0.7};
const SHORT_LAYOUT = {size: {width: 170, height: 116}, scale: 0.45};

interface WallLocatorProps {
  room: AnalyzedRoom;
  wallIndex: number;
  isStartMarked?: boolean;
  title: string;
  caption: string;
}

/** A small plan that shows which wall a sheet is about, while the sheet covers the canvas. */
export const WallLocator = memo<WallLocatorProps>(
  ({room, wallIndex, isStartMarked, title, caption}) => {
    const {size, scale} = useScreenSizeClass().isShort ? SHORT_LAYOUT : REGULAR_LAYOUT;
    return (
      <View style={styles.row}>
        <RoomPlanDrawing
          room={room}
          geometry={getFittedGeometry(room, size, MARGIN)}
          size={size}
          scale={scale}
          selectedWallIndex={wallIndex}
          isStartMarked={isStartMarked}
        />
        <View style={styles.labels}>
          <LengthText variant="bodyStrong">{title}</LengthText>
          <LengthText variant="caption" color={colors.textSecondary}>
            {caption}
          </LengthText>
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceMuted,
  },
  labels: {flex: 1, padding: spacing.xs, paddingRight: spacing.sm},
});
