import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {ThemeScope} from '../../../components/ThemeScope';
import {SHEET_RADIUS} from '../../../constants/theme';
import {clusterLounges} from '../../../domain/lounges/loungeClusters';
import {fitCamera, zoomCamera} from '../../../domain/lounges/mapCamera';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {useMapCamera} from '../../../hooks/lounges/useMapCamera';
import type {Lounge} from '../../../models/lounge';
import {describeCluster, formatClusterLabel} from '../clusterLabels';
import {LoungeSheet} from './LoungeSheet';
import {MapHeader} from './MapHeader';
import {ZoomButtons} from './ZoomButtons';

const SHEET_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = 62;

interface LoungeMapProps {
  lounges: Lounge[];
  isOffline: boolean;
}

export function LoungeMap({lounges, isOffline}: LoungeMapProps): ReactNode {
  const {MapView, haptics} = useGateways();
  const {width, height} = useSafeAreaFrame();
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const sheetHeight = Math.round(height * SHEET_HEIGHT_RATIO);
  const size = useMemo(
    () => ({width, height: height - sheetHeight + SHEET_RADIUS}),
    [width, height, sheetHeight],
  );
  // Keeps pins and their labels clear of the header, the zoom buttons and the sheet.
  const padding = {
    top: headerBottom + 24,
    right: 92,
    bottom: SHEET_RADIUS + 52,
    left: 52,
  };
  const {camera, moveCamera, ...cameraProps} = useMapCamera(
    lounges,
    size,
    padding,
  );
  const clusters = useMemo(
    () => clusterLounges(lounges, camera.zoom),
    [lounges, camera.zoom],
  );
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  // A lounge pressed in the list has its pin highlighted, without filtering the list.
  const [locatedId, setLocatedId] = useState<string | null>(null);
  const highlightedIds = locatedId ? new Set([locatedId]) : selectedIds;

  function selectLounges(pinLounges: Lounge[]): void {
    haptics.triggerFeedback('selection');
    setSelectedIds(new Set(pinLounges.map(lounge => lounge.id)));
    setLocatedId(null);
    const fittedCamera = fitCamera(pinLounges, size, padding);
    const canSplit = clusterLounges(pinLounges, fittedCamera.zoom).length > 1;
    if (canSplit) {
      moveCamera(fittedCamera);
    }
  }

  function locateLounge(lounge: Lounge): void {
    setLocatedId(lounge.id);
    moveCamera(fitCamera([lounge], size, padding));
  }

  function clearSelection(): void {
    setSelectedIds(new Set());
    setLocatedId(null);
    moveCamera(fitCamera(lounges, size, padding));
  }

  const markers = clusters.map(cluster => ({
    id: cluster.id,
    coordinate: cluster.coordinate,
    count: cluster.lounges.length,
    label: formatClusterLabel(cluster.lounges),
    accessibilityLabel: describeCluster(cluster.lounges),
    isSelected: cluster.lounges.some(lounge => highlightedIds.has(lounge.id)),
    onPress: () => selectLounges(cluster.lounges),
  }));

  return (
    <View className="flex-1 bg-surface">
      <ThemeScope scheme="dark">
        <MapView size={size} markers={markers} {...cameraProps} />
        <MapHeader isOffline={isOffline} />
        <ZoomButtons
          zoom={camera.zoom}
          onZoom={zoomDelta =>
            moveCamera(zoomCamera(camera, zoomDelta, {x: 0, y: 0}))
          }
        />
      </ThemeScope>
      <LoungeSheet
        lounges={lounges}
        selectedLounges={lounges.filter(lounge => selectedIds.has(lounge.id))}
        canClearSelection={markers.some(marker => marker.isSelected)}
        collapsedHeight={sheetHeight}
        expandedHeight={height - headerBottom}
        onLocate={locateLounge}
        onClearSelection={clearSelection}
      />
    </View>
  );
}
