import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import {createSerialQueue} from '../../services/serialQueue';
import type {BrightnessGateway} from '../BrightnessGateway';

const MAX_LEVEL = 1;
/** WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE */
const ANDROID_SYSTEM_LEVEL = -1;

/** Overrides the level of the app's window, which needs no permission. */
const androidBrightnessGateway: BrightnessGateway = {
  async maximizeBrightness() {
    await ScreenBrightness.setAppBrightness(MAX_LEVEL);
  },
  async restoreBrightness() {
    await ScreenBrightness.setAppBrightness(ANDROID_SYSTEM_LEVEL);
  },
};

// Calls run in order, or a quick restore and maximize would save MAX_LEVEL as the member's level.
const enqueueCall = createSerialQueue();
let savedLevel: number | null = null;

/** iOS has only the system's level, so it is saved and written back. */
const iosBrightnessGateway: BrightnessGateway = {
  maximizeBrightness: () =>
    enqueueCall(async () => {
      savedLevel ??= await ScreenBrightness.getBrightness();
      await ScreenBrightness.setBrightness(MAX_LEVEL);
    }),
  restoreBrightness: () =>
    enqueueCall(async () => {
      if (savedLevel !== null) {
        await ScreenBrightness.setBrightness(savedLevel);
        savedLevel = null;
      }
    }),
};

export const brightnessGateway: BrightnessGateway =
  Platform.OS === 'ios' ? iosBrightnessGateway : androidBrightnessGateway;
