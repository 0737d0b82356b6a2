import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {IsBeneathLockContext} from '../../hooks/app/useBackPress';
import {NativeDateTimePicker} from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('../../hooks/app/toasts');

const PICKED_DATE = new Date(2027, 2, 1);
const props = {
  isOpen: true,
  label: 'Purchase date',
  mode: 'date',
  value: new Date(2027, 0, 9),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

afterEach(() => jest.clearAllMocks());

describe('NativeDateTimePicker on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  it('opens no dialog while isOpen is false', () => {
    render(<NativeDateTimePicker {...props} isOpen={false} />);

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog on a re-render', () => {
    render(<NativeDateTimePicker {...props} />);

    screen.rerender(<NativeDateTimePicker {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed date', () => {
    render(<NativeDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it.each(['onValueChange', 'onDismiss', 'onError'])('closes on %s', name => {
    render(<NativeDateTimePicker {...props} />);

    getDialogOptions()[name]({}, PICKED_DATE);

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when the app locks', () => {
    const picker = <NativeDateTimePicker {...props} />;
    render(<IsBeneathLockContext value={false}>{picker}</IsBeneathLockContext>);

    screen.rerender(
      <IsBeneathLockContext value>{picker}</IsBeneathLockContext>,
    );

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('NativeDateTimePicker on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reports a date as the spinner changes', () => {
    render(<NativeDateTimePicker {...props} />);

    jest.mocked(SystemPicker).mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes on Done', async () => {
    render(<NativeDateTimePicker {...props} />);

    await userEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});
