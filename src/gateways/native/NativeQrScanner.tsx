import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import {logWarning} from '../../services/logger';
import type {CameraStatus, QrScannerProps} from '../ScannerGateway';

const UNAVAILABLE_STATUS: CameraStatus = {isAvailable: false, hasTorch: false};

export function NativeQrScanner({
  isActive,
  isTorchOn,
  onCodeScanned,
  onStatusChange,
}: QrScannerProps): ReactNode {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const value = codes.find(code => code.value)?.value;
      if (value) {
        onCodeScanned(value);
      }
    },
  });

  useEffect(() => {
    if (!device) {
      onStatusChange(UNAVAILABLE_STATUS);
    }
  }, [device, onStatusChange]);

  function handleError(error: Error): void {
    logWarning('Camera failed', error);
    onStatusChange(UNAVAILABLE_STATUS);
  }

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onStarted={() =>
        onStatusChange({isAvailable: true, hasTorch: device.hasTorch})
      }
      onError={handleError}
    />
  );
}
