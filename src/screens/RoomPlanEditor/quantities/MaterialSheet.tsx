import {useFormik} from 'formik';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {number, object, type NumberSchema} from 'yup';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {TextField} from '../../../components/controls/TextField';
import {SheetBody} from '../../../components/sheets/SheetBody';
import {parseQuantityNumber} from '../../../domain/quantities/parseQuantityNumber';
import {formatInputNumber} from '../../../domain/quantities/quantityUnits';
import type {MaterialField} from './materialFields';

function createFieldSchema({
  unitSymbol,
  minimum,
  maximum,
  isInteger,
}: MaterialField<string>): NumberSchema {
  const rangeMessage = `Use a number from ${minimum} to ${maximum}.`;
  const schema = number()
    .transform((_value, text: string) => parseQuantityNumber(text, unitSymbol))
    .typeError(`Type one number, in ${unitSymbol}.`)
    .required('Type a number.')
    .min(minimum, rangeMessage)
    .max(maximum, rangeMessage);
  return isInteger ? schema.integer('Use a whole number.') : schema;
}

interface MaterialSheetProps<Name extends string> {
  title: string;
  fields: MaterialField<Name>[];
  storedValues: Record<Name, number> | undefined;
  /** Receives undefined if the user removes the material. */
  onSubmit: (values: Record<Name, number> | undefined) => void;
  onBack: () => void;
}

/** The form for the numeric inputs of flooring or paint. */
export const MaterialSheet = <Name extends string>({
  title,
  fields,
  storedValues,
  onSubmit,
  onBack,
}: MaterialSheetProps<Name>): ReactNode => {
  const mapFields = <Value,>(getValue: (field: MaterialField<Name>) => Value) =>
    Object.fromEntries(fields.map(field => [field.name, getValue(field)])) as Record<Name, Value>;

  const initialTexts = mapFields(({name, storedUnitSize, defaultText}) =>
    storedValues ? formatInputNumber(storedValues[name] / storedUnitSize) : defaultText,
  );

  // An unedited field keeps its stored value, which its text may have rounded.
  const getStoredValue = ({name, unitSymbol, storedUnitSize}: MaterialField<Name>, text: string) =>
    storedValues && text === initialTexts[name]
      ? storedValues[name]
      : parseQuantityNumber(text, unitSymbol) * storedUnitSize;

  const form = useFormik<Record<string, string>>({
    initialValues: initialTexts,
    validationSchema: object(mapFields(createFieldSchema)),
    onSubmit: texts => onSubmit(mapFields(field => getStoredValue(field, texts[field.name]))),
  });

  return (
    <SheetBody
      title={title}
      hasUnsavedInput={form.dirty}
      footer={
        <View style={buttonRowStyles.row}>
          <Button label="Back" variant="tonal" onPress={onBack} style={buttonRowStyles.button} />
          {storedValues && (
            <Button
              label="Remove"
              variant="dangerTonal"
              onPress={() => onSubmit(undefined)}
              style={buttonRowStyles.button}
            />
          )}
          <Button label="Calculate" onPress={form.handleSubmit} style={buttonRowStyles.button} />
        </View>
      }>
      {fields.map(({name, label}) => (
        <TextField
          key={name}
          label={label}
          value={form.values[name]}
          error={form.submitCount > 0 ? form.errors[name] : undefined}
          inputMode="decimal"
          autoFocus={initialTexts[name] === ''}
          selectTextOnFocus
          onChangeText={text => void form.setFieldValue(name, text)}
          onSubmitEditing={() => form.handleSubmit()}
        />
      ))}
    </SheetBody>
  );
};
