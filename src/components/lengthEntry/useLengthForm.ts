import {useFormik} from 'formik';
import {useRef} from 'react';
import type {LengthErrorCode} from '../../domain/length/lengthSyntax';
import type {MeasuredLength, StoredLength} from '../../domain/length/measuredLength';
import {getMillimetreAlternative, parseLength} from '../../domain/length/parseLength';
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
  /** The two interpretations of a submitted bare number that may be millimetres; otherwise empty. */
  choices: {label: string; onPress: () => void}[];
  setText: (text: string) => void;
  setUnit: (unit: LengthUnit) => void;
  /** Passes the length to `onLength` and clears the text, once it is valid and unambiguous. */
  submitForm: (onLength: LengthListener) => void;
}

export function useLengthForm(initialUnit: LengthUnit, minimumMm?: number): LengthForm {
  const listenerRef = useRef<LengthListener>(null);
  const {haptics} = useServices();
  const form = useFormik({initialValues: {text: '', unit: initialUnit}, onSubmit: handleSubmit});
  const {text, unit} = form.values;
  const parsed = parseLength(text, unit, minimumMm);
  const alternativeMm = getMillimetreAlternative(text, unit);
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
    if (parsed.isValid && alternativeMm === null) {
      recordLength(parsed);
    }
  }

  const isErrorVisible =
    !parsed.isValid && (isSubmitted || IMMEDIATE_ERROR_CODES.includes(parsed.errorCode));
  const needsChoice = parsed.isValid && alternativeMm !== null && isSubmitted;

  return {
    text,
    unit,
    length: parsed.isValid ? parsed : null,
    error: isErrorVisible ? describeLengthError(parsed.errorCode, unit, alternativeMm) : null,
    choices: needsChoice
      ? [
          {
            label: `${text.trim()} ${isMetricUnit(unit) ? unit : 'in'}`,
            onPress: () => recordLength(parsed),
          },
          {
            label: `${alternativeMm} mm`,
            onPress: () => recordLength({valueMm: alternativeMm, entryUnitSystem: 'metric'}),
          },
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
