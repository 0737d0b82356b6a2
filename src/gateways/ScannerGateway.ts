export type ScannerGateway = object;
