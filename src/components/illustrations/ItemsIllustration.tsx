import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {selectSettings} from '../../core/settings.slice';
import {formatArea} from '../../domain/length/formatArea';
import {formatLength} from '../../domain/length/formatLength';
import {useAppSelector} from '../../hooks/useAppStore';
import {useDisplayUnit} from '../../hooks/useDisplayUnit';
import {colors} from '../../theme/colors';
import {CardShape} from './CardShape';
import {FigureText} from './FigureText';
import {Illustration} from './Illustration';
import {KitchenShape} from './KitchenShape';
import {LengthPlate} from './LengthPlate';
import {RoomShape} from './RoomShape';
import {TapeMeasureShape} from './TapeMeasureShape';

/** A marked-up photo, a room plan and a reading, as overlapping cards. */
export const ItemsIllustration: FC = () => {
  const {defaultUnits} = useAppSelector(selectSettings);
  const unit = useDisplayUnit(defaultUnits);

  return (
    <Illustration viewBox="0 0 370 366">
      <CardShape width={202} height={242} radius={26} transform="translate(4 26) rotate(-6)">
        <G transform="translate(6 6)">
          <KitchenShape />
          <Path
            d="M73 36h100M80 31l-7 5 7 5M166 31l7 5-7 5M62 133v75M57 140l5-7 5 7M57 201l5 7 5-7"
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
          />
          <Circle cx={128} cy={116} r={23} fill="none" stroke={colors.danger} strokeWidth={2.5} />
          <LengthPlate text={formatLength(1092, unit)} transform="translate(123 36)" />
          <LengthPlate text={formatLength(864, unit)} transform="translate(62 171)" />
        </G>
      </CardShape>
      <CardShape width={176} height={206} radius={26} transform="translate(192 104) rotate(5)">
        <G transform="translate(23 23)">
          <RoomShape />
        </G>
        <FigureText x={88} y={191} fontSize={16}>
          {formatArea(24_320_000, defaultUnits)}
        </FigureText>
      </CardShape>
      <CardShape width={192} height={64} radius={26} transform="translate(18 292)">
        <G transform="translate(16 17) scale(0.66)">
          <TapeMeasureShape />
        </G>
        <FigureText x={125} y={40.5} fontSize={23}>
          {formatLength(2413, unit)}
        </FigureText>
      </CardShape>
    </Illustration>
  );
};
