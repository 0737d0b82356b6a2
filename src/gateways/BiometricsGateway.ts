export interface BiometricSensor {
  /** `biometrics` on Android, and on iOS unless `status` is `available`. */
  type: 'faceId' | 'touchId' | 'biometrics';
  status:
    'available' | 'notEnrolled' | 'noHardware' | 'lockedOut' | 'unavailable';
}

export interface BiometricsGateway {
  /** Never rejects. */
  getSensor(): Promise<BiometricSensor>;
  /**
   * Shows the system prompt, which falls back to the device passcode. Rejects with
   * `biometricsCancelled` or `biometricsFailed`.
   */
  authenticate(): Promise<void>;
}
