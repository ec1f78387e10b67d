import {useFormik} from 'formik';
import type {ComponentProps, ReactNode} from 'react';
import type {Schema} from 'yup';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Button} from '../controls/Button';
import {TextField} from '../controls/TextField';
import {SheetBody} from './SheetBody';
import {WriteFailureBanner} from './WriteFailureBanner';

interface TextFormSheetProps<FieldName extends string> {
  title: string;
  fields: readonly ({name: FieldName} & ComponentProps<typeof TextField>)[];
  initialValues: Record<FieldName, string>;
  schema: Schema<Record<FieldName, string>>;
  /** Receives the values as cast by `schema`. If it rejects, the sheet shows an error and keeps them. */
  onSubmit: (values: Record<FieldName, string>) => Promise<void> | void;
}

/** A form with several text fields. */
export const TextFormSheet = <FieldName extends string>({
  title,
  fields,
  initialValues,
  schema,
  onSubmit,
}: TextFormSheetProps<FieldName>): ReactNode => {
  const {runAction, isPending, hasFailed} = useAsyncAction(onSubmit);
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async values => runAction(schema.cast(values)),
  });

  return (
    <SheetBody
      title={title}
      hasUnsavedInput={form.dirty}
      footer={<Button label="Save" isBusy={isPending} onPress={form.handleSubmit} />}>
      {hasFailed && <WriteFailureBanner />}
      {fields.map(({name, ...fieldProps}) => (
        <TextField
          key={name}
          value={form.values[name]}
          error={form.getFieldMeta(name).error}
          onChangeText={text => void form.setFieldValue(name, text)}
          {...fieldProps}
        />
      ))}
    </SheetBody>
  );
};
