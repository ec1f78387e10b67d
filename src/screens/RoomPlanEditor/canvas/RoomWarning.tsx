import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {
  describeClosureGap,
  describeOpeningError,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {Banner} from '../../../components/layout/Banner';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {spacing} from '../../../theme/metrics';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';

interface RoomWarningProps {
  editor: RoomPlanEditorState;
}

/** The most serious of a closure error, an opening that no longer fits, and a small gap. */
export const RoomWarning: FC<RoomWarningProps> = ({
  editor: {room, lengthUnit, isReadOnly, openSheet},
}) => {
  const hasClosureError = room.solution.status === 'closureError';
  const flaggedOpening = room.openings.find(({error}) => error !== null);

  if (flaggedOpening?.error && !hasClosureError) {
    const {opening, wallIndex, error} = flaggedOpening;
    const editAction = {
      label: 'Edit',
      onPress: () => openSheet({kind: 'opening', wallIndex, opening}),
    };
    return (
      <Banner
        tone="danger"
        message={describeOpeningError(
          `The ${opening.kind} on wall ${getWallName(wallIndex)}`,
          error,
          lengthUnit,
        )}
        action={isReadOnly ? undefined : editAction}
        style={styles.banner}
      />
    );
  }
  const gapMessage = describeClosureGap(room, lengthUnit);
  return (
    gapMessage !== null && (
      <Banner
        tone={hasClosureError ? 'danger' : 'warning'}
        message={gapMessage}
        style={styles.banner}
      />
    )
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm, marginHorizontal: spacing.sm},
});
