type Fiber = { return: Fiber | null; memoizedProps: { maxFontSizeMultiplier?: number } | null };

/** Imitates the system's text size setting, which react-native-web lacks. Runs in the page. */
export function scaleText(fontScale: number): void {
  // react-native-web drops `maxFontSizeMultiplier`, so only the React tree has it.
  function getScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) {
        return Math.min(fontScale, maxScale);
      }
    }
    return fontScale;
  }

  const unscaledTexts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
  ].filter(element => !element.dataset.isScaled);
  const sizes = unscaledTexts.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getScale(element);
    element.dataset.isScaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
