// Stands in for the phone's text size setting, which a browser does not have.
import { Dimensions, type TextProps } from 'react-native';

/** react-native-web marks the outermost element of a `Text` or a `TextInput` with `dir`. */
const TEXT_SELECTOR = '#root [dir="auto"]';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Enlarges all text as a phone would, within each component's `maxFontSizeMultiplier`. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
      scaleText(element, fontScale);
  }).observe(document.body, { childList: true, characterData: true, subtree: true });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier,
    adjustsFontSizeToFit,
  } = readTextProps(element);
  if (!allowFontScaling) return;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  element.style.zoom = String(scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    element.style.zoom = String((scale * (element.clientWidth - 1)) / element.scrollWidth);
  }
}

/** react-native-web drops the scaling props, so they are read from React's tree. */
function readTextProps(element: HTMLElement): TextProps {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  // The components between this element and the next element above it are the text's own.
  for (
    let fiber = (hostFiber as Fiber).return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    const props = fiber.memoizedProps ?? {};
    if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
  }
  return {};
}
