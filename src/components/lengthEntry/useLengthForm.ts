import {useFormik} from 'formik';
import {useRef} from 'react';
import type {LengthErrorCode} from '../../domain/length/lengthSyntax';
import type {MeasuredLength, StoredLength} from '../../domain/length/measuredLength';
import {
  getFeetAlternative,
  getMillimetreAlternative,
  parseLength,
} from '../../domain/length/parseLength';
import {isMetricUnit, type LengthUnit} from '../../domain/length/units';
import {useServices} from '../../hooks/useServices';
import {describeLengthError} from './describeLengthError';

// The other errors also occur part-way through valid input, so they wait for a submit.
const IMMEDIATE_ERROR_CODES: LengthErrorCode[] = [
  'negative',
  'mixedUnitSystems',
  'inchesOverflow',
  'fractionalFeetWithInches',
  'aboveMaximum',
];

type LengthListener = (length: MeasuredLength) => void;

interface LengthForm {
  text: string;
  unit: LengthUnit;
  /** How `text` is read; null while it is invalid. */
  length: StoredLength | null;
  error: string | null;
  /** The two interpretations of a submitted bare number that is ambiguous; otherwise empty. */
  choices: {label: string; onPress: () => void}[];
  setText: (text: string) => void;
  setUnit: (unit: LengthUnit) => void;
  /** Passes the length to `onLength` and clears the text, once it is valid and unambiguous. */
  submitForm: (onLength: LengthListener) => void;
}

export interface LengthFormOptions {
  /** Pass 0 for an offset. The default is 1. */
  minimumMm?: number;
  /** True for a wall or ceiling, where a small bare number may mean feet rather than inches. */
  isRoomDimension?: boolean;
}

/** Returns the other plausible interpretation of a bare number, if there is one. */
function findAlternative(
  text: string,
  unit: LengthUnit,
  isRoomDimension = false,
): (StoredLength & {label: string}) | null {
  const millimetreValueMm = getMillimetreAlternative(text, unit);
  if (millimetreValueMm !== null) {
    return {
      label: `${millimetreValueMm} mm`,
      valueMm: millimetreValueMm,
      entryUnitSystem: 'metric',
    };
  }
  const feetValueMm = isRoomDimension ? getFeetAlternative(text, unit) : null;
  return feetValueMm === null
    ? null
    : {label: `${text.trim()} ft`, valueMm: feetValueMm, entryUnitSystem: 'imperial'};
}

export function useLengthForm(
  initialUnit: LengthUnit,
  {minimumMm, isRoomDimension}: LengthFormOptions,
): LengthForm {
  const listenerRef = useRef<LengthListener>(null);
  const {haptics} = useServices();
  const form = useFormik({initialValues: {text: '', unit: initialUnit}, onSubmit: handleSubmit});
  const {text, unit} = form.values;
  const parsed = parseLength(text, unit, minimumMm);
  const alternative = findAlternative(text, unit, isRoomDimension);
  const isSubmitted = form.submitCount > 0;

  // resetForm also zeroes submitCount, so an edit withdraws the error or the choices.
  const setValues = (changes: Partial<typeof form.values>) =>
    form.resetForm({values: {...form.values, ...changes}});

  function recordLength({valueMm, entryUnitSystem}: StoredLength): void {
    setValues({text: ''});
    haptics.playTick();
    listenerRef.current?.({valueMm, entryUnitSystem, source: 'manual', deviceId: null});
  }

  function handleSubmit(): void {
    if (parsed.isValid && alternative === null) {
      recordLength(parsed);
    }
  }

  const isErrorVisible =
    !parsed.isValid && (isSubmitted || IMMEDIATE_ERROR_CODES.includes(parsed.errorCode));
  const needsChoice = parsed.isValid && alternative !== null && isSubmitted;

  return {
    text,
    unit,
    length: parsed.isValid ? parsed : null,
    error: isErrorVisible ? describeLengthError(parsed.errorCode, unit, alternative?.label) : null,
    choices: needsChoice
      ? [
          {
            label: `${text.trim()} ${isMetricUnit(unit) ? unit : 'in'}`,
            onPress: () => recordLength(parsed),
          },
          {label: alternative.label, onPress: () => recordLength(alternative)},
        ]
      : [],
    setText: nextText => setValues({text: nextText}),
    setUnit: nextUnit => setValues({unit: nextUnit}),
    submitForm: onLength => {
      listenerRef.current = onLength;
      form.handleSubmit();
    },
  };
}
