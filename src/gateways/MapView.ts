import type {MapCamera} from '../domain/lounges/mapCamera';
import type {Coordinate, Size} from '../domain/lounges/projection';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  count: number;
  /** Drawn under the pin. It may be empty. */
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export interface MapViewProps {
  size: Size;
  /** The initial camera. The map animates to each new object that it receives. */
  targetCamera: MapCamera;
  markers: MapMarker[];
  /** Reports where a gesture left the camera. */
  onCameraChange: (camera: MapCamera) => void;
}
