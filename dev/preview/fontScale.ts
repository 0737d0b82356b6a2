import {Dimensions} from 'react-native';

/**
 * Returns a setter for the window's `fontScale`, which react-native-web always reports as 1.
 * Call it before the first render, so that its listener runs before those of the components.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
