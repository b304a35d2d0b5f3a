// Programs that are not ours read the plots and labels back. Run it with `npm test -- plots`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';

import { labelSheetPdf } from '../../src/files/labels/pdf';
import { qrSvg } from '../../src/files/labels/qr';
import { plotFiles } from '../../src/files/plots';
import { fullSizePdf, tiledPdf } from '../../src/files/plots/pdf';
import { ALONE, LAYOUT, LINES, pointsOf } from './layout';

const folder = mkdtempSync(join(tmpdir(), 'sail-loft-plots-'));
after(() => rmSync(folder, { recursive: true }));

const save = (name, content) => writeFileSync(join(folder, name), content);
const run = (program, ...args) =>
  execFileSync(program, args.map(String), { cwd: folder, encoding: 'utf8', stdio: 'pipe' });

const MM_PER_POINT = 25.4 / 72;
const numbersIn = (text) => text.match(/-?[\d.]+(e-?\d+)?/g).map(Number);
const pairsOf = (numbers) => numbers.flatMap((x, index) => (index % 2 ? [] : [[x, numbers[index + 1]]]));
const shifted = (lines, dx, dy) => lines.map((line) => line.map(([x, y]) => [x + dx, y + dy]));

function assertSame(found, wanted) {
  const isNear = (point, other) => Math.hypot(point[0] - other[0], point[1] - other[1]) <= 0.1;
  const agree = (line, other) =>
    line.length === other.length && line.every((point, index) => isNear(point, other[index]));
  assert.ok(
    found.length === wanted.length && found.every((line, index) => agree(line, wanted[index])),
    `${JSON.stringify(found)} is not within 0.1 mm of ${JSON.stringify(wanted)}`,
  );
}

/** A page as poppler draws it: its size, and its lines by colour, in millimetres from the bottom left. */
function pageOf(name, page = 1) {
  // Left alone, it fits the page to a paper of whole points.
  const svg = run('pdftocairo', '-svg', '-noshrink', '-nocenter', '-f', page, '-l', page, name, '-');
  const [, , width, height] = numbersIn(/viewBox="(.*?)"/.exec(svg)[1]);
  const lines = { mark: [], seam: [], cut: [], grey: [] };
  for (const [path, ink] of svg.matchAll(/<path [^>]*stroke[:=]"?rgb\((.*?)\)[^>]*>/g)) {
    const [a, b, c, d, e, f] = numbersIn(/matrix\((.*?)\)/.exec(path)?.[1] ?? '1 0 0 1 0 0');
    // Cairo ends a closed line with a move back to its start, which stands for the repeated point.
    const points = pairsOf(numbersIn(/ d="(.*?)"/.exec(path)[1]));
    const [red, , blue] = numbersIn(ink);
    lines[red && blue ? 'grey' : red ? 'mark' : blue ? 'seam' : 'cut'].push(
      points.map(([x, y]) => [a * x + c * y + e, height - (b * x + d * y + f)].map((v) => v * MM_PER_POINT)),
    );
  }
  return { ...lines, size: [width * MM_PER_POINT, height * MM_PER_POINT] };
}

const pagesIn = (name) => Number(/Pages: +(\d+)/.exec(run('pdfinfo', name))[1]);

test('ezdxf finds no fault in the DXF, and reads its layers and names', async () => {
  save('plan.dxf', (await plotFiles(LAYOUT, 'dxf'))[0]);
  // Debian's ezdxf belongs to Debian's Python, which may not be the first on the path.
  const found = JSON.parse(run('/usr/bin/python3', resolve('test/plots/read_dxf.py'), 'plan.dxf'));
  assert.equal(found.version, 'AC1009');
  assert.deepEqual(found.faults, []);
  assert.deepEqual(found.layers.slice(0, 4), ['TEXT', 'MARK', 'SEAM', 'CUT']);
  for (const [layer, lines] of Object.entries(LINES)) assertSame(found.lines[layer.toUpperCase()], lines);
  assert.deepEqual(found.texts, ['Ø "é" <&\'>', '#1', 'A;PD0,0; SP4', '#2', 'x 0 EOF\\P%%d^Ł', '#3']);
});

test('hp2xx draws each layer with its own pen, and the cuts last', async () => {
  save('plan.plt', (await plotFiles(LAYOUT, 'plt'))[0]);
  // At true size, its PostScript is in millimetres, and sets a colour at each change of pen.
  const eps = run('hp2xx', '-q', '-t', '-m', 'eps', '-f', '-', 'plan.plt');
  const pens = eps
    .split(/^.* M .* C\n S$/m)
    .map((pen) => [...pen.matchAll(/[-\d. ]+ M(\s+[-\d. ]+ D)+/g)].map(([line]) => pairsOf(numbersIn(line))));
  const [text, ...lines] = pens.filter((pen) => pen.length);
  assert.equal(lines.length, 3);
  Object.values(LINES).forEach((wanted, index) => assertSame(lines[index], wanted));
  const isOnCloth = ([x, y]) => x > 0 && x < 7000 && y > 0 && y < 1000;
  assert.ok(text.length > 40 && text.flat().every(isOnCloth));
});

test('librsvg draws the SVG at true size', async () => {
  save('plan.svg', (await plotFiles(LAYOUT, 'svg'))[0]);
  run('rsvg-convert', '-f', 'pdf', '-o', 'svg.pdf', 'plan.svg');
  const page = pageOf('svg.pdf');
  assertSame([[page.size]], [[[7000, 1000]]]);
  for (const [layer, lines] of Object.entries(LINES)) assertSame(page[layer], lines);
  assert.ok(run('pdftotext', 'svg.pdf', '-').includes('A;PD0,0; SP4'));
});

test('poppler draws the PDF at true size, on pages of at most 200 inches', async () => {
  const printing = { title: 'Søren’s (jib) \\ 帆', system: 'metric' };
  save('plan.pdf', await fullSizePdf(LAYOUT, printing));
  assert.equal(pagesIn('plan.pdf'), 2);
  const [first, second] = [pageOf('plan.pdf', 1), pageOf('plan.pdf', 2)];
  assertSame([[first.size, second.size]], [pointsOf('5040,1160 2040,1160')]);
  const square = pointsOf('20,20 120,20 120,120 20,120 20,20');
  const before = ['5000,1000 2500.17,1000 3000.5,599.73 5000,360.01'].map(pointsOf);
  assertSame(first.cut, [...shifted([LINES.cut[0], ...before], 20, 140), square]);
  assertSame(first.seam, shifted([LINES.seam[0], pointsOf('5000,990 2600.5,990')], 20, 140));
  const beyond = ['5500.5,1000 5000,1000', '5000,360.01 5500.5,300 5500.5,1000'].map(pointsOf);
  assertSame(second.cut, [...shifted([...beyond, LINES.cut[2]], 20 - 5000, 140), square]);
  const text = run('pdftotext', 'plan.pdf', '-');
  for (const name of ['Søren’s (jib) \\ ?', 'Ø "é" <&\'>', 'A;PD0,0; SP4', 'x 0 EOF\\P%%d^L'])
    assert.ok(text.includes(name), name);
});

for (const [paper, size, count] of [
  ['A4', [210, 297], 10],
  ['Letter', [215.9, 279.4], 15],
])
  test(`${paper} tiles, laid diamond on diamond, make the piece`, async () => {
    save('tiles.pdf', await tiledPdf(ALONE, { title: 'Patch', system: 'imperial', paper }));
    assert.equal(pagesIn('tiles.pdf'), count);
    for (const [row, column] of pointsOf('0,0 0,1 1,0 1,1')) {
      const page = pageOf('tiles.pdf', count - 4 - 5 * row + column);
      assertSame([[page.size]], [[size]]);
      const diamonds = page.cut.filter((line) => line.length === 2).map(([middle]) => middle);
      const [[left, bottom], [right, top]] = [diamonds[0], diamonds[8]];
      const [piece, bar] = page.cut.slice(-2);
      const laid = shifted([piece], column * (right - left) - left, row * (top - bottom) - bottom);
      assertSame(laid, [pointsOf('0,0 900,0 0,500 0,0')]);
      assertSame([bar.slice(0, 2)], [pointsOf('10,10 111.6,10')]);
    }
  });

const linkOf = (index) => `sailloft://panels/0193f2a7-5c1e-7b40-9d36-4a8e21c0f${100 + index}`;

// The last label of each sheet, as Avery gives it: its left, top, width and height.
for (const [paper, perSheet, last] of [
  ['A4', 14, [106.25, 243.75, 99.1, 38.1]],
  ['Letter', 10, [110.33, 215.9, 101.6, 50.8]],
])
  test(`zbar reads every code on ${paper} labels, and each label holds its own`, async () => {
    const labels = Array.from({ length: perSheet }, (_, index) => ({
      title: `Pé${index}`,
      lines: ['W'.repeat(60), 'Second', 'Third', 'Fourth'],
      link: linkOf(index),
    }));
    save('labels.pdf', await labelSheetPdf(labels, { title: 'Labels', paper, used: 1 }));
    run('pdftoppm', '-r', 150, '-gray', '-png', 'labels.pdf', 'sheet');
    const scan = (...images) =>
      run('zbarimg', '-q', '--raw', '-Sdisable', '-Sqrcode.enable', ...images).trim();
    assert.deepEqual(
      scan('sheet-1.png', 'sheet-2.png').split('\n').sort(),
      labels.map(({ link }) => link),
    );

    const crop = (dpi) => last.flatMap((mm, at) => [`-${'xyWH'[at]}`, Math.round((mm * dpi) / 25.4)]);
    run('pdftoppm', '-r', 150, ...crop(150), '-singlefile', '-png', 'labels.pdf', 'one');
    assert.equal(scan('one.png'), linkOf(perSheet - 2));
    const words = run('pdftotext', '-l', 1, ...crop(72), 'labels.pdf', '-')
      .split(/\s+/)
      .filter(Boolean);
    assert.deepEqual(words, [`Pé${perSheet - 2}`, ...labels[0].lines]);
  });

test('zbar reads the code of a plain label or a ticket', () => {
  save('code.svg', qrSvg(linkOf(1)).replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg"'));
  run('rsvg-convert', '-w', 160, '-b', 'white', '-o', 'code.png', 'code.svg');
  assert.equal(run('zbarimg', '-q', '--raw', 'code.png').trim(), linkOf(1));
});
