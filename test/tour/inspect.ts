import AxeBuilder from '@axe-core/playwright';

/** Waits for calls, photos and animations to finish. */
export async function settle(page) {
  await page.waitForTimeout(100);
  await page.locator('[role=progressbar]:visible').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(300);
}

/** What axe finds against WCAG 2.2 AA, less what only a browser's keyboard needs. */
export async function findAccessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(-160)}`));
}

/** Words that run off the screen or have been broken across two lines for want of room. */
export function findCrampedWords(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const cramped = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { currentNode } = texts;
      const { textOverflow, webkitLineClamp } = getComputedStyle(currentNode.parentElement);
      const endsInDots = textOverflow === 'ellipsis' && webkitLineClamp === 'none';
      if (endsInDots || currentNode.parentElement.closest('[aria-hidden=true]')) continue;

      for (const word of currentNode.textContent.matchAll(/[[\p{L}\p{M}\p{N}]--\p{sc=Han}]+/gv)) {
        const range = new Range();
        range.setStart(currentNode, word.index);
        range.setEnd(currentNode, word.index + word[0].length);
        const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
        const isBroken = boxes.some((box) => box.top > boxes[0].top + box.height / 2);
        const isOutside = boxes.some((box) => box.left < 0 || box.right > innerWidth);
        if (isBroken || (isOutside && !scrollsSideways(currentNode.parentElement))) cramped.push(word[0]);
      }
    }
    return cramped;
  });
}
