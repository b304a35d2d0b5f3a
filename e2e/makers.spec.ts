import { drive } from './app';
import { expect, test } from './fixtures';

const toggle = (app, name) => app.top().getByRole('switch', { name }).click();

async function openMaker(page, units, maker, project = {}) {
  const app = drive(page);
  await app.start(units);
  await app.addRoll('Canvas', units === 'Metric' ? '1200 mm' : '46 in', '50 m');
  await app.addProject('The job', project);
  await app.press('Make panels');
  await app.press(maker);
  await app.pick('Roll', 'Canvas');
  return app;
}

test('an awning is hemmed by a tap on its drawing, and made of four cloths', async ({ page }) => {
  const app = await openMaker(page, 'Metric', 'Any flat shape', { type: 'Awning' });
  await app.fill({ Length: '4000 mm', Width: '3000 mm' });
  const drawing = app.top().getByRole('img', { name: /^Drawing: .*panels/ });
  const { width, height } = await drawing.boundingBox();
  await drawing.tap({ position: { x: width / 2, y: height - 40 } });
  await expect(page.getByRole('dialog', { name: 'Edge AB' })).toBeVisible();
  await app.choose('Hem');
  await app.press('Hem on every edge');
  await app.press('Done');
  await expect(app.button('DA')).toContainText('Hem 40 mm');
  await app.press('More');
  await app.choose('Up and down');
  await expect(app.text('4 panels · 12.32 m of cloth')).toBeVisible();
  await app.save();
  await expect(app.row('Cloth 1')).toContainText('103.5 × 308 cm');

  await app.press('Change Any flat shape');
  await expect(app.button('CD')).toContainText('Hem 40 mm');
  await app.press('More');
  await app.choose('Whole');
  await app.save();
  await expect(app.row('Cloth 1')).toContainText('87 × 308 cm');
});

test('a drawing is figured as its sizes are typed: a flat shape in inches, a sail in feet', async ({
  page,
}) => {
  const app = await openMaker(page, 'Imperial', 'Any flat shape', { type: 'Awning' });
  await app.fill({ Length: '150', Width: '100' });
  await expect(app.top().getByRole('img', { name: /^Drawing/ })).toContainText(/150\sin/);
  await app.save();
  await expect(app.top().getByRole('img', { name: /assembled/ })).toContainText(/150\sin/);
  await app.menu('Make panels');
  await app.press('Cross-cut sail');
  await app.fill({ Luff: '9 ft', Foot: '5 ft', Leech: '10 ft' });
  await expect(app.top().getByRole('img', { name: /^Drawing/ })).toContainText(/9\sft/);
});

test('measurements that no shape has are named, and save nothing', async ({ page }) => {
  const app = await openMaker(page, 'Imperial', 'Any flat shape', { type: 'Cover' });
  await app.choose('Triangle');
  await app.fill({ AB: '40', BC: '30', CA: '75' });
  await app.save();
  await expect(app.text('CA is 75 in, but must be shorter than AB and BC together, 70 in.')).toBeVisible();

  await app.fill({ CA: '50' });
  await app.press('AB');
  await app.choose('Hollow');
  await app.fill({ Depth: '18' });
  await expect(app.text('The hollow of AB is so deep that it crosses CA.')).toBeVisible();
  await app.press('Close');
  await app.save();
  await expect(app.button('AB')).toContainText('so deep that it crosses CA');
});

test('a sail’s blanks come from the project’s edges, and its patches from a roll of their own', async ({
  page,
}) => {
  const app = drive(page);
  await app.start('Metric');
  await app.addRoll('Dacron', '1372 mm', '50 m');
  await app.addRoll('Heavy', '900 mm', '10 m');
  await app.addProject('Sloop main', { Luff: '9000 mm', Foot: '3000 mm', Leech: '9487 mm' });
  await app.press('Make panels');
  await app.press('Cross-cut sail');
  await app.pick('Roll', 'Dacron');
  await expect(app.text('13.50 m²')).toBeVisible();
  await expect(app.text('Camber and broadseam are yours')).toBeVisible();

  await app.press('Finishing');
  await app.fill({ 'Reef 1': '15' });
  await toggle(app, 'Patches');
  await app.pick('Roll for patches', 'Heavy');
  await expect(app.text('1.35 m up')).toBeVisible();
  await expect(app.text('24 panels')).toBeVisible();
  await app.save();
  await expect(app.top().getByRole('img', { name: /assembled: 24 Marked/ })).toContainText('Reef 1');
  await expect(app.row('Clew 1')).toContainText('Heavy');
});

test('finishing alone saves a reef on the project, and draws it there', async ({ page }) => {
  const app = await openMaker(page, 'Metric', 'Sail finishing', { Luff: '9 m', Foot: '3 m', Leech: '9.4 m' });
  await app.fill({ 'Reef 2': '60' });
  await expect(app.text('must be between 1 and 50')).toBeVisible();
  await app.fill({ 'Reef 2': '25' });
  await toggle(app, 'Patches');
  await expect(app.text('Nothing to cut')).toBeVisible();
  await app.save();
  await expect(app.top().getByRole('img', { name: /^Sail finishing/ })).toContainText('Reef 1');
});

test('a 400 in binding is joined, and takes under 2 yd of the roll', async ({ page }) => {
  const app = await openMaker(page, 'Imperial', 'Strip', { type: 'Cover' });
  await app.fill({ Width: '2', 'Total length': '400' });
  await expect(app.text('6 panels · 1.87 yd of cloth')).toBeVisible();
  await toggle(app, 'May be joined');
  await expect(app.text('1 panel · 11.12 yd of cloth')).toBeVisible();
  await toggle(app, 'May be joined');
  await app.save();
  await expect(app.row('Strip 1')).toContainText('2 × 67 5/16 in');
});

test('a cushion too deep for the roll is offered a turn of its plates', async ({ page }) => {
  const app = await openMaker(page, 'Imperial', 'Box cushion', { type: 'Cover' });
  await app.fill({ Length: '45', Width: '50', Thickness: '4' });
  await expect(app.text('Each plate is seamed from 2 cloths. Turn the plates')).toBeVisible();
  await app.press('More');
  await toggle(app, 'Turn the plates');
  await app.save();
  await expect(app.row('Bottom 1')).toContainText('45 × 50 in');
});
