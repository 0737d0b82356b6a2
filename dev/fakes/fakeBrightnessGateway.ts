import type {BrightnessGateway} from '../../src/gateways/BrightnessGateway';

export interface FakeBrightnessGateway extends BrightnessGateway {
  isMaximized: boolean;
}

export function createFakeBrightnessGateway(): FakeBrightnessGateway {
  const gateway: FakeBrightnessGateway = {
    isMaximized: false,
    async maximizeBrightness() {
      gateway.isMaximized = true;
    },
    async restoreBrightness() {
      gateway.isMaximized = false;
    },
  };
  return gateway;
}
