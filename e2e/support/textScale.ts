import type {Page} from '@playwright/test';

/** Simulates the phone's text size setting, which react-native-web does not implement. */
export function setTextScale(page: Page, textScale: number) {
  return page.evaluate(async scale => {
    // react-native-web drops these props, so they are read from the React tree.
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      // React alternates between two fibers; the current one holds the element's props.
      const props = element[fiberKey.replace('Fiber', 'Props')];
      const hostFiber = element[fiberKey];
      const currentFiber =
        hostFiber.memoizedProps === props ? hostFiber : hostFiber.alternate;
      for (let fiber = currentFiber; fiber; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    window.setFontScale(scale);
    // React renders the change in the next frame.
    await new Promise(requestAnimationFrame);

    // Animations override inline styles without changing them, and can be cancelled.
    document
      .getAnimations()
      .filter(animation => animation.id === 'textScale')
      .forEach(animation => animation.cancel());
    if (scale === 1) {
      return;
    }
    for (const element of document.querySelectorAll(
      '[style*="font-size"]:not(svg *)',
    )) {
      const elementScale = Math.min(scale, getMaxScale(element));
      const {fontSize, lineHeight} = element.style;
      const scaledStyle = {
        fontSize: `${parseFloat(fontSize) * elementScale}px`,
        lineHeight: lineHeight
          ? `${parseFloat(lineHeight) * elementScale}px`
          : 'normal',
      };
      element.animate([scaledStyle], {id: 'textScale', fill: 'forwards'});
    }
  }, textScale);
}
