export type HapticFeedback = 'selection' | 'success' | 'error';

export interface HapticsGateway {
  triggerFeedback(feedback: HapticFeedback): void;
}
