import type {NotificationTarget} from '../models/notification';
import type {NotificationGateway} from './NotificationGateway';

interface PressBuffer extends Pick<NotificationGateway, 'onPress'> {
  emitPress: (target: NotificationTarget) => void;
  clearPress: () => void;
}

/** Holds the latest press until there is a listener: the app may be launching or locked. */
export function createPressBuffer(): PressBuffer {
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;

  function flushPress(): void {
    if (listener && pendingTarget) {
      const target = pendingTarget;
      pendingTarget = undefined;
      listener(target);
    }
  }

  return {
    emitPress(target) {
      pendingTarget = target;
      flushPress();
    },
    clearPress() {
      pendingTarget = undefined;
    },
    onPress(newListener) {
      listener = newListener;
      flushPress();
      return () => {
        listener = undefined;
      };
    },
  };
}
