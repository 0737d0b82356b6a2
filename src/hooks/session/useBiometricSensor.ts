import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BiometricSensor} from '../../gateways/BiometricsGateway';
import {useGateways} from '../app/useAppDependencies';

interface SensorDescription {
  status: BiometricSensor['status'];
  /** The phone's own term, for use inside a sentence. */
  name: string;
  icon: 'faceScan' | 'fingerprint';
}

/** Returns null until the phone has answered, and reads again on return from Settings. */
export function useBiometricSensor(): SensorDescription | null {
  const {t} = useTranslation('lock');
  const {biometrics} = useGateways();
  const [sensor, setSensor] = useState<BiometricSensor | null>(null);

  useEffect(() => {
    function readSensor(): void {
      biometrics.getSensor().then(setSensor);
    }
    readSensor();
    return focusManager.subscribe(readSensor);
  }, [biometrics]);

  return (
    sensor && {
      status: sensor.status,
      name: t(`sensorNames.${sensor.type}`),
      icon: sensor.type === 'faceId' ? 'faceScan' : 'fingerprint',
    }
  );
}
