import type { Page } from '@playwright/test';
import { waitForStableLayout } from './waitForStableLayout';

/** Runs in the page. Returns whether any text changed size. */
function resizeTexts(): boolean {
  const minFittedScale = 0.3;
  const fittingStep = 0.02;

  // react-native-web drops the sizing props, so they are read from React's tree.
  function findTextProps(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber$'),
    );
    let fiber = element[key]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (['Text', 'TextInput'].includes(fiber.type?.displayName)) {
        return fiber.memoizedProps;
      }
      fiber = fiber.return;
    }
  }

  // An animation overrides the styles that React has set, and leaves them in place.
  function setScale({ element, fontSize, lineHeight }, scale) {
    const multiply = size =>
      size === 'normal' ? size : `${parseFloat(size) * scale}px`;
    element.animate(
      { fontSize: multiply(fontSize), lineHeight: multiply(lineHeight) },
      { id: 'textSize', fill: 'forwards' },
    );
  }

  function isTruncated(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      range.getBoundingClientRect().width >
        element.getBoundingClientRect().width + 0.01 ||
      element.scrollHeight > element.clientHeight + 2
    );
  }

  const elements = [
    ...document.querySelectorAll('#root :is([dir], span, input, textarea)'),
  ].filter(findTextProps);
  // A page that the server renders has no phone.
  if (elements.length === 0) {
    return false;
  }
  const listFontSizes = () =>
    elements.map(element => getComputedStyle(element).fontSize).join();
  const previousFontSizes = listFontSizes();
  document
    .getAnimations()
    .filter(({ id }) => id === 'textSize')
    .forEach(animation => animation.cancel());

  const { fontScale } = window.phoneStore.getState();
  const texts = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = findTextProps(element);
    const maxScale =
      props.allowFontScaling === false
        ? 1
        : (props.maxFontSizeMultiplier ?? Infinity);
    return {
      element,
      fontSize,
      lineHeight,
      scale: Math.min(fontScale, maxScale),
      isFitted: props.adjustsFontSizeToFit,
    };
  });

  for (const text of texts.filter(({ scale }) => scale !== 1)) {
    setScale(text, text.scale);
  }
  for (const text of texts.filter(({ isFitted }) => isFitted)) {
    while (isTruncated(text.element) && text.scale > minFittedScale) {
      text.scale -= fittingStep;
      setScale(text, text.scale);
    }
  }
  return listFontSizes() !== previousFontSizes;
}

/**
 * Sizes the text on screen as a phone does: by `fontScale`, within
 * `maxFontSizeMultiplier`, and shrunk by `adjustsFontSizeToFit`.
 */
export async function applyPhoneTextSizes(page: Page): Promise<void> {
  if (await page.evaluate(resizeTexts)) {
    // The new layout can mount further rows.
    await waitForStableLayout(page);
    await page.evaluate(resizeTexts);
  }
}
