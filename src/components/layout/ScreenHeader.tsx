import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {IconButton} from '../controls/IconButton';
import {Touchable} from '../controls/Touchable';
import {AppText} from '../text/AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the Back button. */
  onBackPress?: () => void;
  /** Makes the title a button that renames it. */
  onRenamePress?: () => void;
  leading?: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export const ScreenHeader: FC<ScreenHeaderProps> = ({
  title,
  subtitle,
  onBackPress,
  onRenamePress,
  leading,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const {isNarrow} = useScreenSizeClass();
  const titles = (
    <>
      <AppText
        role="heading"
        maxFontSizeMultiplier={1.15}
        variant="heading"
        color={colors.textOnDark}
        numberOfLines={1}
        style={
          onBackPress ? [styles.stackTitle, isNarrow && styles.narrowTitle] : styles.rootTitle
        }>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color={colors.textSecondaryOnDark} numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={[styles.row, onBackPress && styles.rowWithBack]}>
        {onBackPress && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            color={colors.textOnDark}
            onPress={onBackPress}
          />
        )}
        {leading !== undefined && <View style={styles.leading}>{leading}</View>}
        {onRenamePress ? (
          <Touchable aria-label={`Rename ${title}`} onPress={onRenamePress} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  rowWithBack: {paddingLeft: spacing.xs},
  leading: {marginRight: spacing.sm},
  titles: {flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
  rootTitle: {fontSize: 20, lineHeight: 28},
  narrowTitle: {fontSize: 15},
  stackTitle: {fontSize: 17, lineHeight: 24},
});
