import {
  createOptionalDecimalField,
  createRequiredDecimalField,
} from './decimalFields';

const RANGE = {min: 0, max: 40};

describe('createRequiredDecimalField', () => {
  it.each([
    ['0', 0],
    ['40,0', 40],
  ])('accepts the bound "%s"', (text, expected) => {
    expect(createRequiredDecimalField(RANGE).parse(text)).toBe(expected);
  });

  it.each([
    [' ', 'Enter a number.'],
    ['18,5,1', 'Use digits with one decimal comma or point, such as 18.5.'],
    ['1,250', '1,250 can be read two ways. Write 1250 or 1.25.'],
    ['18.125', '18.125 can be read two ways. Write 18125 or 18.1250.'],
    ['40,1', 'Enter a number from 0 to 40.'],
    ['-0,1', 'Enter a number from 0 to 40.'],
  ])('refuses "%s" with "%s"', (text, message) => {
    const {error} = createRequiredDecimalField(RANGE).safeParse(text);

    expect(error.issues).toMatchObject([{message}]);
  });
});

describe('createOptionalDecimalField', () => {
  it('reads an empty field as null', () => {
    expect(createOptionalDecimalField(RANGE).parse(' ')).toBeNull();
  });
});
