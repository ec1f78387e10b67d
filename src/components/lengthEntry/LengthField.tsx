import type {FC, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {formatLength} from '../../domain/length/formatLength';
import type {StoredLength} from '../../domain/length/measuredLength';
import {useDisplayUnit} from '../../hooks/useDisplayUnit';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {fonts} from '../../theme/fonts';
import {radii, spacing} from '../../theme/metrics';
import {LengthText} from '../text/LengthText';

interface LengthFieldProps {
  ref: Ref<TextInput>;
  text: string;
  placeholder?: string;
  /** How `text` is read; null while it is invalid. */
  length: StoredLength | null;
  hasError: boolean;
  usesSystemKeyboard: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The entry text, with an echo of how it is read in both unit systems. */
export const LengthField: FC<LengthFieldProps> = ({
  ref,
  text,
  placeholder,
  length,
  hasError,
  usesSystemKeyboard,
  onChangeText,
  onSubmit,
}) => {
  const {isShort} = useScreenSizeClass();
  const metricUnit = useDisplayUnit('metric');
  const imperialUnit = useDisplayUnit('imperial');
  const echoUnits =
    length?.entryUnitSystem === 'imperial'
      ? [imperialUnit, metricUnit]
      : [metricUnit, imperialUnit];
  const echoes = length
    ? echoUnits.map(unit => formatLength(length.valueMm, unit)).filter(echo => echo !== text)
    : [];

  return (
    <View style={[styles.frame, hasError && styles.invalidFrame]}>
      <TextInput
        // A focused input ignores a change of showSoftInputOnFocus, so the change remounts it.
        key={String(usesSystemKeyboard)}
        ref={ref}
        aria-label="Length"
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.borderStrong}
        cursorColor={colors.primary}
        allowFontScaling={false}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        showSoftInputOnFocus={usesSystemKeyboard}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, isShort && styles.shortInput]}
      />
      <View style={styles.echoes}>
        {echoes.map(echo => (
          <LengthText key={echo} variant="caption" color={colors.textSecondary}>
            {echo}
          </LengthText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 20,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  invalidFrame: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    height: 62,
    padding: 0,
    fontFamily: fonts.semiBold,
    fontSize: 30,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  shortInput: {height: 46, fontSize: 22},
  echoes: {alignItems: 'flex-end'},
});
