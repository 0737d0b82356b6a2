import type {ScannerGateway} from '../ScannerGateway';

export const scannerGateway: ScannerGateway = {};
