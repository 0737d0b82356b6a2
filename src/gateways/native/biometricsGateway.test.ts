import {biometricsGateway} from './biometricsGateway';

const mockIsSensorAvailable = jest.fn();
const mockSimplePrompt = jest.fn();

jest.mock('react-native-biometrics', () =>
  jest.fn(options => ({
    isSensorAvailable: mockIsSensorAvailable,
    simplePrompt: () => mockSimplePrompt(options),
  })),
);

const describeIosError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "Description" UserInfo={}`;

describe('getSensor', () => {
  it.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
    ['Biometrics', 'biometrics'],
  ])('maps biometryType %s to %s', async (biometryType, type) => {
    mockIsSensorAvailable.mockResolvedValue({available: true, biometryType});

    expect(await biometricsGateway.getSensor()).toEqual({
      type,
      status: 'available',
    });
  });

  it.each([
    ['BIOMETRIC_ERROR_NONE_ENROLLED', 'notEnrolled'],
    ['BIOMETRIC_ERROR_NO_HARDWARE', 'noHardware'],
    ['BIOMETRIC_ERROR_HW_UNAVAILABLE', 'unavailable'],
    [undefined, 'unavailable'],
    [describeIosError(-5), 'notEnrolled'],
    [describeIosError(-6), 'unavailable'],
    [describeIosError(-7), 'notEnrolled'],
    [describeIosError(-8), 'lockedOut'],
  ])('maps error %s to %s', async (error, status) => {
    mockIsSensorAvailable.mockResolvedValue({available: false, error});

    expect(await biometricsGateway.getSensor()).toMatchObject({status});
  });
});

describe('authenticate', () => {
  it('allows the device passcode', async () => {
    mockSimplePrompt.mockResolvedValue({success: true});

    await biometricsGateway.authenticate();

    expect(mockSimplePrompt).toHaveBeenCalledWith({
      allowDeviceCredentials: true,
    });
  });

  it('rejects when the member cancels', async () => {
    mockSimplePrompt.mockResolvedValue({
      success: false,
      error: 'User cancellation',
    });

    await expect(biometricsGateway.authenticate()).rejects.toMatchObject({
      code: 'biometricsCancelled',
    });
  });

  it.each([
    [describeIosError(-4), 'biometricsCancelled'],
    [describeIosError(-5), 'biometricsFailed'],
    ['Too many attempts. Try again later.', 'biometricsFailed'],
  ])('maps rejection %s to %s', async (message, code) => {
    mockSimplePrompt.mockRejectedValue(new Error(message));

    await expect(biometricsGateway.authenticate()).rejects.toMatchObject({
      code,
    });
  });
});
