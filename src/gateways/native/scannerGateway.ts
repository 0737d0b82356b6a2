import {Camera} from 'react-native-vision-camera';
import type {ScannerGateway} from '../ScannerGateway';
import {NativeQrScanner} from './NativeQrScanner';

// Use the library only inside functions, so that Metro loads it when Door Scan opens. On Android it
// reads the camera list once, when it loads, and that list is still empty at launch.
export const scannerGateway: ScannerGateway = {
  // Android reports "denied" before the first prompt too, so only a request can confirm a refusal.
  hasPermission: () => Camera.getCameraPermissionStatus() === 'granted',
  requestPermission: async () =>
    (await Camera.requestCameraPermission()) === 'granted',
  QrScanner: NativeQrScanner,
};
