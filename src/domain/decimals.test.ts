import {formatDecimalInput, parseDecimal} from './decimals';

describe('parseDecimal', () => {
  it.each([
    ['18,5', 18.5],
    ['65,5', 65.5],
    ['412,50', 412.5],
    ['1,250.00', 1250],
    ['1.250,00', 1250],
    ['1 250,5', 1250.5],
    ['1\u202f250', 1250],
    ['1’250.50', 1250.5],
    ['1,250,000', 1_250_000],
    ['1,25,000', 125_000],
    ['1250,125', 1250.125],
    ['0,125', 0.125],
    [' 18 ', 18],
    ['18,', 18],
    ['.5', 0.5],
    ['−2,5', -2.5],
    ['£412.50', 412.5],
    ['412,50 €', 412.5],
    ['18,5 °C', 18.5],
    ['65%', 65],
    ['CHF 412.–', 412],
    ['1.250,- €', 1250],
    ['US$412', 412],
    ['18.5C', 18.5],
    ['18,5ºC', 18.5],
    ['65 RH', 65],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1,250', '1.250', '£1,250'])('refuses the ambiguous "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });

  it.each(['', ',', '18,5,1', '1,250,5', '18 5', '1e3', '0x10', '68°F', '--1'])(
    'refuses the malformed "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('formatDecimalInput', () => {
  it.each([0, 412.5, 412.125, 1250])('round-trips %d', value => {
    expect(parseDecimal(formatDecimalInput(value))).toBe(value);
  });
});
