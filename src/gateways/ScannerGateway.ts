import type {ComponentType} from 'react';

export interface CameraStatus {
  isAvailable: boolean;
  hasTorch: boolean;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code. */
  onCodeScanned: (code: string) => void;
  /** Called when the camera starts or fails. It must keep its identity between renders. */
  onStatusChange: (status: CameraStatus) => void;
}

export interface ScannerGateway {
  hasPermission(): boolean;
  /** Resolves to false without a prompt once the system has stopped asking. */
  requestPermission(): Promise<boolean>;
  /** The camera's picture. It fills its parent and requires the permission. */
  QrScanner: ComponentType<QrScannerProps>;
}
