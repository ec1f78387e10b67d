import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/layout/Banner';
import {LIMITS} from '../../../domain/limits';
import {MIN_VERTEX_COUNT, type SketchErrorCode} from '../../../domain/roomPlan/sketchEdits';
import {spacing} from '../../../theme/metrics';

const MESSAGES: Record<SketchErrorCode, string> = {
  tooFewVertices: `A room needs at least ${MIN_VERTEX_COUNT} corners.`,
  tooManyWalls: `A room can have up to ${LIMITS.wallCount} walls.`,
  selfIntersection: 'That would make two walls cross or overlap.',
  duplicateVertex: 'There’s already a corner there.',
};

interface SketchErrorBannerProps {
  errorCode: SketchErrorCode;
}

/** Floats over the canvas, so that the sketch does not move under the user's finger. */
export const SketchErrorBanner: FC<SketchErrorBannerProps> = ({errorCode}) => (
  <Banner tone="danger" message={MESSAGES[errorCode]} style={styles.banner} />
);

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
});
