import {useEffect, useMemo, useState, type FC, type ReactNode} from 'react';
import {Animated, Easing, Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {isWithinDoubleTapInterval} from '../controls/doubleTapGuard';
import {SectionHeader} from '../layout/SectionHeader';
import {ToastHost} from '../layout/ToastHost';
import {SheetContext} from './SheetContext';

const ENTRANCE_OFFSET_PT = 80;

interface SheetHostProps {
  /** Called on a mask tap, a downward drag, Android back and the Close button. */
  onClose: () => void;
  /** One SheetBody. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. A screen has one host and swaps its children, because
 * iOS drops a modal that is presented while another is closing.
 */
export const SheetHost: FC<SheetHostProps> = ({onClose, children}) => {
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [entranceOffset] = useState(() => new Animated.Value(ENTRANCE_OFFSET_PT));
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  useEffect(() => {
    Animated.timing(entranceOffset, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [entranceOffset]);

  // RBSheet's drag handler keeps the onClose of the first render.
  const requestClose = useLatestCallback(() => {
    if (hasUnsavedInput) {
      Keyboard.dismiss();
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  });
  const controls = useMemo(() => ({requestClose, setHasUnsavedInput}), [requestClose]);

  return (
    <RBSheet
      draggable
      closeOnPressBack
      closeDuration={0}
      // The second half of a double tap on the opening button lands on the mask.
      onClose={() => !isWithinDoubleTapInterval() && requestClose()}
      customModalProps={{
        visible: true,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': 'Sheet',
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.mask, {paddingTop: insets.top}],
        container: [
          styles.sheet,
          {top: entranceOffset, paddingBottom: Math.max(insets.bottom, spacing.md)},
        ],
        draggableIcon: styles.handle,
      }}>
      <SheetContext value={controls}>
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.content, isConfirmingClose && styles.hidden]}>
          {children}
        </View>
      </SheetContext>
      {isConfirmingClose && (
        <View style={styles.question}>
          <SectionHeader title="Discard what you typed?" />
          <Button label="Keep typing" onPress={() => setIsConfirmingClose(false)} />
          <Button label="Discard" variant="dangerTonal" onPress={onClose} />
        </View>
      )}
      {/* The root ToastHost is behind this modal. */}
      <View style={[styles.toastLayer, {height: windowHeight}]}>
        <ToastHost />
      </View>
    </RBSheet>
  );
};

const styles = StyleSheet.create({
  mask: {backgroundColor: colors.mask},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    overflow: 'visible',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {width: 40, height: 4, marginBottom: spacing.xs, backgroundColor: colors.border},
  content: {flexShrink: 1},
  hidden: {display: 'none'},
  question: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  toastLayer: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none'},
});
