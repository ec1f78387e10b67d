import {useFormik} from 'formik';
import type {FC, ReactNode} from 'react';
import {object, type StringSchema} from 'yup';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Button} from '../controls/Button';
import {TextField} from '../controls/TextField';
import {SheetBody} from './SheetBody';
import {WriteFailureBanner} from './WriteFailureBanner';

interface TextEntrySheetProps {
  title: string;
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  isMultiline?: boolean;
  schema: StringSchema<string>;
  submitLabel: string;
  /** Receives the text as cast by `schema`. If it rejects, the sheet shows an error and keeps the text. */
  onSubmit: (text: string) => Promise<void> | void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A form with one text field. */
export const TextEntrySheet: FC<TextEntrySheetProps> = ({
  title,
  fieldLabel,
  placeholder,
  initialText = '',
  isMultiline,
  schema,
  submitLabel,
  onSubmit,
  children,
}) => {
  const {runAction, isPending, hasFailed} = useAsyncAction(onSubmit);
  const form = useFormik({
    initialValues: {text: initialText},
    validationSchema: object({text: schema}),
    onSubmit: async ({text}) => runAction(schema.cast(text)),
  });
  const submitForm = () => form.handleSubmit();

  return (
    <SheetBody
      title={title}
      hasUnsavedInput={form.dirty}
      footer={<Button label={submitLabel} isBusy={isPending} onPress={submitForm} />}>
      {children}
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        value={form.values.text}
        error={form.submitCount > 0 || form.values.text !== '' ? form.errors.text : undefined}
        autoFocus
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        enterKeyHint={isMultiline ? 'enter' : 'done'}
        onChangeText={form.handleChange('text')}
        onSubmitEditing={isMultiline ? undefined : submitForm}
      />
      {hasFailed && <WriteFailureBanner />}
    </SheetBody>
  );
};
