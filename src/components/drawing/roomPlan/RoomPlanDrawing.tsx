import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Size} from '../../../domain/geometry/point';
import type {AnalyzedRoom} from '../../../domain/roomPlan/analyzeRoom';
import {colors} from '../../../theme/colors';
import {getCapsulePath, getDiscsPath, getPolygonPath, getPolylinePath} from '../svgPaths';
import {DimensionLines} from './DimensionLines';
import {LabelText} from './LabelText';
import {OpeningSymbol} from './OpeningSymbol';
import type {PlanGeometry} from './planGeometry';
import type {PlanLabel, WallLabel} from './planLabel';
import {WALL_THICKNESS} from './planMetrics';
import {WallHighlight} from './WallHighlight';

const START_MARKER_RADIUS = 9;

const LABEL_STYLES = {
  measured: {textColor: colors.text, plate: {fill: colors.surface}},
  unmeasured: {
    textColor: colors.textSecondary,
    plate: {fill: colors.surface, stroke: colors.textSecondary, strokeDasharray: '3 2.5'},
  },
  selected: {textColor: colors.textOnDark, plate: {fill: colors.primary}},
  suspect: {textColor: colors.danger, plate: {fill: colors.dangerTint}},
};

interface RoomPlanDrawingProps {
  room: AnalyzedRoom;
  geometry: PlanGeometry;
  /** In plan units. */
  size: Size;
  /** Layout units per plan unit. */
  scale?: number;
  wallLabels?: readonly WallLabel[];
  areaLabel?: PlanLabel | null;
  selectedWallIndex?: number | null;
  /** Marks the start vertex of the selected wall, from which offsets are measured. */
  isStartMarked?: boolean;
}

/** The plan as the editor, the thumbnail and the export page show it. */
export const RoomPlanDrawing = memo<RoomPlanDrawingProps>(
  ({
    room,
    geometry: {vertices, walls, openings},
    size,
    scale = 1,
    wallLabels = [],
    areaLabel,
    selectedWallIndex = null,
    isStartMarked,
  }) => {
    const layoutSize = {width: size.width * scale, height: size.height * scale};
    const selectedWall = selectedWallIndex === null ? null : walls[selectedWallIndex];

    const getLabelStyle = ({wallIndex}: WallLabel) => {
      if (wallIndex === selectedWallIndex) {
        return LABEL_STYLES.selected;
      }
      if (room.suspectWallIndices.includes(wallIndex)) {
        return LABEL_STYLES.suspect;
      }
      return room.wallLengths[wallIndex]?.basis === 'measured'
        ? LABEL_STYLES.measured
        : LABEL_STYLES.unmeasured;
    };

    return (
      <View style={layoutSize}>
        <Svg {...layoutSize} viewBox={`0 0 ${size.width} ${size.height}`}>
          {walls.length === 0 ? (
            <Path
              d={getPolylinePath(vertices)}
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ) : (
            <>
              {/* The floor covers the inner half of the stroke, so the walls thicken outward. */}
              <Path
                d={getPolygonPath(vertices)}
                fill="none"
                stroke={colors.text}
                strokeWidth={2 * WALL_THICKNESS}
              />
              <Path d={getPolygonPath(vertices)} fill={colors.primaryTint} />
            </>
          )}
          <DimensionLines labels={wallLabels} />
          {room.suspectWallIndices.map(wallIndex => (
            <WallHighlight key={wallIndex} wall={walls[wallIndex]} color={colors.danger} />
          ))}
          {selectedWall && <WallHighlight wall={selectedWall} color={colors.primary} />}
          {openings.map(opening => (
            <OpeningSymbol
              key={opening.opening.id}
              opening={opening}
              color={opening.error ? colors.danger : colors.text}
            />
          ))}
          {wallLabels.map(label => (
            <Path
              key={label.wallIndex}
              d={getCapsulePath(label.plate)}
              {...getLabelStyle(label).plate}
            />
          ))}
          {selectedWall && isStartMarked && (
            <Path
              d={getDiscsPath([selectedWall.start], START_MARKER_RADIUS)}
              fill={colors.accent}
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
        {wallLabels.map(label => (
          <LabelText
            key={label.wallIndex}
            label={label}
            color={getLabelStyle(label).textColor}
            scale={scale}
          />
        ))}
        {areaLabel && <LabelText label={areaLabel} color={colors.text} scale={scale} />}
      </View>
    );
  },
);
