import {useEffect, useRef, useState, type FC, type ReactNode} from 'react';
import {Platform, StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors} from '../../theme/colors';
import {fonts, MAX_FONT_SCALE} from '../../theme/fonts';
import {radii, sizes, spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {ErrorText} from '../text/ErrorText';

const BORDER_WIDTH_PT = 2;
// Android shows no keyboard for a field that is focused before its sheet's window has the focus.
const ANDROID_FOCUS_DELAY_MS = 200;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  autoFocus,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (isFocusDelayed) {
      const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isFocusDelayed]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionMedium" color={colors.textSecondary} style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}>
        {leading}
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isFocusDelayed}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  label: {paddingHorizontal: spacing.lg},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: BORDER_WIDTH_PT,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focusedFrame: {borderColor: colors.primary},
  invalidFrame: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.mainAction - 2 * BORDER_WIDTH_PT,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 100,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
