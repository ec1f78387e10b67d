import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {memo, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors} from '../../theme/colors';
import {radii, shadows, sizes, spacing} from '../../theme/metrics';
import {repeatLastToast, type ToastType} from '../../utils/toasts';
import {LengthText} from '../text/LengthText';

const TOAST_ICONS = {
  success: <CircleCheck color={colors.success} />,
  info: <Info color={colors.primary} />,
  error: <CircleAlert color={colors.danger} />,
};

const renderToast: ToastConfig[string] = ({type, text1, isVisible}) =>
  text1 && (
    <View testID="toast" aria-hidden={!isVisible} style={styles.toast}>
      <View>{TOAST_ICONS[type as ToastType]}</View>
      <LengthText variant="bodyMedium" style={styles.message}>
        {text1}
      </LengthText>
    </View>
  );

const TOAST_CONFIG = {success: renderToast, info: renderToast, error: renderToast};

/** Shows toasts below the header. The host mounted last receives them, and passes a visible one on when it unmounts. */
export const ToastHost = memo(() => {
  const insets = useSafeAreaInsets();
  const isVisibleRef = useRef(false);

  useEffect(
    () => () => {
      if (isVisibleRef.current) {
        repeatLastToast();
      }
    },
    [],
  );

  return (
    <View style={styles.layer}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + sizes.header + spacing.sm}
        onShow={() => (isVisibleRef.current = true)}
        onHide={() => (isVisibleRef.current = false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});
