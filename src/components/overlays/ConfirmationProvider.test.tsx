import {act, renderHook} from '@testing-library/react-native';
import {useChoice} from '../../hooks/app/useConfirmation';
import {ConfirmationProvider} from './ConfirmationProvider';

const request = {title: 'Title', message: 'Message', confirmLabel: 'Confirm'};

describe('ConfirmationProvider', () => {
  it('cancels a request that another one replaces', async () => {
    const {result} = renderHook(useChoice, {wrapper: ConfirmationProvider});
    const onFirstChoice = jest.fn();
    await act(async () => {
      result.current(request).then(onFirstChoice);
    });

    await act(async () => {
      result.current(request);
    });

    expect(onFirstChoice).toHaveBeenCalledWith('cancel');
  });
});
