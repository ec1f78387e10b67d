import type {FC} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {CardShape} from './CardShape';
import {Illustration} from './Illustration';
import {KitchenShape} from './KitchenShape';
import {materialColors} from './materialColors';
import {RoomShape} from './RoomShape';
import {TapeMeasureShape} from './TapeMeasureShape';

/** A job folder that holds a photo and a room plan. */
export const FolderIllustration: FC = () => (
  <Illustration viewBox="0 0 320 270">
    <Rect x={14} y={250} width={292} height={16} rx={8} fill={materialColors.shadow} />
    <Rect x={30} y={66} width={260} height={180} rx={20} fill={materialColors.folderShade} />
    <CardShape width={124} height={148} radius={17} transform="translate(36 24) rotate(-8)">
      <G transform="translate(5 5) scale(0.6)">
        <KitchenShape />
      </G>
    </CardShape>
    <CardShape width={116} height={140} radius={17} transform="translate(166 14) rotate(7)">
      <G transform="translate(17 17) scale(0.63)">
        <RoomShape />
      </G>
    </CardShape>
    <Path
      d="M38 122h76q8 0 14 7t14 7h140q20 0 18 20l-9 84q-2 18-20 18H49q-18 0-20-18l-9-98q-2-20 18-20z"
      fill={colors.accent}
    />
    <Rect x={52} y={162} width={112} height={52} rx={12} fill={colors.surface} />
    <Path d="M68 180h72" stroke={colors.text} strokeWidth={7} />
    <Path d="M68 197h44" stroke={colors.border} strokeWidth={7} />
    <G transform="translate(206 196) scale(1.45)">
      <TapeMeasureShape />
    </G>
  </Illustration>
);
