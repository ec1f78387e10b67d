import {useCallback, useContext, useRef, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {formatLength} from '../../domain/length/formatLength';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {getUnitSystem, METRIC_UNITS, type LengthUnit} from '../../domain/length/units';
import {useDisplayUnit} from '../../hooks/useDisplayUnit';
import {useLaserReading} from '../../hooks/useLaserReading';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {Button} from '../controls/Button';
import {buttonRowStyles} from '../controls/buttonRowStyles';
import {SegmentedControl} from '../controls/SegmentedControl';
import {SheetBody} from '../sheets/SheetBody';
import {SheetContext} from '../sheets/SheetContext';
import {AppText} from '../text/AppText';
import {ErrorText} from '../text/ErrorText';
import {Keypad, type TextEdit} from './Keypad';
import {LastReadingBanner} from './LastReadingBanner';
import {LengthField} from './LengthField';
import {useLengthForm, type LengthFormOptions} from './useLengthForm';

interface LengthEntrySheetProps extends LengthFormOptions {
  title: string;
  lengthUnit: LengthUnit;
  submitLabel: string;
  /** The current or default value, shown while the field is empty. */
  placeholderMm?: number | null;
  /** If true, a laser reading waits as "Last reading" instead of being submitted at once. */
  isReplacing?: boolean;
  /** Receives each typed or laser length. The field is cleared; the caller may close the sheet or leave it open for the next. */
  onSubmit: (length: MeasuredLength) => void;
  /** If given, the main button calls this instead, and an "Add another" button calls `onSubmit`. */
  onSubmitLast?: (length: MeasuredLength) => void;
  /** Turns Close into Back, for a keypad that was opened from another sheet. */
  onBack?: () => void;
  /** True if the sheet that opened the keypad holds unsaved input. */
  hasUnsavedInput?: boolean;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Takes a length from the keypad, a keyboard or the laser. */
export const LengthEntrySheet: FC<LengthEntrySheetProps> = ({
  title,
  lengthUnit,
  submitLabel,
  placeholderMm = null,
  isReplacing,
  onSubmit,
  onSubmitLast,
  onBack,
  hasUnsavedInput,
  children,
  ...formOptions
}) => {
  const {requestClose} = useContext(SheetContext);
  const inputRef = useRef<TextInput>(null);
  const [usesSystemKeyboard, setUsesSystemKeyboard] = useState(false);
  const form = useLengthForm(lengthUnit, formOptions);
  const laser = useLaserReading({
    isEnabled: true,
    hasEmptyTarget: !isReplacing && form.text === '',
    onLength: onSubmit,
  });
  const unitOptions = [...METRIC_UNITS, useDisplayUnit('imperial')].map(unit => ({
    value: unit,
    label: unit,
  }));

  const handleKeypadEdit = useLatestCallback((editText: TextEdit) => {
    form.setText(editText(form.text));
    inputRef.current?.focus();
  });
  const showSystemKeyboard = useCallback(() => setUsesSystemKeyboard(true), []);

  const footer =
    form.choices.length > 0 ? (
      <>
        <AppText role="alert" variant="bodyStrong" style={styles.question}>
          {form.choices.map(choice => choice.label).join(' or ')}?
        </AppText>
        <View style={buttonRowStyles.row}>
          {form.choices.map(choice => (
            <Button key={choice.label} variant="tonal" style={styles.button} {...choice} />
          ))}
        </View>
      </>
    ) : (
      <View style={buttonRowStyles.row}>
        {onSubmitLast && form.text !== '' ? (
          <Button
            key="addAnother"
            label="Add another"
            variant="tonal"
            onPress={() => form.submitForm(onSubmit)}
            style={styles.button}
          />
        ) : (
          <Button
            label={onBack ? 'Back' : 'Close'}
            variant="tonal"
            onPress={onBack ?? requestClose}
            style={styles.button}
          />
        )}
        <Button
          label={submitLabel}
          onPress={() => form.submitForm(onSubmitLast ?? onSubmit)}
          style={styles.button}
        />
      </View>
    );

  return (
    <SheetBody
      title={title}
      headerAccessory={
        <SegmentedControl
          label="Entry unit"
          options={unitOptions}
          value={form.unit}
          onChange={form.setUnit}
        />
      }
      hasUnsavedInput={hasUnsavedInput || form.text !== ''}
      footer={footer}>
      {children}
      <LastReadingBanner laser={laser} lengthUnit={lengthUnit} />
      <LengthField
        ref={inputRef}
        text={form.text}
        placeholder={placeholderMm === null ? undefined : formatLength(placeholderMm, form.unit)}
        length={form.length}
        hasError={form.error !== null}
        usesSystemKeyboard={usesSystemKeyboard}
        onChangeText={form.setText}
        onSubmit={() => form.submitForm(onSubmit)}
      />
      {form.error !== null && <ErrorText>{form.error}</ErrorText>}
      {usesSystemKeyboard ? (
        <Button
          label="Use the keypad"
          variant="text"
          size="medium"
          onPress={() => setUsesSystemKeyboard(false)}
        />
      ) : (
        <Keypad
          unitSystem={getUnitSystem(form.unit)}
          onEdit={handleKeypadEdit}
          onKeyboardPress={showSystemKeyboard}
        />
      )}
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  question: {textAlign: 'center'},
  button: {...buttonRowStyles.button, flexBasis: 0},
});
