import X from 'lucide-react-native/icons/x';
import {useContext, useEffect, type FC, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {IconButton} from '../controls/IconButton';
import {SectionHeader} from '../layout/SectionHeader';
import {SheetContext} from './SheetContext';

interface SheetBodyProps {
  title: string;
  /** A control that takes the place of the Close button. */
  headerAccessory?: ReactNode;
  /** Makes the host ask before it closes. */
  hasUnsavedInput?: boolean;
  /** Set to false if `children` contains its own list. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The title, content and footer of a sheet inside SheetHost. */
export const SheetBody: FC<SheetBodyProps> = ({
  title,
  headerAccessory,
  hasUnsavedInput = false,
  isScrollable = true,
  footer,
  children,
}) => {
  const {requestClose, setHasUnsavedInput} = useContext(SheetContext);

  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={title}>
          {headerAccessory ?? (
            <IconButton
              icon={X}
              label="Close"
              color={colors.textSecondary}
              onPress={requestClose}
            />
          )}
        </SectionHeader>
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.staticContent]}>{children}</View>
      )}
      {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  header: {paddingLeft: spacing.lg, paddingRight: spacing.md, paddingBottom: spacing.xs},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  staticContent: {flexShrink: 1},
  footer: {paddingTop: spacing.md},
});
