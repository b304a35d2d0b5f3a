import AxeBuilder from '@axe-core/playwright';

/** Axe would let large text off with 4.5:1, and at 200% all text is large. */
const SEVEN_TO_ONE = { contrastRatio: { large: { expected: 7 } } };

/** Axe's rules include a name for every control. */
export async function violationsOn(page) {
  // Left alone, the builder sends axe to the page twice for every look, which takes longer than the look.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
      checks: { 'color-contrast-enhanced': { options: SEVEN_TO_ONE } },
    })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Controls under 48 pt, words under 14 pt, and words that spill off the side of the screen. */
export const misfitsOn = (page) => page.evaluate(measure);

/** Runs in the page. */
function measure() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const faults = [];
  for (const control of top.querySelectorAll(
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 47.5)
      faults.push(`${name(control)} is ${width} × ${height}`);
  }
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  for (const words of top.querySelectorAll('[dir=auto]:not(input, textarea)')) {
    const { left, right } = words.getBoundingClientRect();
    const spills = left < -0.5 || right > innerWidth + 0.5 || words.scrollWidth > words.clientWidth + 1;
    if (shown(words) && words.clientWidth && spills && !scrollsSideways(words))
      faults.push(`${name(words)} spills`);
  }
  for (const words of top.querySelectorAll('[dir=auto], svg text')) {
    const size = parseFloat(getComputedStyle(words).fontSize);
    if (shown(words) && size < 14) faults.push(`${name(words)} is set in ${size} pt`);
  }
  return faults;
}
