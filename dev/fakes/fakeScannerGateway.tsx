import {useEffect, type ReactNode} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {
  QrScannerProps,
  ScannerGateway,
} from '../../src/gateways/ScannerGateway';
import {createFakeState, type DeviceStorage} from './fakeState';
import {FakeViewfinder} from './FakeViewfinder';

interface FakeScannerState {
  /** A request grants an `undetermined` permission. */
  permission: 'undetermined' | 'granted' | 'denied';
  isCameraAvailable: boolean;
}

export interface FakeScannerGateway extends ScannerGateway {
  state: StoreApi<FakeScannerState>;
  /** Delivers one camera frame that contains `code`. */
  scanCode(code: string): void;
}

export function createFakeScannerGateway(
  deviceStorage: DeviceStorage,
): FakeScannerGateway {
  const state = createFakeState<FakeScannerState>(deviceStorage, 'scanner', {
    permission: 'undetermined',
    isCameraAvailable: true,
  });
  const listeners = new Set<(code: string) => void>();

  function scanCode(code: string): void {
    [...listeners].forEach(listener => listener(code));
  }

  function hasPermission(): boolean {
    return state.getState().permission === 'granted';
  }

  async function requestPermission(): Promise<boolean> {
    if (state.getState().permission === 'undetermined') {
      state.setState({permission: 'granted'});
    }
    return hasPermission();
  }

  function QrScanner({
    isActive,
    isTorchOn,
    onCodeScanned,
    onStatusChange,
  }: QrScannerProps): ReactNode {
    const {isCameraAvailable} = useStore(state);

    useEffect(() => {
      onStatusChange({
        isAvailable: isCameraAvailable,
        hasTorch: isCameraAvailable,
      });
    }, [isCameraAvailable, onStatusChange]);

    useEffect(() => {
      if (isActive) {
        listeners.add(onCodeScanned);
      }
      return () => {
        listeners.delete(onCodeScanned);
      };
    }, [isActive, onCodeScanned]);

    return (
      isCameraAvailable && (
        <FakeViewfinder isTorchOn={isTorchOn} onCodeSelect={scanCode} />
      )
    );
  }

  return {state, scanCode, hasPermission, requestPermission, QrScanner};
}
