import type {ScannerGateway} from '../../src/gateways/ScannerGateway';
import type {DeviceStorage} from './fakeState';

export type FakeScannerGateway = ScannerGateway;

export function createFakeScannerGateway(
  deviceStorage: DeviceStorage,
): FakeScannerGateway {
  return {deviceStorage};
}
