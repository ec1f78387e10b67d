import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {AppText} from './AppText';

interface ErrorTextProps {
  children: string;
}

/** The error under a form field. */
export const ErrorText: FC<ErrorTextProps> = ({children}) => {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="captionMedium" color={colors.danger} style={styles.text}>
      {children}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: {paddingHorizontal: spacing.lg},
});
