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
  it.each([
    ['One\\n\\nTwo', 'One\n\nTwo'],
    ['One\\r\\nTwo', 'One\nTwo'],
    ['One\nTwo\\nThree', 'One\nTwo\nThree'],
  ])('converts the escaped line breaks of %j', (body, expectedBody) => {
    expect(markdownBodySchema.parse(body)).toBe(expectedBody);
  });
});
