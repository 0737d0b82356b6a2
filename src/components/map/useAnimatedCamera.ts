import {useEffect, useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {CAMERA_ANIMATION_MS} from '../../constants/map';
import {
  translateCamera,
  zoomCamera,
  type MapCamera,
} from '../../domain/lounges/mapCamera';
import type {MapViewProps} from '../../gateways/MapView';

const TIMING = {
  duration: CAMERA_ANIMATION_MS,
  easing: Easing.out(Easing.cubic),
};
// A cubic ease-out starts at three times its mean speed, so a fling continues at the release velocity.
const FLING_SECONDS = CAMERA_ANIMATION_MS / 1000 / 3;
// Without a limit, quick presses on two different pins count as a double tap.
const DOUBLE_TAP_MAX_DISTANCE_PT = 32;

/** Returns a camera on the UI thread that follows `targetCamera`, pans, pinches and double taps. */
export function useAnimatedCamera({
  size: {width, height},
  targetCamera,
  onCameraChange,
}: MapViewProps): {camera: SharedValue<MapCamera>; gesture: ComposedGesture} {
  const camera = useSharedValue(targetCamera);

  useEffect(() => {
    camera.set(withTiming(targetCamera, TIMING));
  }, [camera, targetCamera]);

  const gesture = useMemo(() => {
    function zoomAtPoint(zoomDelta: number, x: number, y: number): MapCamera {
      'worklet';
      return zoomCamera(camera.get(), zoomDelta, {
        x: x - width / 2,
        y: y - height / 2,
      });
    }

    function finishGesture(finalCamera: MapCamera): void {
      'worklet';
      camera.set(withTiming(finalCamera, TIMING));
      scheduleOnRN(onCameraChange, finalCamera);
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        camera.set(translateCamera(camera.get(), {x: changeX, y: changeY}));
      })
      .onEnd(({velocityX, velocityY}) => {
        finishGesture(
          translateCamera(camera.get(), {
            x: velocityX * FLING_SECONDS,
            y: velocityY * FLING_SECONDS,
          }),
        );
      });
    const pinch = Gesture.Pinch()
      .onChange(({scaleChange, focalX, focalY}) => {
        camera.set(zoomAtPoint(Math.log2(scaleChange), focalX, focalY));
      })
      .onEnd(() => {
        finishGesture(camera.get());
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE_PT)
      .onEnd(({x, y}) => {
        finishGesture(zoomAtPoint(1, x, y));
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
  }, [camera, width, height, onCameraChange]);

  return {camera, gesture};
}
