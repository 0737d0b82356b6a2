import {render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {scannerGateway} from './scannerGateway';

jest.mock('../../services/logger');
jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(
    jest.fn(() => null),
    {
      getCameraPermissionStatus: jest.fn(),
      requestCameraPermission: jest.fn(),
    },
  ),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

function renderScanner(device) {
  const handlers = {onCodeScanned: jest.fn(), onStatusChange: jest.fn()};
  jest.mocked(useCameraDevice).mockReturnValue(device);
  render(<scannerGateway.QrScanner isActive isTorchOn {...handlers} />);
  return {...handlers, cameraProps: jest.mocked(Camera).mock.lastCall?.[0]};
}

describe('scannerGateway', () => {
  it.each([
    ['granted', true],
    ['not-determined', false],
    ['restricted', false],
  ])('maps the permission status "%s" to %s', (status, isGranted) => {
    jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue(status);

    expect(scannerGateway.hasPermission()).toBe(isGranted);
  });

  it('resolves a denied request to false', async () => {
    jest.mocked(Camera.requestCameraPermission).mockResolvedValue('denied');

    expect(await scannerGateway.requestPermission()).toBe(false);
  });

  it('reports the first readable code of a frame', () => {
    const {cameraProps, onCodeScanned} = renderScanner({hasTorch: true});

    cameraProps.codeScanner.onCodeScanned([
      {},
      {value: 'first'},
      {value: 'second'},
    ]);

    expect(onCodeScanned.mock.calls).toEqual([['first']]);
  });

  it('leaves the torch off on a device that has none', () => {
    expect(renderScanner({hasTorch: false}).cameraProps.torch).toBe('off');
  });

  it('reports a missing device as unavailable', () => {
    const {onStatusChange} = renderScanner(undefined);

    expect(onStatusChange).toHaveBeenCalledWith({
      isAvailable: false,
      hasTorch: false,
    });
  });

  it('reports a camera error as unavailable', () => {
    const {cameraProps, onStatusChange} = renderScanner({hasTorch: true});

    cameraProps.onError(new Error('device/camera-already-in-use'));

    expect(onStatusChange).toHaveBeenCalledWith({
      isAvailable: false,
      hasTorch: false,
    });
  });
});
