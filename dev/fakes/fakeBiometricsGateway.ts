import type {
  BiometricSensor,
  BiometricsGateway,
} from '../../src/gateways/BiometricsGateway';
import {AppError} from '../../src/models/appError';
import {createFakeState, type DeviceStorage} from './fakeState';

type PromptResult = 'success' | 'cancelled' | 'failed';

const ERROR_CODES = {
  cancelled: 'biometricsCancelled',
  failed: 'biometricsFailed',
};

export interface FakeBiometricsGateway extends BiometricsGateway {
  enrolBiometrics(type?: BiometricSensor['type']): void;
  removeBiometrics(): void;
  /** Sets the result of every later prompt. With nothing enrolled it is the passcode's result. */
  setPromptResult(promptResult: PromptResult): void;
  /** Counts the prompts since the app started. */
  getPromptCount(): number;
  /** Changes whenever the set of enrolled biometrics does. */
  getEnrolmentVersion(): number;
}

interface BiometricsState {
  sensor: BiometricSensor;
  promptResult: PromptResult;
  enrolmentVersion: number;
}

const UNENROLLED_SENSOR: BiometricSensor = {
  type: 'biometrics',
  status: 'notEnrolled',
};

export function createFakeBiometricsGateway(
  deviceStorage: DeviceStorage,
): FakeBiometricsGateway {
  const state = createFakeState<BiometricsState>(deviceStorage, 'biometrics', {
    sensor: UNENROLLED_SENSOR,
    promptResult: 'success',
    enrolmentVersion: 0,
  });
  let promptCount = 0;

  function setSensor(sensor: BiometricSensor): void {
    state.setState(({enrolmentVersion}) => ({
      sensor,
      enrolmentVersion: enrolmentVersion + 1,
    }));
  }

  return {
    getSensor: async () => state.getState().sensor,
    async authenticate() {
      promptCount += 1;
      const {promptResult} = state.getState();
      if (promptResult !== 'success') {
        throw new AppError(
          ERROR_CODES[promptResult],
          `promptResult is "${promptResult}"`,
        );
      }
    },
    enrolBiometrics: (type = 'faceId') =>
      setSensor({type, status: 'available'}),
    removeBiometrics: () => setSensor(UNENROLLED_SENSOR),
    setPromptResult: promptResult => state.setState({promptResult}),
    getPromptCount: () => promptCount,
    getEnrolmentVersion: () => state.getState().enrolmentVersion,
  };
}
