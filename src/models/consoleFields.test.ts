import {
  consoleNumberSchema,
  markdownBodySchema,
  optionalTextSchema,
} from './consoleFields';

describe('consoleNumberSchema', () => {
  it('reads a number that was entered as a string', () => {
    expect(consoleNumberSchema.parse(' -3.6946 ')).toBe(-3.6946);
  });

  it.each(['', null, '51°N'])('refuses %p', value => {
    expect(consoleNumberSchema.safeParse(value).success).toBe(false);
  });
});

describe('optionalTextSchema', () => {
  it.each([undefined, null])('reads %p as an empty string', value => {
    expect(optionalTextSchema.parse(value)).toBe('');
  });
});

describe('markdownBodySchema', () => {
  it('converts the escaped line breaks of a one-line body', () => {
    expect(markdownBodySchema.parse('One\\n\\nTwo')).toBe('One\n\nTwo');
  });

  it('leaves a body with real line breaks unchanged', () => {
    expect(markdownBodySchema.parse('yes\\no\nTwo')).toBe('yes\\no\nTwo');
  });
});
