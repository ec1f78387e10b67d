import {object, string, type StringSchema} from 'yup';
import {LIMITS} from '../domain/limits';

/** Returns a schema that trims its input and limits it to `maxLength` characters. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .ensure()
    .trim()
    .defined()
    .test((text, context) => {
      // Code points, so that an emoji counts once.
      const excessCount = [...text].length - maxLength;
      return (
        excessCount <= 0 ||
        context.createError({
          message: `Use ${maxLength} characters or fewer. That’s ${excessCount} too many.`,
        })
      );
    });
}

export const projectNameSchema = createTextSchema(LIMITS.projectNameLength).required(
  'Give the project a name.',
);

export const itemTitleSchema = createTextSchema(LIMITS.titleLength).required('Give it a title.');

export const readingLabelSchema = createTextSchema(LIMITS.labelLength);

export const noteSchema = createTextSchema(LIMITS.noteLength).required('Type a note.');

export const projectDetailsSchema = object({
  client: createTextSchema(LIMITS.clientLength),
  address: createTextSchema(LIMITS.addressLength),
  notes: createTextSchema(LIMITS.projectNotesLength),
});

export const businessDetailsSchema = object({
  businessName: createTextSchema(LIMITS.businessNameLength),
  businessContact: createTextSchema(LIMITS.businessContactLength),
});
