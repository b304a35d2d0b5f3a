import type { Page } from '@playwright/test';

import { expect } from './fixtures';

const startingWith = (text) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![\\p{L}\\d])`, 'u');

/** The app as a person works it: by the words on the screen. Lengths are typed as given, units and all. */
export function drive(page: Page) {
  /** The sheet on top if there is one, or else the screen on show. */
  const top = () => page.getByRole('dialog').or(page.getByRole('main')).last();
  const button = (name) =>
    top()
      .getByRole('button', { name: startingWith(name) })
      .first();
  const exactButton = (name) => top().getByRole('button', { name, exact: true });
  const field = (label) => top().getByRole('textbox', { name: label, exact: true });
  const text = (words) => top().getByText(words).filter({ visible: true }).first();
  const toast = () => page.getByRole('status').last();
  const heading = (name) => page.getByRole('heading', { level: 1, name, exact: true });

  const press = (name) => button(name).click();
  const choose = (name) => top().getByRole('radio', { name, exact: true }).click();
  const tab = (name) => page.getByRole('tab', { name }).click();
  const save = () => exactButton('Save').click();

  async function fill(fields) {
    for (const [label, value] of Object.entries(fields)) await field(label).fill(String(value));
  }

  /** A tab's own list, whatever that tab was left showing. */
  async function home(name) {
    await tab(name);
    if (!(await heading(name).isVisible())) await tab(name);
    await expect(heading(name)).toBeVisible();
  }

  async function open(tabName, rowName) {
    await home(tabName);
    await press(rowName);
    await expect(heading(rowName)).toBeVisible();
  }

  async function pick(fieldName, rowName) {
    await press(`${fieldName},`);
    await page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name: startingWith(rowName) })
      .first()
      .click();
  }

  /** Answers the question that is being asked, or picks from the menu. */
  const answer = (label) =>
    page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name: startingWith(label) })
      .click();

  /** Moves real fingers in a straight line, each from its first place to its second. */
  async function drag(from, to) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const at = (share) =>
      from.map(({ x, y }, id) => ({ id, x: x + (to[id].x - x) * share, y: y + (to[id].y - y) * share }));
    await touch('touchStart', at(0));
    for (let step = 1; step <= 10; step++) await touch('touchMove', at(step / 10));
    // A finger that rests before it lifts does not fling.
    await page.waitForTimeout(100);
    await touch('touchEnd', []);
    await session.detach();
  }

  return {
    drag,
    ...{ top, button, field, text, toast, heading, press, choose, tab, home, open, save, fill, pick, answer },

    /** The row of a list, by the words it starts with. */
    row: button,

    async start(units?: 'Metric' | 'Imperial') {
      await page.goto('/');
      await expect(button('Total panels')).toBeVisible();
      if (!units) return;
      await press('Settings');
      await choose(units);
      await expect(top().getByRole('radio', { name: units })).toBeChecked();
      await press('Back');
    },

    async menu(item) {
      await press('More actions');
      await answer(item);
    },

    /** Ends on the project's screen. */
    async addProject(name, { type = 'Mainsail', ...fields } = {}) {
      await home('Projects');
      await press('Add project');
      await fill({ Name: name, ...fields });
      await choose(type);
      await save();
      await expect(heading(name)).toBeVisible();
    },

    /** Ends on the Cloth list. */
    async addRoll(label, width, length, fields = {}) {
      await home('Cloth');
      await press('Add roll');
      await fill({ Label: label, Width: width, 'Original length': length, ...fields });
      await save();
      await expect(button(label)).toBeVisible();
    },

    /** From the project's screen, and back to it. */
    async addPanel(width, length, { roll = null, ...fields } = {}) {
      await press('Add panel');
      await expect(field('Code')).not.toHaveValue('');
      await fill({ Width: width, Length: length, ...fields });
      if (roll) await pick('Roll', roll);
      await save();
      await expect(heading('New panel')).toBeHidden();
    },

    /** A real drag with a finger: right advances and left reverts. */
    async swipe(rowName, direction: 'left' | 'right') {
      await button(rowName).click({ trial: true });
      const box = await button(rowName).boundingBox();
      const sign = direction === 'right' ? 1 : -1;
      const [x, y] = [box.x + box.width / 2 - 60 * sign, box.y + box.height / 2];
      await drag([{ x, y }], [{ x: x + 150 * sign, y }]);
    },
  };
}
