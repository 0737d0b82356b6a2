import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {AppText} from '../AppText';
import {Sheet} from './Sheet';
import {SheetHost} from './SheetHost';

function TestScreen({openStates}) {
  return (
    <SheetHost>
      <AppText>Screen</AppText>
      {openStates.map((isOpen, index) => (
        <Sheet key={index} isOpen={isOpen} title="Title" onClose={jest.fn()}>
          <AppText>Sheet content</AppText>
        </Sheet>
      ))}
    </SheetHost>
  );
}

// Queries skip the elements that are hidden from screen readers.
describe('SheetHost on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('hides the screen while a sheet is open', () => {
    render(<TestScreen openStates={[true]} />);

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it.each([
    ['closes', [false]],
    ['unmounts', []],
  ])('restores the screen when the sheet %s', (_event, openStates) => {
    render(<TestScreen openStates={[true]} />);

    screen.rerender(<TestScreen openStates={openStates} />);

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });

  it('keeps the screen hidden when one of two sheets closes', () => {
    render(<TestScreen openStates={[true, true]} />);

    screen.rerender(<TestScreen openStates={[false, true]} />);

    expect(screen.queryByText('Screen')).toBeNull();
  });
});
