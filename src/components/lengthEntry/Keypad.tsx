import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatSixteenths} from '../../domain/length/formatLength';
import {
  addSixteenth,
  appendCharacter,
  deleteLastToken,
  setFraction,
  setUnitSuffix,
} from '../../domain/length/keypadEdits';
import {METRIC_UNITS, type UnitSystem} from '../../domain/length/units';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {KeypadKey} from './KeypadKey';

export type TextEdit = (text: string) => string;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

// In sixteenths. Seven keys of 44 pt do not fit in one row on a narrow phone.
const FRACTION_ROWS = [[2, 4, 6, 8, 10, 12, 14]];
const NARROW_FRACTION_ROWS = [
  [4, 8, 12],
  [2, 6, 10, 14],
];

/** The key at the end of each digit row. */
const FUNCTION_KEYS: Record<UnitSystem, {label: string; editText: TextEdit}[]> = {
  metric: METRIC_UNITS.map(unit => ({
    label: unit,
    editText: text => setUnitSuffix(text, ` ${unit}`),
  })),
  imperial: [
    {label: 'ft', editText: text => setUnitSuffix(text, "'")},
    {label: 'in', editText: text => setUnitSuffix(text, '"')},
    {label: '+1/16', editText: addSixteenth},
  ],
};

interface KeypadProps {
  unitSystem: UnitSystem;
  onEdit: (editText: TextEdit) => void;
  onKeyboardPress: () => void;
}

export const Keypad = memo<KeypadProps>(({unitSystem, onEdit, onKeyboardPress}) => {
  const {isNarrow, isShort} = useScreenSizeClass();
  const gapStyle = isShort ? styles.shortGap : styles.gap;
  const fractionRows = isNarrow ? NARROW_FRACTION_ROWS : FRACTION_ROWS;

  const renderCharacterKey = (character: string) => (
    <KeypadKey
      key={character}
      kind="digit"
      label={character}
      onPress={() => onEdit(text => appendCharacter(text, character))}
    />
  );

  return (
    <View style={gapStyle}>
      {unitSystem === 'imperial' &&
        fractionRows.map((sixteenthCounts, rowIndex) => (
          <View key={rowIndex} style={[styles.row, styles.shortGap]}>
            {sixteenthCounts.map(count => (
              <KeypadKey
                key={count}
                kind="fraction"
                label={formatSixteenths(count)}
                onPress={() => onEdit(text => setFraction(text, count))}
              />
            ))}
          </View>
        ))}
      {FUNCTION_KEYS[unitSystem].map(({label, editText}, rowIndex) => (
        <View key={label} style={[styles.row, gapStyle]}>
          {DIGIT_ROWS[rowIndex].map(renderCharacterKey)}
          <KeypadKey kind="function" label={label} onPress={() => onEdit(editText)} />
        </View>
      ))}
      <View style={[styles.row, gapStyle]}>
        {['.', '0'].map(renderCharacterKey)}
        <KeypadKey
          kind="digit"
          label="Backspace"
          icon={Delete}
          onPress={() => onEdit(deleteLastToken)}
        />
        <KeypadKey
          kind="function"
          label="Use the keyboard"
          icon={Keyboard}
          onPress={onKeyboardPress}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  gap: {gap: 8},
  shortGap: {gap: 3},
});
