import {Fragment, type FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import {textVariants} from '../../theme/fonts';
import {AppText, type AppTextProps} from './AppText';

// Replaced by a no-break space, so that a line never breaks between a number and its unit.
const METRIC_UNIT_SPACE_PATTERN = /(\d) (?=[cm]?m\b)/g;

interface LengthTextProps extends AppTextProps {
  /** Text that contains formatted lengths. */
  children: string;
}

/** Sets inch fractions smaller and after a wide gap. With Poppins' narrow space, 8 1/8 reads as 81/8. */
export const LengthText: FC<LengthTextProps> = ({children, variant = 'body', ...textProps}) => {
  const fontSize = StyleSheet.flatten(textProps.style)?.fontSize ?? textVariants[variant].fontSize;
  const gapStyle = {letterSpacing: fontSize * 0.1};
  const fractionStyle = {fontSize: fontSize * (variant === 'display' ? 0.6 : 0.82)};
  // The capturing group puts the fractions at the odd indices.
  const segments = children.replace(METRIC_UNIT_SPACE_PATTERN, '$1\u00A0').split(/( \d+\/\d+)/);

  return (
    <AppText variant={variant} {...textProps}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Fragment key={index}>
            <Text style={gapStyle}> </Text>
            <Text style={fractionStyle}>{segment.trim()}</Text>
          </Fragment>
        ),
      )}
    </AppText>
  );
};
