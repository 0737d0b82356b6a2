import {trigger} from 'react-native-haptic-feedback';
import {hapticsGateway} from './hapticsGateway';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

describe('hapticsGateway', () => {
  it.each([
    ['selection', 'selection'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ] as const)('maps %s to %s', (feedback, expectedType) => {
    hapticsGateway.triggerFeedback(feedback);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });
});
