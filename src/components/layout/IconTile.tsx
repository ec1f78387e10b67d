import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '../../theme/colors';
import {sizes} from '../../theme/metrics';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile: FC<IconTileProps> = ({
  icon: Icon,
  tone = 'primary',
  size = sizes.touchTarget,
}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: tones[tone].background,
      },
    ]}>
    <Icon size={Math.round(size * 0.54)} color={tones[tone].foreground} />
  </View>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
