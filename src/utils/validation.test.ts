import {projectDetailsSchema, projectNameSchema} from './validation';

describe('projectNameSchema', () => {
  it('trims the name', () => {
    expect(projectNameSchema.validateSync('  Kitchen ')).toBe('Kitchen');
  });

  it('rejects a name of only whitespace', () => {
    expect(() => projectNameSchema.validateSync('   ')).toThrow('Give the project a name.');
  });

  it('accepts 60 characters', () => {
    expect(projectNameSchema.isValidSync('a'.repeat(60))).toBe(true);
  });

  it('reports the number of characters above 60', () => {
    expect(() => projectNameSchema.validateSync('a'.repeat(61))).toThrow(
      'Use 60 characters or fewer. That’s 1 too many.',
    );
  });

  it('counts a surrogate pair as one character', () => {
    expect(projectNameSchema.isValidSync('🏠'.repeat(60))).toBe(true);
  });
});

describe('projectDetailsSchema', () => {
  it('accepts empty fields', () => {
    expect(projectDetailsSchema.isValidSync({client: '', address: '', notes: ''})).toBe(true);
  });
});
