import AxeBuilder from '@axe-core/playwright';

import { expect } from '../fixtures';

/** Axe would let large text off with 4.5:1, and at 200% all text is large. */
const SEVEN_TO_ONE = { contrastRatio: { large: { expected: 7 } } };

/** Axe's rules include a name for every control. */
export async function violationsOn(page) {
  // Left alone, the builder sends axe to the page twice for every look, which takes longer than the look.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations, passes } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
      checks: { 'color-contrast-enhanced': { options: SEVEN_TO_ONE } },
    })
    .analyze();
  const judged = [...violations, ...passes].map(({ id }) => id);
  expect(judged, 'the rules that found something to judge').toContain('color-contrast-enhanced');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Controls under 48 pt, words under 14 pt, and words that spill out of their box or off the screen. */
export async function misfitsOn(page) {
  const { faults, letters, lettersShown } = await page.evaluate(measure);
  expect(lettersShown, 'letters on the screen').toBeGreaterThan(0);
  expect(letters, 'letters measured').toBeGreaterThanOrEqual(lettersShown);
  return faults;
}

/** Runs in the page. It finds words by their text nodes, so it does not depend on what a library wraps them in. */
function measure() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  const all = (selector) => [...top.querySelectorAll(selector)].filter(shown);
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const countLetters = (text) => text.replace(/\s/g, '').length;
  const ownLetters = (element) =>
    countLetters([...element.childNodes].map((node) => (node instanceof Text ? node.data : '')).join(''));
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

  const controls = all(
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  const texts = all(':not(textarea)').filter(ownLetters);
  const faults = [];

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`${name(control)} is ${width} × ${height}`);
  }
  // A zoomed diagram runs past its frame by design.
  for (const words of texts.filter((element) => element instanceof HTMLElement)) {
    const { left, right } = words.getBoundingClientRect();
    const offScreen = (left < -0.5 || right > innerWidth + 0.5) && !scrollsSideways(words);
    if (offScreen || words.scrollWidth > words.clientWidth + 1) faults.push(`${name(words)} spills`);
  }
  for (const words of [...texts, ...all('input, textarea')]) {
    const size = parseFloat(getComputedStyle(words).fontSize);
    if (size < 14) faults.push(`${name(words)} is set in ${size} pt`);
  }

  return {
    faults,
    letters: texts.reduce((sum, words) => sum + ownLetters(words), 0),
    lettersShown: countLetters(top.innerText),
  };
}
