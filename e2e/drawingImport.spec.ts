import { box, dxf, line, lines, svg } from '../test/dxf';
import { drive } from './app';
import { expect, test } from './fixtures';

test.use({ locale: 'en-GB' });

async function pick(app, page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose a file')]);
  await chooser.setFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    })),
  );
}

test('a long reading can be cancelled, and a tap leaves out an outline of several files', async ({
  page,
}) => {
  const app = drive(page);
  await app.start();
  await app.addProject('Awning');
  await app.press('Import panels');

  await pick(app, page, {
    'huge.dxf': dxf(Array.from({ length: 150_000 }, (_, i) => line([i, 0], [i, 900]))),
  });
  await expect(page.getByRole('progressbar', { name: 'Reading the drawing' })).toBeVisible();
  await app.press('Cancel the reading');

  await pick(app, page, {
    'a.dxf': dxf(lines(box(0, 0, 1000, 1500))),
    'b.svg': svg('<rect width="900" height="1500"/>'),
  });
  await expect(app.button('Add 2 panels')).toBeEnabled();
  const picture = page.getByRole('img', { name: /^Drawing/ });
  const { width, height } = await picture.boundingBox();
  await picture.tap({ position: { x: 0.35 * width, y: height / 2 } });
  await expect(picture).toHaveAccessibleName('Drawing: 1 of 2 outlines included');
  await expect(app.text('150 × 90 cm')).toBeVisible();
  await app.press('Add 1 panel');
  await expect(app.toast()).toContainText('P1 added');
});
