import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {MarkupDrawing} from '../../components/drawing/markup/MarkupDrawing';
import type {LengthUnit} from '../../domain/length/units';
import {layOutMarkup} from '../../domain/markup/layOutMarkup';
import {createShape, type MarkupContent, type ShapeStyle} from '../../domain/markup/markupContent';
import {colors} from '../../theme/colors';

const VIEW_BOX = {width: 260, height: 200};
const LINE_STYLE: ShapeStyle = {color: colors.accent, strokeWidth: 2};

const WINDOW_DIMENSIONS: Pick<MarkupContent, 'shapes' | 'readings'> = {
  shapes: [
    {
      ...createShape('width', 'line', LINE_STYLE),
      points: [
        {x: 0.15, y: 0.17},
        {x: 0.75, y: 0.17},
      ],
      readingId: 'width',
    },
    {
      ...createShape('height', 'line', LINE_STYLE),
      points: [
        {x: 0.85, y: 0.3},
        {x: 0.85, y: 0.82},
      ],
    },
  ],
  readings: [
    {
      id: 'width',
      valueMm: 1219,
      source: 'laser',
      deviceId: null,
      entryUnitSystem: null,
      label: null,
    },
  ],
};

interface StartIllustrationProps {
  width: number;
  lengthUnit: LengthUnit;
}

/** A window with two dimension lines. */
export const StartIllustration: FC<StartIllustrationProps> = ({width, lengthUnit}) => {
  const markScale = width / VIEW_BOX.width;
  const frame = {width, height: VIEW_BOX.height * markScale, markScale};
  return (
    <View aria-hidden>
      <Svg width={width} height={frame.height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Rect {...VIEW_BOX} rx={26} fill={colors.header} />
        <G fill="none" stroke={colors.textSecondary} strokeWidth={3} strokeLinecap="round">
          <Rect x={39} y={60} width={156} height={104} rx={4} />
          <Path d="M31 173h172" />
        </G>
        <Path d="M48 69h65v86H48zM121 69h65v86h-65z" fill={colors.primary} fillOpacity={0.45} />
        <Path
          d="M60 102l20-20M62 114l12-12M133 102l20-20M135 114l12-12"
          stroke={colors.gradientLight}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <MarkupDrawing layout={layOutMarkup(WINDOW_DIMENSIONS, frame, lengthUnit)} />
    </View>
  );
};
