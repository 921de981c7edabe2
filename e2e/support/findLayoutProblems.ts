/**
 * Lists clipped text and small touch targets under `root`. Runs in the page, so it can use nothing
 * outside its own body. The user's text may end in an ellipsis; the app's own, `appTexts`, may not.
 */
export function findLayoutProblems(root: Element, appTexts: string[]): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1.5;
  const TARGET_SELECTOR =
    'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

  function isShown(element: Element): boolean {
    return element.checkVisibility() && !element.closest('svg, [data-system-ui], .date-picker');
  }

  function getRange(node: Node, start = 0, end = node.textContent?.length ?? 0): Range {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  /** Returns whether an ancestor that cannot scroll in that direction cuts off part of `box`. */
  function isClipped(element: Element, box: DOMRect): boolean {
    let canScrollX = false;
    let canScrollY = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      const isOutsideX = box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      const isOutsideY = box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
      canScrollX ||= overflowX === 'auto' || overflowX === 'scroll';
      canScrollY ||= overflowY === 'auto' || overflowY === 'scroll';
      if (
        (overflowX === 'hidden' && isOutsideX && !canScrollX) ||
        (overflowY === 'hidden' && isOutsideY && !canScrollY)
      ) {
        return true;
      }
    }
    return false;
  }

  function findTextProblem(node: Node, element: Element): string | null {
    const text = node.textContent ?? '';
    const block = element.closest('div, h1, h2, h3') ?? element;
    const { textOverflow, webkitLineClamp } = getComputedStyle(block);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') {
      const isTruncated =
        block.scrollWidth > block.clientWidth || block.scrollHeight > block.clientHeight * 1.4;
      return isTruncated && appTexts.includes(text) ? 'truncated' : null;
    }
    if (isClipped(block, block.getBoundingClientRect())) {
      return 'clipped';
    }
    if (block.scrollWidth > block.clientWidth + TOLERANCE) {
      return 'overflowing';
    }
    const hasSplitWord = [...text.matchAll(/(?<!\S)\p{L}{2,16}(?!\S)/gu)].some(
      ({ 0: word, index }) =>
        getRange(node, index, index + word.length).getClientRects().length > 1,
    );
    return hasSplitWord ? 'split inside a word' : null;
  }

  const problems: string[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const problem =
      isShown(element) && !element.closest('textarea') && findTextProblem(node, element);
    if (problem) {
      problems.push(`Text is ${problem}: "${node.textContent}"`);
    }
  }
  for (const target of root.querySelectorAll<HTMLElement>(TARGET_SELECTOR)) {
    const { offsetWidth: width, offsetHeight: height } = target;
    if (isShown(target) && Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`Target is ${width}x${height}: "${target.ariaLabel ?? target.textContent}"`);
    }
  }
  return [...new Set(problems)];
}
