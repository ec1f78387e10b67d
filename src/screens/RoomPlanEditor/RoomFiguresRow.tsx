import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatRoomFigures} from '../../components/drawing/roomPlan/roomPlanText';
import {UnitToggle} from '../../components/editor/UnitToggle';
import {KeyFigure} from '../../components/layout/KeyFigure';
import {MAX_FONT_SCALE, textVariants, type TextVariant} from '../../theme/fonts';
import {spacing} from '../../theme/metrics';
import type {RoomPlanEditorState} from './useRoomPlanEditor';

type FigureVariants = Record<'area' | 'perimeter', TextVariant>;

/** The margins, the gaps and the unit toggle. */
const RESERVED_WIDTH_PT = 158;
const MEAN_CHARACTER_WIDTH_EM = 0.55;
const SMALLEST_VARIANTS: FigureVariants = {area: 'bodyStrong', perimeter: 'captionMedium'};
// Largest first.
const PREFERRED_VARIANTS: FigureVariants[] = [
  {area: 'title', perimeter: 'heading'},
  {area: 'title', perimeter: 'bodyStrong'},
  {area: 'heading', perimeter: 'bodyStrong'},
];

interface RoomFiguresRowProps {
  editor: RoomPlanEditorState;
}

/** Area, perimeter and the unit toggle, with the figures as large as one row allows. */
export const RoomFiguresRow: FC<RoomFiguresRowProps> = ({editor}) => {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const {area, perimeter} = formatRoomFigures(editor.room, editor.lengthUnit);
  const getWidthPt = (text: string, variant: TextVariant) =>
    text.length *
    MEAN_CHARACTER_WIDTH_EM *
    textVariants[variant].fontSize *
    Math.min(fontScale, MAX_FONT_SCALE);
  const variants =
    PREFERRED_VARIANTS.find(
      candidate =>
        getWidthPt(area, candidate.area) + getWidthPt(perimeter, candidate.perimeter) <=
        windowWidth - RESERVED_WIDTH_PT,
    ) ?? SMALLEST_VARIANTS;

  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <KeyFigure label="Area" value={area} variant={variants.area} />
        <KeyFigure label="Perimeter" value={perimeter} variant={variants.perimeter} />
      </View>
      <UnitToggle
        unitSystem={editor.unitSystem}
        onChange={editor.setUnitSystem}
        backdrop="gradient"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingVertical: spacing.xs,
    paddingLeft: 20,
    paddingRight: spacing.md,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.lg,
  },
});
