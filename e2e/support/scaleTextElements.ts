import type { TextProps, TextStyle } from 'react-native';

type Fiber = {
  type: string | { displayName?: string } | null;
  memoizedProps: TextProps;
  alternate: Fiber | null;
  return: Fiber | null;
};

/**
 * Runs in the page. Multiplies the font size and line height of each `Text` and `TextInput` by
 * `fontScale`, within its `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 * react-native-web drops those props, so they are read from React's fibers.
 */
export function scaleTextElements(fontScale: number): void {
  const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';
  const DEFAULT_FONT_SIZE = 14;
  const SHRINK_FACTOR = 0.95;

  function getReactField<Value>(element: Element, prefix: string): Value | undefined {
    return Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
  }

  function getTextProps(element: Element): TextProps | undefined {
    const hostFiber = getReactField<Fiber>(element, '__reactFiber$');
    const isCurrent = hostFiber?.memoizedProps === getReactField(element, '__reactProps$');
    let fiber = (isCurrent ? hostFiber : hostFiber?.alternate)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (['Text', 'TextInput'].includes(fiber.type?.displayName ?? '')) return fiber.memoizedProps;
    }
    return undefined;
  }

  function isOverflowing({ scrollWidth, clientWidth, scrollHeight, clientHeight }: Element) {
    return scrollWidth > clientWidth || scrollHeight > clientHeight * 1.25;
  }

  function scaleElement(element: HTMLElement): void {
    const ownProps = getTextProps(element);
    if (!ownProps) return;
    const outerProps = element.tagName === 'SPAN' ? getTextProps(element.closest('[dir]')!) : {};
    const props = { ...outerProps, ...ownProps };
    const styles: unknown[] = [outerProps?.style, ownProps.style];
    const style: TextStyle = Object.assign({}, ...styles.flat(Infinity));

    function applyScale(scale: number): void {
      element.style.fontSize = `${(style.fontSize ?? DEFAULT_FONT_SIZE) * scale}px`;
      if (style.lineHeight) element.style.lineHeight = `${style.lineHeight * scale}px`;
    }

    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    let scale = Math.min(fontScale, maxScale || Infinity);
    const minScale = scale * (ownProps.adjustsFontSizeToFit ? (props.minimumFontScale ?? 0.25) : 1);
    applyScale(scale);
    while (scale > minScale && isOverflowing(element)) applyScale((scale *= SHRINK_FACTOR));
  }

  const observer = new MutationObserver((mutations) => {
    const isTextAffected = mutations.some(
      ({ type, target }) => type !== 'attributes' || (target as Element).matches(TEXT_SELECTOR),
    );
    if (isTextAffected) scaleAllElements();
  });

  function scaleAllElements(): void {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleElement);
    // Discards the mutations that the scaling itself caused.
    observer.takeRecords();
  }

  observer.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
  });
  window.addEventListener('resize', scaleAllElements);
}
