import {useState} from 'react';
import {
  fitCamera,
  type MapCamera,
  type MapPadding,
} from '../../domain/lounges/mapCamera';
import type {Coordinate, Size} from '../../domain/lounges/projection';

interface MapCameraControls {
  /** The last camera that the app requested. */
  targetCamera: MapCamera;
  /** Where the map is, or is moving to, after requests and gestures. */
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera) => void;
}

/** The camera fits `coordinates` at first and when the memoized `size` changes. */
export function useMapCamera(
  coordinates: Coordinate[],
  size: Size,
  padding: MapPadding,
): MapCameraControls {
  const [fittedSize, setFittedSize] = useState(size);
  const [targetCamera, setTargetCamera] = useState(() =>
    fitCamera(coordinates, size, padding),
  );
  const [camera, setCamera] = useState(targetCamera);

  function moveCamera(nextCamera: MapCamera): void {
    setTargetCamera(nextCamera);
    setCamera(nextCamera);
  }

  if (size !== fittedSize) {
    setFittedSize(size);
    moveCamera(fitCamera(coordinates, size, padding));
  }

  return {targetCamera, camera, onCameraChange: setCamera, moveCamera};
}
