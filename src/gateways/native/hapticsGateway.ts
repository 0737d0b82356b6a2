import {trigger} from 'react-native-haptic-feedback';
import type {HapticsGateway} from '../HapticsGateway';

const NATIVE_FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const hapticsGateway: HapticsGateway = {
  triggerFeedback: feedback => trigger(NATIVE_FEEDBACK_TYPES[feedback]),
};
