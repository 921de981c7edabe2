/**
 * Imitates the system's text size setting, which react-native-web lacks. Runs in the page. Every
 * text gets the full scale, because `maxFontSizeMultiplier` does not reach the DOM.
 */
export function scaleText(fontScale: number): void {
  const unscaledTexts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
  ].filter(element => !element.dataset.isScaled);
  const sizes = unscaledTexts.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}
