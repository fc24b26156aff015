interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  };
}

/**
 * Runs inside the page. Does what a phone's text size setting does, which the
 * web build lacks: text grows, as far as its props allow, and nothing else.
 */
export function enlargeText(scale: number): void {
  function allowedScale(element: HTMLElement): number {
    const key = Object.keys(element).find((name) =>
      name.startsWith('__reactFiber')
    );
    const own = key && (Reflect.get(element, key) as Fiber);
    let fiber = own ? own.return : null;
    for (
      ;
      fiber && !(fiber.stateNode instanceof Element);
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir="auto"], [dir="auto"] *, input, textarea):not([data-enlarged])'
  );
  const sized = [...texts].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, by: allowedScale(element) };
  });
  for (const { element, fontSize, lineHeight, by } of sized) {
    element.dataset.enlarged = '';
    element.style.fontSize = `${parseFloat(fontSize) * by}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
    }
  }
}
