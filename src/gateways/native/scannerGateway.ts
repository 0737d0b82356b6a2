import {Camera} from 'react-native-vision-camera';
import type {ScannerGateway} from '../ScannerGateway';
import {NativeQrScanner} from './NativeQrScanner';

export const scannerGateway: ScannerGateway = {
  // Android reports "denied" before the first prompt too, so only a request can confirm a refusal.
  hasPermission: () => Camera.getCameraPermissionStatus() === 'granted',
  requestPermission: async () =>
    (await Camera.requestCameraPermission()) === 'granted',
  QrScanner: NativeQrScanner,
};
