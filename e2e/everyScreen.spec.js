const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./support');
const { tour } = require('./tour');

test.describe.configure({ timeout: 400000 });

/** Doubles text as a phone's setting does, except where the app limits the scale on a phone too. */
function doubleTextSize() {
  const texts = [...document.querySelectorAll('[dir], input, textarea')].filter(
    (element) => !element.closest('[aria-hidden=true], svg'),
  );
  const sizes = texts
    .map((element) => [element, getComputedStyle(element)])
    .map(([element, { fontSize, lineHeight }]) => [element, fontSize, lineHeight]);
  for (const [element, fontSize, lineHeight] of sizes) {
    const scale = Number(element.dataset.maxScale ?? 2);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** The texts that spill out of their control or out of the window, or are cut off by a box. */
function findClippedTexts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const clipped = [];
  while (walker.nextNode()) {
    const { parentElement: element, textContent } = walker.currentNode;
    const isMeantToEnd = (style) =>
      style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (
      !textContent.trim() ||
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest('[aria-hidden=true], textarea, [data-testid^="map-"]')
    )
      continue;
    if (isMeantToEnd(getComputedStyle(element))) continue;
    // Word by word, because the space at the end of a line may hang over the edge.
    const words = [...textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      return range.getBoundingClientRect();
    });
    let scrollsDown = false;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto') break;
      scrollsDown ||= overflowY === 'auto';
      if (overflowX !== 'hidden' && !box.role && box !== document.body) continue;
      const edge = box.getBoundingClientRect();
      const sideways = words.some((ink) => ink.left < edge.left - 1 || ink.right > edge.right + 1);
      const upOrDown =
        !scrollsDown && words.some((ink) => ink.top < edge.top - 4 || ink.bottom > edge.bottom + 4);
      if (edge.height && (sideways || upOrDown)) {
        clipped.push(textContent);
        break;
      }
    }
  }
  return clipped;
}

test('axe finds no serious fault on any screen, and no screen reaches for another origin', async ({
  page,
  outsideRequests,
}) => {
  const faults = [];
  await tour(page, 'en', async (stop) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    faults.push(...grave.map(({ id, nodes }) => `${stop}: ${id}: ${nodes[0].html.slice(0, 160)}`));
  });
  expect(faults).toEqual([]);
  expect(outsideRequests).toEqual([]);
});

for (const language of ['en', 'fr', 'es']) {
  test(`nothing is clipped at 320 px in ${language}, with text at 100% or 200%`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const clipped = [];
    await tour(page, language, async (stop) => {
      clipped.push(...(await page.evaluate(findClippedTexts)).map((words) => `${stop}: ${words}`));
      await page.evaluate(doubleTextSize);
      await page.waitForTimeout(150);
      clipped.push(
        ...(await page.evaluate(findClippedTexts)).map((words) => `${stop} at 200%: ${words}`),
      );
      if (process.env.SCREENSHOT_DIR)
        await page.screenshot({
          path: `${process.env.SCREENSHOT_DIR}/${language} ${stop} 200.png`,
        });
    });
    expect(clipped).toEqual([]);
  });
}
