import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {StackHeader} from '../../../components/layout/StackHeader';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import type {CameraStatus} from '../../../gateways/ScannerGateway';
import {useAction} from '../../../hooks/app/useAction';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {useIsScreenActive} from '../../../hooks/app/useIsScreenActive';
import {useCameraPermission} from '../../../hooks/checkIn/useCameraPermission';
import {usePassScan} from '../../../hooks/checkIn/usePassScan';
import {CameraPrompt} from './CameraPrompt';
import {GatheringSelector} from './GatheringSelector';
import {ScanPanel} from './ScanPanel';
import {ViewfinderFrame} from './ViewfinderFrame';

const INITIAL_CAMERA_STATUS: CameraStatus = {
  isAvailable: true,
  hasTorch: false,
};

interface PassScannerProps {
  summaries: GatheringSummary[];
  defaultSummary: GatheringSummary;
}

export function PassScanner({
  summaries,
  defaultSummary,
}: PassScannerProps): ReactNode {
  const {t} = useTranslation('checkIn');
  const {scanner, links} = useGateways();
  const isScreenActive = useIsScreenActive();
  const {permission, requestPermission} = useCameraPermission();
  const settingsAction = useAction(links.openSettings);
  const [cameraStatus, setCameraStatus] = useState(INITIAL_CAMERA_STATUS);
  const [restartCount, setRestartCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [selectedId, setSelectedId] = useState(defaultSummary.gathering.id);
  const summary =
    summaries.find(({gathering}) => gathering.id === selectedId) ??
    defaultSummary;
  const {scan, submitCode, resetScan} = usePassScan(summary.gathering.id);

  const isPermitted = permission === 'granted';
  const promptReason = isPermitted ? 'unavailable' : permission;
  const promptActions = {
    undetermined: requestPermission,
    denied: settingsAction.run,
    unavailable: () => setRestartCount(restartCount + 1),
  };

  function selectGathering(gatheringId: string): void {
    setSelectedId(gatheringId);
    resetScan();
  }

  return (
    <View className="flex-1 bg-background">
      {isPermitted && (
        <scanner.QrScanner
          key={restartCount}
          isActive={isScreenActive}
          isTorchOn={isTorchOn}
          onCodeScanned={submitCode}
          onStatusChange={setCameraStatus}
        />
      )}
      <View>
        {/* Keeps the header legible over a bright picture. */}
        <View className="absolute inset-0 rounded-b-sheet bg-background opacity-70" />
        <StackHeader
          title={t('title')}
          action={
            cameraStatus.hasTorch && (
              <IconButton
                icon="flash"
                variant={isTorchOn ? 'filled' : 'outlined'}
                label={isTorchOn ? t('torchOff') : t('torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        <View className="px-5 pb-4">
          <GatheringSelector
            summaries={summaries}
            selectedSummary={summary}
            onSelect={selectGathering}
          />
        </View>
      </View>
      {isPermitted && cameraStatus.isAvailable ? (
        <>
          <ViewfinderFrame isScanning={scan.outcome === 'idle'} />
          <ScanPanel
            gathering={summary.gathering}
            scan={scan}
            onReset={resetScan}
          />
        </>
      ) : (
        <CameraPrompt
          reason={promptReason}
          gatheringId={summary.gathering.id}
          onResolve={promptActions[promptReason]}
        />
      )}
    </View>
  );
}
