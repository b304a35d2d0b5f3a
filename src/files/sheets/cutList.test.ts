import { inches } from '../../../test/lengths';
import { cutList, panelsIn } from '../../../test/lists';
import { mm } from '../../domain/lengths';
import { UnknownEncoding } from '../input';

const PLAIN = 'Code,Width (cm),Length (cm)\nÉole,137.2,1250.5\nP2,90,200\n';
const MM = 'Code,Width mm,Length mm';

test.each([
  ['plain', PLAIN],
  ['a byte order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  ['a title, empty rows and a total', `Main, 2027\n\n${PLAIN},,\nTotal,227.2,1450.5`],
  ['a title that looks like a header', `Size,Large\nDrawn by,Ann\n${PLAIN}`],
  ['a total with no name', `${PLAIN},227.2,1450.5`],
  [
    'headings between rows, and a footnote',
    `${PLAIN.replace('P2', 'Side panels,,\nP2')}All sizes are finished`,
  ],
  ['a template’s spare rows', 'No.,Code,Width cm,Length cm\n1,Éole,137.2,1250.5\n2,P2,90,200\n3,,0,0'],
  ['a table of hardware beneath', `${PLAIN}\nItem,Qty,Price\nGrommet,12,3.5`],
  ['semicolons and decimal commas', 'Cut list\nName;Breite [cm];Länge [cm]\nÉole;137,2;1.250,5\nP2;90;200'],
  ['units in the cells', 'LENGTH,label,width\n12.505 m,Éole,1372mm\n2m,P2,90 cm'],
  ['a row of units', 'Code,Width,Length\n,(mm),m\nÉole,1372,12.505\nP2,900,2'],
  ['a row of units on each page', 'Code,W,L\n-,mm,m\nÉole,1372,12.505\nCode,W,L\n-,mm,m\nP2,900,2'],
  ['a unit column', 'Code,Width,Length,Unit\nÉole,1372,12505,mm\nP2,90,200,cm'],
  ['units as suffixes', 'code,widthMm,length_in_cm\nÉole,"1,372",1250.5\nP2,900,200'],
  ['wrapped headings', 'Code,"Width\n(mm)","Length\n(mm)"\nÉole,1.372E+03,12505\nP2,900,2000'],
  ['a header of two lines', 'Code,Finished size (mm),\n,Width,Length\nÉole,1372,12505\nP2,900,2000'],
  ['three decimals throughout', 'Code,Width cm,Length cm\nÉole,137.200,1250.500\nP2,90.000,200.000'],
  ['Swiss thousands', `${MM}\nÉole,1'372,12’505\nP2,900,2'000`],
  ['a second table', `${MM}\nÉole,1372,12505\n\nLength cm,Width cm,Code\n200,90,P2`],
  ['a fenced paste', `\`\`\`csv\n${PLAIN}\`\`\`\n`],
  ['a Markdown table', '| Code | W mm | L mm |\n|:--|--:|---|\n| Éole | 1372 | 12505 |\n| P2 | 900 | 2000 |'],
  ['a space before a quote', `${MM}\n"Éole", "1,372", "12,505"\nP2, 900, 2000`],
  ['rough sizes', 'Designation,Width,Length\nÉole,~ 1372 mm,approx. 12.505 m\nP2,ca. 90 cm,≈2 m'],
  ['both sizes in a cell', 'Code,Size\nÉole,1372 x 12505 mm\nP2,90 cm × 2 m'],
  ['the length first in that cell', 'Code,L x W (mm)\nÉole,12505x1372\nP2,2000 X 900'],
  ['a unit for each size', 'Code,Width,Unit,Length,Unit\nÉole,137.2,cm,12.505,m\nP2,900,mm,2,m'],
  ['a row of dashes', `${MM}\n,-,-\nÉole,1372,12505\nP2,900,2000`],
  [
    'columns lined up with spaces',
    'Code   Width     Length\nÉole   1372 mm   12.505 m\nP2     90 cm     2 m',
  ],
  [
    'a box of totals beside the rows',
    'Code\tW mm\tL mm\nÉole\t1372\t12505\t\tTotal\nP2\t900\t2000\n\t\t\t\tby Ann',
  ],
  ['item numbers before the names', 'Item,Description,W mm,L mm\n1,Éole,1372,12505\n2,P2,900,2000'],
  ['sizes that name themselves', 'Code,Size\nÉole,1372W x 12505L mm\nP2,2000L x 900W mm'],
  ['a description for a code', 'Description,W mm,L mm\nÉole,1372,12505\nP2,900,2000'],
])('%s', async (_, text) => {
  expect(await panelsIn(text)).toEqual(['Éole 1372×12505+13', 'P2 900×2000+13']);
});

test.each([
  ...['Qty', 'Amount', 'Stück', 'Nombre'].map((name) => [
    `${MM},${name}\nTab,50,90,4`,
    [1, 2, 3, 4].map((copy) => `Tab-${copy} 50×90+13`),
  ]),
  ['Nombre,Ancho mm,Largo mm\nToldo,50,90', ['Toldo 50×90+13']],
  ['Nombre,Ancho mm,Largo mm\n7,50,90', ['Is Nombre quantity or code?']],
  [`${MM},Amount\nA,50,90,12.50`, ['A 50×90+13']],
  [`${MM},How many\nA,50,90,3`, ['Is How many quantity?']],
  [`No.,${MM},Area,Layers\n1,A,50,90,4,1\n2,B,50,90,4,1`, ['A 50×90+13', 'B 50×90+13']],
  ['Code,Width (mm),Width (in),Length mm\nA,25,1,90', ['Is Width (in) width?']],
  ['Code,Width mm,Cut width mm,Length mm\nA,500,580,1000', ['A 500×1000+40']],
  [`${MM},Cut width mm,Cut length mm\nA,500,1000,580,1026`, ['A 580×1026+0']],
  [`${MM},Width (cut) mm,Seam mm\nA,500,1000,580,10`, ['A 580×1020+0']],
  [
    `${MM},Cut width mm\nA,500,1000,480\nB,500,1000,`,
    ['B 500×1000+13', 'Row 2: Cut width mm: Less than the finished width'],
  ],
  ['Code,Finished (mm),,Cut (mm),\n,W,L,W,L\nA,500,1000,580,1080', ['A 500×1000+40']],
  ['Code,Width incl. seams (mm),Length (mm incl. allowance)\nA,900,2000', ['A 900×2000+0']],
  ['Code,Width,,Length,\n,ft,in,ft,in\nA,4,6,10,3\nB,,6,1,', ['A 1371.6×3124.2+13', 'B 152.4×304.8+13']],
  ['Code,Width,Unit,Length\nA,137,cm,3.2', ['Unit of size?']],
  [`${MM},Pocket mm\nA,500,900,80`, ['Is Pocket mm hem or allowance?']],
  [
    '2 x Top, 1 x 2 m\nSide (x2), 3 x 4 m',
    ['Top-1 1000×2000+13', 'Top-2 1000×2000+13', 'Side-1 3000×4000+13', 'Side-2 3000×4000+13'],
  ],
  [
    'Code  Qty  W mm  L mm\nA  2  5  9\nB      5  9',
    ['A-1 5×9+13', 'A-2 5×9+13', expect.stringMatching(/^Row 3: Not as many/)],
  ],
  ['Cut width mm,Cut length mm\n900,2000', ['P1 900×2000+0']],
  ['Code,Cut size (mm)\nA,900 x 2000', ['A 900×2000+0']],
  [
    'Code,Width (in),Length (in)\nTop,TBD,full length in ft\nA,10,20',
    ['A 254×508+13', 'Row 2: Width (in): “TBD” is not a length'],
  ],
  ['Code\tW mm\tL mm\nA\t500\t900\nB\t"\t800\nC\t"\t700', ['A 500×900+13', 'B 500×800+13', 'C 500×700+13']],
  [`${MM},Notes\nA,500,900,"x, y"\nB,",",""""\nC,5",9,"\nz"`, ['A 500×900+13', 'B 500×900+13', 'C 127×9+13']],
  [
    'Code,Qty,W mm,L mm\nA,1,10,20\nTotal panels, 3, 110, 200\nTotal eclipse,1,30,40\nB,1,5,6',
    ['A 10×20+13', 'Total eclipse 30×40+13', 'B 5×6+13'],
  ],
  [`${MM},Enabled,Qty\nA,10,20,false,1\nB,10,20,true,1\nC,10,20,true,0`, ['B 10×20+13']],
  [
    `${MM},Hem mm\nA,500,900,40\nB,500,900,-\nC,500,900,150`,
    ['A 500×900+40', 'B 500×900+13', 'C 800×1200+0'],
  ],
  [`${MM},Hem\nA,500,900,Yes`, ['A 500×900+13']],
  ['Code,Size (in)\nA,24 x 36', ['A 609.6×914.4+13']],
  [`${MM},Seam mm\nA,500,1200.000,15.875`, ['A 500×1200+15.875']],
  [`${MM},Seam mm\nA,450.125,"1,250",15.875`, ['A 450.125×1250+15.875']],
  ['Code;W mm;L mm\nA;137,5;1,250', ['A 137.5×1250+13']],
  [
    'Code,W in,L in,Seam in\nA,10,20,8-Mar\nB,2-Jan,20,1',
    ['A 254×508+9.525', expect.stringMatching(/^Row 3: W in: .* into a date/)],
  ],
  [`${MM}\n,10,20\nP2,10,20\n,30,50`, ['P1 10×20+13', 'P2 10×20+13', 'P3 30×50+13']],
  [
    `${MM}\nA,10,20\nB;10;20\nP3`,
    ['A 10×20+13', 'Row 3: Width mm: Enter a width', 'Row 4: Width mm: Enter a width'],
  ],
  ...['Order qty', 'Qty per job'].map((name) => [`${MM},${name}\nA,50,90,4`, [`Is ${name} quantity?`]]),
  [`${MM},Order\nA,50,90,4`, ['A 50×90+13']],
  [`${MM},Reqd\nA,5,9,1\nB,5,9,2\nC,5,9,3`, ['Is Reqd quantity?']],
  [`${MM},To do\nA,50,90,Cut 2`, ['Is To do quantity?']],
  [`${MM},Qty,Total qty\nA,50,90,1,3`, ['Is Total qty quantity?']],
  [`${MM},Qty,Total qty,Total length\nA,50,90,1,1,90`, ['A 50×90+13']],
  ...[',Qty (pairs)\nA,5,9,1', ',Qty\nA,5,9,1 pair', '\nA (cut 2),5,9'].map((rest) => [
    MM + rest,
    ['A-1 5×9+13', 'A-2 5×9+13'],
  ]),
  [`${MM},Qty,Sets\nA,50,90,2,3`, ['Is Sets sets?']],
  [`${MM},Qty,Sets\nA,50,90,1 Stück,1`, ['A 50×90+13']],
  [`${MM},Qty (yd)\nA,50,90,2`, ['A 50×90+13']],
  [`${MM},Width to cut (mm),Length + SA (mm)\nA,500,900,580,940`, ['A 580×940+0']],
  ['Code,Size (mm),Size w/ seams (mm)\nA,500x900,580x940', ['A 580×940+0']],
  [`${MM},Overall width\nA,500,900,580`, ['Is Overall width cutWidth or width?']],
  [`${MM},S/A (mm)\nA,500,900,20`, ['A 500×900+20']],
  [`${MM},Seam\nA,500,900,Felled`, ['A 500×900+13']],
  [`${MM},Hem\nA,500,900,double 25 mm`, [expect.stringMatching(/^Row 2: Hem/)]],
  ['Code,W in,L in\nTop,,ft\nA,10,20', ['A 254×508+13', 'Row 2: L in: “ft” is not a length']],
  ['Code,W,L\nA,10",20"\nB,",½"', ['A 254×508+13', 'B 254×12.7+13']],
  [`${MM},Notes\nTotal for top,5,9\nSubtotal Navy,5,9\nTotal,5,9,checked\nA,5,9`, ['A 5×9+13']],
  ['A,900,2000\nB,800,1000', ['Which is width?', 'Which is length?']],
])('%j', async (text, expected) => expect(await panelsIn(text)).toEqual(expected));

test('sets multiply the quantity', async () => {
  const list = `${MM},Qty,Sets\nA,5,9,2,3\nB,5,9,1,\nC,5,9,2,0\nD,5,9,2,1.5`;
  expect(await panelsIn(list, { columns: { ':sets': { field: 'sets' } } })).toEqual([
    ...[1, 2, 3, 4, 5, 6].map((copy) => `A-${copy} 5×9+13`),
    'B 5×9+13',
    expect.stringMatching(/^Row 5: Sets: Enter a whole number/),
  ]);
});

test('a pocket that is taken as a hem is added to the hem', async () => {
  const list = `${MM},Hem mm,Pocket cm\nA,500,900,20,6\nB,500,900,20,\nC,500,900,,6`;
  expect(await panelsIn(list, { columns: { ':pocket cm': { field: 'hem' } } })).toEqual([
    'A 500×900+80',
    'B 500×900+20',
    'C 500×900+60',
  ]);
});

test('a long name gives a short code, and goes in the notes with the material', async () => {
  const { drafts } = await cutList(`${MM},Material,Notes\nBimini top centre panel,10,20,Sunbrella,Zip`);
  expect(drafts).toMatchObject([
    { code: 'Bimini top centre', notes: 'Bimini top centre panel\nMaterial: Sunbrella\nZip' },
  ]);
});

test.each([
  ['All edges', 'A 500×900+40'],
  ['Both ends', 'A 520×980+0'],
  ['One end', 'A 520×950+0'],
])('a hem on %s', async (hemPlace, expected) => {
  expect(await panelsIn(`${MM},Seam mm,Hem mm\nA,500,900,10,40`, { hemPlace })).toEqual([expected]);
});

test('the person says what a column is, and that holds when a row is mended', async () => {
  const { layout } = await cutList('A,900,2,3\nB,800,x,1');
  const [, width, length, count] = layout.columns.map(({ key }) => key);
  const columns = { [width]: { field: 'width', unit: 'mm' }, [length]: { field: 'length', unit: 'm' } };
  const mended = 'A,900,2,2\nB,800,1,1';
  expect(await panelsIn(mended, { columns })).toEqual(['Is Column D quantity?']);
  expect(await panelsIn(mended, { columns: { ...columns, [count]: { field: null } } })).toHaveLength(2);
  expect(await panelsIn(mended, { columns: { ...columns, [count]: { field: 'quantity' } } })).toEqual([
    'A-1 900×2000+13',
    'A-2 900×2000+13',
    'B 800×1000+13',
  ]);
});

test('bare numbers wait for their unit, and inches are kept exactly', async () => {
  const text = 'Code,Width,Length,Seam\nA,35 7/16,100,1/2';
  expect(await cutList(text)).toMatchObject({
    drafts: [],
    badRows: [],
    bareNumbers: new Map([
      ['size', '35 7/16'],
      ['allowance', '1/2'],
    ]),
  });
  expect((await cutList(text, { units: { size: 'in', allowance: 'in' } })).drafts).toMatchObject([
    { width: inches(35 + 7 / 16), length: inches(100), seamAllowance: inches(0.5) },
  ]);
});

test('only a finished size without its own allowance takes the default', async () => {
  expect(await cutList(PLAIN)).toMatchObject({
    usesDefaultAllowance: true,
    drafts: [{ seamAllowance: mm(13) }, {}],
  });
  expect(await cutList('Cut width mm,Cut length mm\n900,2000')).toMatchObject({
    usesDefaultAllowance: false,
  });
});

test('each bad row has its number and cause, and each row left out is named', async () => {
  const text =
    'Title\n\nCode,Qty,Width mm,Length mm,Notes\nA,1,n/a,9,\nB,1.5,9,9,\nC,0,9,9,\nD,1,9,60001,\nE,1,9,5,90,\nF,1,9,9,\nSum,5';
  expect(await panelsIn(text)).toEqual([
    'F 9×9+13',
    'Row 4: Width mm: “n/a” is not a length',
    'Row 5: Qty: Enter a whole number from 1 to 500',
    'Row 7: Length mm: Cannot be more than 60,000 mm',
    expect.stringMatching(/^Row 8: More cells than the header/),
  ]);
  expect((await cutList(text)).notices).toEqual([
    'Left out as totals: row 10.',
    'Left out with a quantity of 0: row 6.',
  ]);
});

test('bytes that are not Unicode need their encoding', async () => {
  const western = Buffer.from(PLAIN, 'latin1');
  await expect(cutList(western)).rejects.toThrow(UnknownEncoding);
  await expect(cutList(Buffer.from('Code,Width', 'utf16le'))).rejects.toThrow(UnknownEncoding);
  await expect(cutList([0x81, 0x41], { encoding: 'windows-1252' })).rejects.toThrow('garbled');
  expect(await panelsIn(western, { encoding: 'windows-1252' })).toEqual(await panelsIn(PLAIN));
});

test.each([
  ['', 'is empty'],
  ['Dear Ann,\nhere is the list.', 'No list was found'],
  ['Code,Width,Length\n', 'no rows'],
  ['Code,Width,Length\n"A,1,1\nB,1,1', 'Row 2 opens a quotation mark'],
  ['%PDF-1.7', 'not a list'],
  [`W,L\n${'1,1\n'.repeat(50_001)}`, 'more than 50,000 rows'],
  [`Qty,W mm,L mm\n${'500,1,1\n'.repeat(101)}`, 'add up to more than 50,000'],
])('refusal %#', (text, message) => expect(cutList(text)).rejects.toThrow(message));

test('takes one project, or one material of it', async () => {
  const text = 'Project,Code,W mm,L mm,Cloth\nJib,A,1,1,Dacron\nMain,B,1,1,Dacron\nJib,C,1,1,Nylon';
  expect([...(await cutList(text)).parts.project]).toEqual([
    ['Jib', 2],
    ['Main', 1],
  ]);
  expect(await panelsIn(text, { project: 'Jib' })).toEqual(['A 1×1+13', 'C 1×1+13']);
  expect(await panelsIn(text, { project: 'Jib', material: 'Nylon' })).toEqual(['C 1×1+13']);
  expect(await panelsIn(`${MM}\nD,1,1`, { project: 'Jib' })).toEqual(['D 1×1+13']);
});

test('a long list is read in steps that lose no row, and can be cancelled at any of them', async () => {
  const rows = Array.from({ length: 1500 }, (_, i) => `P${i},${i + 1},9,"two\nlines, ${'x'.repeat(i % 40)}"`);
  const text = [`${MM},Notes`, ...rows].join('\n');
  const progress = jest.fn();
  const { drafts } = await cutList(text, {}, progress);
  expect(drafts.map(({ width }) => width)).toEqual(rows.map((_, i) => mm(i + 1)));
  expect(progress.mock.calls.length).toBeGreaterThan(100);
  for (const last of [2, 20, 200]) {
    let calls = 0;
    const cancelling = () => (++calls === last ? Promise.reject(new Error('cancelled')) : undefined);
    await expect(cutList(text, {}, cancelling)).rejects.toThrow('cancelled');
  }
});
