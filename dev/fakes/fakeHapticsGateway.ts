import type {
  HapticFeedback,
  HapticsGateway,
} from '../../src/gateways/HapticsGateway';

export interface FakeHapticsGateway extends HapticsGateway {
  triggeredFeedback: HapticFeedback[];
}

export function createFakeHapticsGateway(): FakeHapticsGateway {
  const triggeredFeedback: HapticFeedback[] = [];
  return {
    triggeredFeedback,
    triggerFeedback: feedback => triggeredFeedback.push(feedback),
  };
}
