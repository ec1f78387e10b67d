import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

interface IllustrationProps {
  viewBox: string;
  children: ReactNode;
}

/** A decorative drawing, scaled to fit its parent. */
export const Illustration: FC<IllustrationProps> = ({viewBox, children}) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%" viewBox={viewBox} strokeLinecap="round" strokeLinejoin="round">
      {children}
    </Svg>
  </View>
);
