import { expect } from '../fixtures';

export async function enterSample(app) {
  await app.press('Explore a sample loft');
  await expect(app.text('Least cloth left')).toBeVisible();
}

/** A tab's list, which on a wide screen stands beside the screen on show. */
export const listOf = (page) => page.getByRole('complementary').or(page.getByRole('main')).first();

/** Searches first, because a list draws only the rows in view. */
export async function find(app, tab, name) {
  const list = listOf(app.top().page());
  await app.home(tab);
  await list.getByLabel(`Search ${tab.toLowerCase()}`).fill(name);
  await list.getByRole('button', { name }).first().click();
}

/** By its link, which is the same at every width. */
export async function addProject(app, name) {
  await app.top().page().goto('/projects/new');
  await app.fill({ Name: name });
  await app.save();
  await expect(app.heading(name)).toBeVisible();
}

/** Clears the view of a toast, unless it has already timed out. */
export const clearToast = (app) =>
  app
    .toast()
    .getByRole('button', { name: 'Dismiss' })
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));

export async function chooseFile(app, name, content, button = 'Choose a file') {
  const [chooser] = await Promise.all([app.top().page().waitForEvent('filechooser'), app.press(button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Keeps a job under way, by holding back the code that it needs until the result is called. */
export async function holdBack(page, script) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(`**/${script}-*.js`, (route) => promise.then(() => route.continue()));
  return resolve;
}
