import { fixture } from '../test/records/files';
import { drive } from './app';
import { expect, test } from './fixtures';
import { driveRecords } from './records';

async function withRoll(page, units: 'Metric' | 'Imperial', width, length, fields = {}) {
  const app = drive(page);
  await app.start(units);
  await app.addRoll('Canvas', width, length, fields);
  return app;
}

test('an inch loft reads what is on its tape', async ({ page }) => {
  const app = await withRoll(page, 'Imperial', '54', '8');
  await app.press('Canvas');
  for (const left of ['6.5 yd remaining', '5 yd remaining']) {
    await app.press('Use cloth');
    await app.fill({ 'Length used': '1.5' });
    await app.save();
    await expect(app.text(left)).toBeVisible();
  }
  await expect(app.top().getByText('Low', { exact: true })).toBeHidden();

  await app.home('Tools');
  await app.choose('Roll yield');
  await app.fill({ 'Roll width': '54', 'Remaining length': '50', 'Panel width': '6', 'Panel length': '6' });
  await app.field('Seam allowance').last().fill('1/4');
  await expect(app.text('2,208 panels')).toBeVisible();
});

test('a metric loft types roll lengths in metres, and is asked when that is in doubt', async ({ page }) => {
  const app = await withRoll(page, 'Metric', '1500', '50');
  await app.press('Canvas');
  await app.press('Use cloth');
  await app.fill({ 'Length used': '1.8' });
  await app.save();
  await expect(app.text('48,200 mm remaining')).toBeVisible();

  await app.press('Adjust yardage');
  await app.fill({ 'New remaining length': '80' });
  await app.press('Recount');
  await app.save();
  await expect(app.text('80 mm or 80 m?')).toBeVisible();
  await app.fill({ 'New remaining length': '1.8' });
  await app.save();
  await expect(app.text('1,800 mm remaining')).toBeVisible();

  await app.home('Cloth');
  await app.press('Add roll');
  await app.fill({ Label: 'End', Width: '1500', 'Original length': '300' });
  await app.save();
  await app.press('300 mm');
  await app.save();
  await expect(app.row('End')).toContainText('0.30 m');
});

test('a length used that could not hold the panels is refused at its field', async ({ page }) => {
  const app = await withRoll(page, 'Imperial', '54', '10');
  await app.addProject('Flags');
  await app.addPanel('17', '35', { Quantity: 12, roll: 'Canvas' });
  await app.press('Select');
  await app.press('Select all');
  await app.press('Mark as cut (12)');
  await app.fill({ 'Length actually used': '1' });
  await app.press('Cut 12 panels');
  await expect(app.text('Too short: with no waste at all, this takes 4 yd')).toBeVisible();
});

test('the sheet for a hold shows the hold that it would replace', async ({ page }) => {
  const app = await withRoll(page, 'Metric', '1500', '10');
  await app.addProject('Awning');
  await app.menu('Hold cloth');
  await app.pick('Roll', 'Canvas');
  await app.fill({ 'Length to hold': '5' });
  await app.save();

  await app.menu('Hold cloth');
  await app.pick('Roll', 'Canvas');
  await expect(app.text('5.00 m is held already')).toBeVisible();
  await expect(app.field('Length to hold')).toHaveValue('5');
  await app.fill({ 'Length to hold': '2' });
  await app.save();
  await expect(app.text('2.00 m held on Canvas for Awning, in place of 5.00 m')).toBeVisible();
});

test("a roll's weight and price are converted when their unit is tapped", async ({ page }) => {
  const app = await withRoll(page, 'Imperial', '54', '10', { Weight: '6.5' });
  await app.press('Canvas');
  await app.press('Edit');
  await app.press('More');
  await app.fill({ Price: '21.50' });
  await app.save();
  await app.press('Edit');
  await app.choose('g/m²');
  await expect(app.field('Weight')).toHaveValue('278');
  await app.press('More');
  await app.choose('A metre');
  await expect(app.field('Price')).toHaveValue('23.51');
  await app.save();
  await expect(app.text('278 g/m²')).toBeVisible();
});

test('a panel that is too wide is told by its cut width, and is not drawn as fitting', async ({ page }) => {
  const app = await withRoll(page, 'Imperial', '36', '10');
  await app.addProject('Cover');
  await app.addPanel('35 1/2', '20', { roll: 'Canvas' });
  await app.addPanel('20', '20', { roll: 'Canvas' });
  await app.press('Select');
  await app.press('Select all');
  await app.press('Mark as cut (2)');
  await expect(
    app.text('P1 is cut 36 1/2 in wide, allowance included, and Canvas is 36 in wide.'),
  ).toBeVisible();
  await expect(app.top().getByRole('img', { name: /^Cutting diagram: 1 piece / })).toBeVisible();
});

test('a record that is added under a filter is seen, and a project added from a panel is chosen', async ({
  page,
}) => {
  const app = drive(page);
  await app.start('Metric');
  await app.home('Panels');
  await app.choose('Sewn');
  await app.press('Add panel');
  await app.fill({ Width: '500', Length: '500' });
  await app.pick('Project', 'Add project');
  await app.fill({ Name: 'Bimini' });
  await app.save();
  await expect(app.button('Project, Bimini')).toBeVisible();
  await expect(app.field('Code')).toHaveValue('P1');
  await app.save();
  await expect(app.row('P1')).toContainText('Bimini');

  await app.home('Cloth');
  await app.choose('Mesh');
  await app.addRoll('Canvas', '1500', '10');
  await app.home('Projects');
  await app.choose('Jib');
  await app.addProject('Main');
  await app.home('Projects');
  await expect(app.row('Main')).toBeVisible();
});

test('offcuts are told apart, and one that is too short is neither wide enough nor to be ordered', async ({
  page,
}) => {
  const app = await withRoll(page, 'Metric', '1500', '10');
  await app.press('Canvas');
  for (const [Length, label] of [
    ['600', 'Canvas offcut'],
    ['900', 'Canvas offcut 2'],
  ]) {
    await app.menu('Keep an offcut');
    await expect(app.field('Label')).toHaveValue(label);
    await app.fill({ Width: '1500', Length });
    await app.choose('Off the roll');
    await app.save();
    await expect(app.text(`${label} kept`)).toBeVisible();
  }
  await app.addProject('Cover');
  await app.press('Add panel');
  await app.fill({ Width: '1000', Length: '2000' });
  await app.press('Roll,');
  await expect(app.row('Canvas offcut 2')).toContainText('150 × 90 cm');
  await expect(app.row('Canvas offcut 2')).toContainText('Too short');
  await app.press('Canvas offcut 2');
  await app.save();
  await app.home('Loft');
  await app.press('1 job short of cloth');
  await expect(app.text('Nothing to order for the jobs')).toBeVisible();
  await expect(app.text('Short on Canvas offcut 2. Take 2.03 m from Canvas.')).toBeVisible();
});

test('a Sewn job offers to reopen for a copied panel, which does not take an archived roll', async ({
  page,
}) => {
  const app = await withRoll(page, 'Metric', '1500', '10');
  await app.addProject('Cover');
  await app.addPanel('1000', '2000', { roll: 'Canvas' });
  await app.press('Mark as cut, P1');
  await app.press('Mark as sewn, P1');
  await app.choose('Sewn');
  await app.open('Cloth', 'Canvas');
  await app.menu('Archive roll');
  await app.open('Panels', 'P1');
  await app.menu('Duplicate panel');
  await expect(app.button('Roll, No roll')).toBeVisible();
  await expect(app.field('Code')).toHaveValue('P2');
  await app.save();
  await app.answer('Move to Measured');
  await app.home('Projects');
  await expect(app.row('Cover')).toContainText('Measured');
});

test("an inch loft's backup from schema 3 is restored with its figures as they are on paper", async ({
  page,
}) => {
  const app = driveRecords(page);
  await app.start();
  await app.restore(fixture('schema-3-imperial.sailloft'));
  await app.home('Cloth');
  await page.getByLabel('Search cloth').fill('repairs');
  await app.press('Repairs');
  await expect(app.text('5 yd remaining')).toBeVisible();
  await expect(app.text('Rounding to millimetres corrected')).toBeVisible();

  await app.home('Projects');
  await page.getByLabel('Search projects').fill('flags');
  await app.press('Flags');
  await app.press('10 yd of Squares');
  await app.press('Cut these');
  await app.press('Cut 150 panels');
  await expect(app.text('0 yd left on Squares')).toBeVisible();
  await app.press('Back');
  await app.home('Loft');
  await app.press('Settings');
  await app.expectSound();
});
