import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { serve } from '../scripts/server.mjs';
import { writeServiceWorker } from '../scripts/service-worker.mjs';
import { expect, test as base } from './fixtures';
import { printedBy } from './printed';

/** Each test has a copy of the site on a server of its own, to stop or to replace. */
const test = base.extend({
  host: async ({}, use) => {
    const dir = fs.mkdtempSync(join(tmpdir(), 'sail-loft-site-'));
    fs.cpSync(process.env.WEB_DIR, dir, { recursive: true });
    const server = await serve(dir, 0);
    await use({ ...server, dir });
    server.close();
    fs.rmSync(dir, { recursive: true });
  },
  baseURL: ({ host }, use) => use(host.url),
});

const button = (page, name) => page.getByRole('button', { name });
const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });
const releaseOf = (page) => page.evaluate(() => document.documentElement.dataset.release ?? 'first');

async function firstVisit(persistent, path) {
  const page = await persistent.launch();
  await page.goto(path);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
}

async function expectSummary(page) {
  await button(page, 'Export PDF summary').tap();
  const paper = await printedBy(page, () => button(page, 'Everything').tap());
  await expect(paper.getByRole('heading', { name: 'Sloop main' })).toBeVisible();
}

/** Replaces the site with one in which every script has another name, as after a real change. */
async function publish(dir, release) {
  for (const name of fs.globSync('{sw.js,.sources}', { cwd: dir })) fs.rmSync(join(dir, name));
  const scripts = fs.globSync('_expo/**/*.js', { cwd: dir });
  const renamed = (text) =>
    scripts.reduce((result, path) => result.replaceAll(basename(path), `${release}-${basename(path)}`), text);
  for (const path of [...scripts, 'index.html']) {
    const text = renamed(fs.readFileSync(join(dir, path), 'utf8'));
    fs.rmSync(join(dir, path));
    fs.writeFileSync(
      join(dir, renamed(path)),
      text.replace(/^<html.*>$/m, `<html data-release="${release}">`),
    );
  }
  await writeServiceWorker(dir);
}

/** Returning to the app is what makes it look for a release. */
const returnToApp = (page) =>
  page.evaluate(async () => {
    const next = (target, name) => new Promise((done) => target.addEventListener(name, done));
    document.dispatchEvent(new Event('visibilitychange'));
    await next(navigator.serviceWorker, 'controllerchange');
    const worker = navigator.serviceWorker.controller;
    if (worker.state !== 'activated') await next(worker, 'statechange');
  });

test('the browser finds it installable, and it asks for persistent storage', async ({ persistent }) => {
  const page = await persistent.launch();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/');
  await page.waitForFunction(() => window.askedToPersist && navigator.serviceWorker.controller);
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Sail Loft', display: 'standalone' });
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('after one visit, all of it works with no server and no network', async ({ persistent, host }) => {
  await firstVisit(persistent, '/');
  await persistent.close();
  host.close();

  const page = await persistent.launch({ offline: true });
  await page.goto('/projects/new');
  await nameField(page).fill('Sloop main');
  await button(page, 'Save').tap();
  await expect(button(page, 'Add panel')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sloop main' })).toBeVisible();
  await page.goto('/tools/notes');
  await expect(page.getByRole('heading', { name: 'Hardware' })).toBeVisible();
  await page.goto('/settings');
  await expectSummary(page);
});

test('new releases leave an open form alone, and run from the next start', async ({ persistent, host }) => {
  test.slow();
  const page = await firstVisit(persistent, '/projects/new');
  await nameField(page).fill('Sloop main');
  for (const release of ['second', 'third']) {
    await publish(host.dir, release);
    await returnToApp(page);
  }
  await expect(nameField(page)).toHaveValue('Sloop main');
  await button(page, 'Save').tap();

  // The first release's lazy chunks are gone from the server by now.
  await page.getByRole('tab', { name: 'Loft' }).tap();
  await button(page, 'Settings').tap();
  await expectSummary(page);
  expect(await releaseOf(page)).toBe('first');

  await persistent.close();
  host.close();
  const restarted = await persistent.launch();
  await restarted.goto('/settings');
  expect(await releaseOf(restarted)).toBe('third');
  await expectSummary(restarted);
  await expect.poll(() => restarted.evaluate(() => caches.has('earlier-releases'))).toBe(false);
});

for (const [colorScheme, colour] of Object.entries({ light: 'rgb(247, 244, 236)', dark: 'rgb(10, 22, 34)' }))
  test(`the page is ${colorScheme} before any script has loaded`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('background-color', colour);
  });

test('sail-loft says when its port is taken', ({ host }) => {
  const { port } = new URL(host.url);
  const { status, stderr } = spawnSync(process.execPath, ['scripts/sail-loft.mjs', '--port', port]);
  expect(status).toBe(1);
  expect(String(stderr)).toContain(`Port ${port} is taken`);
});

test('the packed sail-loft serves the site with under 10 MB installed', async ({ host, request }) => {
  const dir = fs.mkdtempSync(join(tmpdir(), 'sail-loft-packed-'));
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --ignore-scripts --json', { stdio: 'pipe' }));
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  const installed = Object.keys(packages).filter((path) => path !== '' && !packages[path].dev);
  const paths = [...files.map(({ path }) => path), ...installed.flatMap((path) => fs.globSync(`${path}/**`))];
  const bytes = paths.reduce((total, path) => total + fs.statSync(path).size, 0);
  expect(bytes).toBeLessThan(10e6);

  for (const path of paths) fs.cpSync(path, join(dir, path), { recursive: true });
  const { port } = new URL(host.url);
  host.close();
  const command = spawn(process.execPath, [join(dir, 'scripts/sail-loft.mjs'), '--port', port]);
  try {
    const [said] = await Promise.race([once(command.stdout, 'data'), once(command.stderr, 'data')]);
    expect(String(said)).toContain(`Sail Loft is at ${host.url}`);
    expect(await (await request.get('/cloth')).text()).toContain('<title>Sail Loft</title>');
  } finally {
    command.kill();
    fs.rmSync(dir, { recursive: true });
  }
});

test('the tests notice an uncaught error, and a request to another origin', async ({
  page,
  site,
  faults,
}) => {
  await page.goto('/');
  await page.evaluate(async (otherOrigin) => {
    await fetch(otherOrigin, { mode: 'no-cors' });
    reportError(new Error('On purpose'));
  }, site);
  await expect.poll(() => faults).toEqual([`Request to ${site}/`, expect.stringContaining('On purpose')]);
  faults.length = 0;
});
