import type { Page } from '@playwright/test';

/** Runs in the page. Returns the visible text that leaves the screen, is cut off, breaks inside a word or overlaps. */
function findFaultsInPage() {
  const faults = new Set<string>();
  const boxes: { text: string; rect: DOMRect; layer: Element | null; node: Node }[] = [];
  const findAncestor = (element: Element | null, matches: (style: CSSStyleDeclaration) => boolean): Element | null =>
    !element || matches(getComputedStyle(element)) ? element : findAncestor(element.parentElement, matches);

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { textContent: text, parentElement: element } = node;
    if (
      !text.trim() ||
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest('[aria-hidden=true], [data-testid=dev-panel]')
    )
      continue;

    range.selectNodeContents(node);
    const rects = [...range.getClientRects()].filter((rect) => rect.width > 6);
    const scrollsSideways = findAncestor(element, (style) => style.overflowX === 'auto');
    if (!scrollsSideways && rects.some((rect) => rect.left < 0 || rect.right > innerWidth))
      faults.add(`off screen: ${text}`);
    const isClamped =
      getComputedStyle(element).overflow !== 'visible' && element.scrollHeight > element.clientHeight + 6;
    if (isClamped || element.scrollWidth > element.clientWidth + 1) faults.add(`cut off: ${text}`);
    for (const word of text.matchAll(/[\p{L}\d]{2,}/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1) faults.add(`broken word: ${word[0]}`);
    }
    const layer = findAncestor(element, (style) => style.overflow.includes('auto') || style.position === 'absolute');
    boxes.push(...rects.map((rect) => ({ text, rect, layer, node })));
  }

  boxes.forEach((first, index) => {
    for (const second of boxes.slice(index + 1)) {
      const sharedWidth = Math.min(first.rect.right, second.rect.right) - Math.max(first.rect.left, second.rect.left);
      const sharedHeight = Math.min(first.rect.bottom, second.rect.bottom) - Math.max(first.rect.top, second.rect.top);
      const isOverlap =
        first.node !== second.node && first.layer === second.layer && sharedWidth > 4 && sharedHeight > 6;
      if (isOverlap) faults.add(`overlap: ${first.text} / ${second.text}`);
    }
  });
  return [...faults];
}

export function listLayoutFaults(page: Page) {
  return page.evaluate(findFaultsInPage);
}
