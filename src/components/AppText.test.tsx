import {render, screen} from '@testing-library/react-native';
import {AppText} from './AppText';

describe('AppText', () => {
  it.each([
    ['Partagás Serie D No. 4', 'Partagás Serie D No.\u00a04'],
    ['montecristo no 2, then Nº 5', 'montecristo no\u00a02, then Nº\u00a05'],
    ['Thu 7 Jan · Terrace', 'Thu 7 Jan\u00a0· Terrace'],
  ])('inserts non-breaking spaces in "%s"', (text, expectedText) => {
    render(<AppText>{text}</AppText>);

    expect(screen.root.children).toEqual([expectedText]);
  });

  it.each(['No seat yet', 'Casino 21'])('leaves "%s" unchanged', text => {
    render(<AppText>{text}</AppText>);

    expect(screen.root.children).toEqual([text]);
  });
});
