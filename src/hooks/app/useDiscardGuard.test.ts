import {useNavigation} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {useDiscardGuard} from './useDiscardGuard';

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));
jest.mock('./useConfirmation');

describe('useDiscardGuard', () => {
  it('closes no screen if the member left the form during the save', () => {
    const goBack = jest.fn();
    jest
      .mocked(useNavigation)
      .mockReturnValue({goBack, isFocused: () => false});
    const closeForm = renderHook(() => useDiscardGuard(true)).result.current;

    closeForm();

    expect(goBack).not.toHaveBeenCalled();
  });
});
