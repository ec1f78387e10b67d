import {useContext, useEffect, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';
import {Touchable} from '../../controls/Touchable';
import {SheetContext} from '../../sheets/SheetContext';

const ENTRANCE_OFFSET_PT = 80;
const CLOSE_DISTANCE_PT = 100;
const SETTLE_TIMING = {duration: 180};

interface SheetScreenProps {
  /** One SheetBody. */
  children: ReactNode;
}

/** Draws a transparent-modal route as a bottom sheet. Closing the sheet goes back. */
export const SheetScreen: FC<SheetScreenProps> = ({children}) => {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const defaultControls = useContext(SheetContext);
  const offset = useSharedValue(ENTRANCE_OFFSET_PT);
  const offsetStyle = useAnimatedStyle(() => ({top: offset.get()}));

  useEffect(() => offset.set(withTiming(0, SETTLE_TIMING)), [offset]);

  const requestClose = () => {
    // A second tap during the exit animation must not close the screen underneath.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({translationY}) => offset.set(Math.max(0, translationY)))
    .onEnd(({translationY}) => {
      if (translationY > CLOSE_DISTANCE_PT) {
        scheduleOnRN(requestClose);
      } else {
        offset.set(withTiming(0, SETTLE_TIMING));
      }
    });

  return (
    <View style={[styles.screen, {paddingTop: insets.top + spacing.sm}]}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={requestClose}
        style={[styles.sheet, {paddingBottom: Math.max(insets.bottom, spacing.md)}, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <SheetContext value={{...defaultControls, requestClose}}>{children}</SheetContext>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.mask},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: {alignItems: 'center', paddingTop: 10, paddingBottom: spacing.sm},
  handle: {width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border},
});
