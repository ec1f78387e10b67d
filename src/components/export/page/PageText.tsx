import type {FC} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {LengthText} from '../../text/LengthText';
import {PAGE_TEXT_VARIANTS, type PageTextVariant} from './pageMetrics';

interface PageTextProps {
  /** Layout units per PDF point. */
  scale: number;
  variant?: PageTextVariant;
  color?: string;
  style?: StyleProp<TextStyle>;
  /** An empty string renders nothing. */
  children: string;
}

/** Text on an exported page. It ignores the system text size. */
export const PageText: FC<PageTextProps> = ({scale, variant = 'body', color, style, children}) => {
  const {fontFamily, fontSizePt, lineHeightPt} = PAGE_TEXT_VARIANTS[variant];
  if (children === '') {
    return null;
  }
  return (
    <LengthText
      allowFontScaling={false}
      color={color}
      style={[{fontFamily, fontSize: fontSizePt * scale, lineHeight: lineHeightPt * scale}, style]}>
      {children}
    </LengthText>
  );
};
