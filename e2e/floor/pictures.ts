const MOST_PICTURES = 4;

/** Lets a sheet finish rising. */
const SETTLE_MS = 250;

/** Runs in the page. What scrolls in the sheet on top, or else in the screen on show. */
function findScroller() {
  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  const top = [...document.querySelectorAll('[role=main], [role=dialog]')].findLast(shown);
  return [...top.querySelectorAll('div')].find(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) && element.scrollHeight > element.clientHeight,
  );
}

/** Runs in the page. False when only the room after the content is left. */
function scrollOn(scroller) {
  if (!scroller || scroller.scrollHeight - scroller.scrollTop - scroller.clientHeight < 100) return false;
  scroller.scrollTop += scroller.clientHeight - 24;
  return true;
}

/** Leaves `path.1.png`, and one more for each further screenful. */
export async function photograph(page, path) {
  await page.waitForTimeout(SETTLE_MS);
  const scroller = await page.evaluateHandle(findScroller);
  const start = await scroller.evaluate((element) => element?.scrollTop);
  for (let number = 1; number <= MOST_PICTURES; number++) {
    await page.screenshot({ path: `${path}.${number}.png` });
    if (!(await scroller.evaluate(scrollOn))) break;
  }
  await scroller.evaluate((element, top) => element?.scrollTo({ top }), start);
}
