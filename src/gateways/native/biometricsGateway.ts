import {t} from 'i18next';
import ReactNativeBiometrics, {
  type BiometryType,
} from 'react-native-biometrics';
import {AppError} from '../../models/appError';
import {logWarning} from '../../services/logger';
import type {BiometricSensor, BiometricsGateway} from '../BiometricsGateway';

const SENSOR_TYPES: Record<BiometryType, BiometricSensor['type']> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
};

// Android reports a constant's name. iOS reports the description of an LAError:
// -5 passcodeNotSet, -7 biometryNotEnrolled, -8 biometryLockout.
const STATUS_PATTERNS: {pattern: RegExp; status: BiometricSensor['status']}[] =
  [
    {pattern: /NONE_ENROLLED|Code=-[57]\b/, status: 'notEnrolled'},
    {pattern: /NO_HARDWARE/, status: 'noHardware'},
    {pattern: /Code=-8\b/, status: 'lockedOut'},
  ];
// LAError.systemCancel: the app left the foreground during the prompt.
const SYSTEM_CANCEL_PATTERN = /Code=-4\b/;

async function readSensor(): Promise<BiometricSensor> {
  const {
    available,
    biometryType,
    error = '',
  } = await new ReactNativeBiometrics().isSensorAvailable();
  if (available && biometryType) {
    return {type: SENSOR_TYPES[biometryType], status: 'available'};
  }
  const match = STATUS_PATTERNS.find(({pattern}) => pattern.test(error));
  return {type: 'biometrics', status: match?.status ?? 'unavailable'};
}

function throwPromptError(error: unknown): never {
  throw new AppError(
    SYSTEM_CANCEL_PATTERN.test(String(error))
      ? 'biometricsCancelled'
      : 'biometricsFailed',
    `simplePrompt failed: ${error}`,
  );
}

export const biometricsGateway: BiometricsGateway = {
  async getSensor() {
    try {
      return await readSensor();
    } catch (error) {
      logWarning('isSensorAvailable failed', error);
      return {type: 'biometrics', status: 'unavailable'};
    }
  },

  async authenticate() {
    const {success} = await new ReactNativeBiometrics({
      allowDeviceCredentials: true,
    })
      .simplePrompt({
        promptMessage: t('lock:prompt.unlock'),
        fallbackPromptMessage: t('lock:prompt.usePasscode'),
        cancelButtonText: t('actions.cancel'),
      })
      .catch(throwPromptError);
    if (!success) {
      throw new AppError('biometricsCancelled', 'simplePrompt was cancelled');
    }
  },
};
