import {
  cutList,
  odsParts,
  odsRow,
  panelsIn,
  stockList,
  xlsxParts,
  xlsxRow,
  zipped,
} from '../../../../test/lists';
import { readWorkbook } from '.';

const HEADER = ['Code', 'Width mm', 'Length mm'];
const xlsx = (...given) => zipped(xlsxParts(...given));
const styled = (value, style = 1) => `<c s="${style}"><v>${value}</v></c>`;
const cellsOf = async (bytes) => (await readWorkbook(bytes))[0].lines.map(({ cells }) => cells);

test.each([
  [0, 1371.5999999999999, '1371.6'],
  [1, 1371.6, '1371.6'],
  [0, 1.125, '1.1250'],
  [12, 54.5, '54.5'],
  ['# ??/16\\"', 54.5, '54.5"'],
  ['0.0" m"', 12.54, '12.54 m'],
  ['0.000," m"', 1250, '1.25 m'],
  ['General\\ "yd"', 12, '12 yd'],
  ['#,##0.00\\ [$€-407];[Red]\\-#,##0.00', 1250, '1250 €'],
  ['_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_)', 18.5, '$18.5'],
  ['"P"000', 7, 'P007'],
  [9, 0.24, '24%'],
  [16, 46_454, '2027-03-08'],
  ['[$-409]d\\-mmm;@', 46_454, '2027-03-08'],
])('the format %s gives %d as %s', async (format, value, text) => {
  expect(await cellsOf(xlsx([{ rows: [[styled(value)]] }], { formats: [format] }))).toEqual([[text]]);
});

test('an .xlsx cell is placed by its reference, and gives its saved result', async () => {
  const strings = ['<r><t>Cô</t></r><r><t>té &amp; top_x000D_</t></r><rPh><t>x</t></rPh>'];
  const row = [
    '<c r="B3" t="s"><v>0</v></c>',
    '<x:c r="D3"><x:f>2*450</x:f><x:v>900</x:v></x:c>',
    '<c t="b"><v>0</v></c>',
    '<c t="str"><f>""</f><v></v></c>',
    '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>',
  ];
  expect(await cellsOf(xlsx([{ rows: [xlsxRow(row, 'r="3"')] }], { strings }))).toEqual([
    ['', 'Côté & top', '', '900', 'FALSE', '', '#DIV/0!'],
  ]);
});

test('a formula that was never calculated is a bad row, and not 0', async () => {
  const rows = [HEADER, ['A', 10, '<c><f>B2*2</f><v/></c>'], ['B', 10, '<c><f>B3*2</f><v>0</v></c>']];
  expect(await panelsIn(xlsx([{ rows }], { book: '<calcPr fullCalcOnLoad="1"/>' }))).toEqual(
    Array(2).fill(expect.stringContaining('saved without its result')),
  );
});

test('a stored number is never thousands, and says nothing of a typed one', async () => {
  const rows = [
    ['Code', 'Width cm', 'Length cm'],
    ['A', 90.125, '1.250'],
    ['B', 12.5, 20],
  ];
  expect(await panelsIn(xlsx([{ rows }]), { decimalMark: ',' })).toEqual([
    'A 901.25×12500+13',
    'B 125×200+13',
  ]);
});

test('the first sheet in view with this kind of list is read, unless another is chosen', async () => {
  const book = xlsx([
    { name: 'Old', state: 'hidden', rows: [HEADER, ['O', 1, 2]] },
    { name: 'Cover', rows: [['Bimini for Kittiwake']] },
    {
      name: 'Stock',
      rows: [
        ['Roll', 'Width mm', 'Length m', 'Left m'],
        ['R', 900, 50, 20],
      ],
    },
    { name: 'Top', rows: [HEADER, ['T', 3, 4]] },
  ]);
  expect(await panelsIn(book)).toEqual(['T 3×4+13']);
  expect((await stockList(book)).drafts).toMatchObject([{ label: 'R' }]);
  expect(await panelsIn(book, { sheet: 'Old' })).toEqual(['O 1×2+13']);
});

test('hidden rows are left out until they are asked for, and a hidden column gives way', async () => {
  const rows = [['Width mm', ...HEADER], [9, 'A', 1, 2], xlsxRow([9, 'B', 3, 4], 'hidden="1"')];
  const book = xlsx([{ rows, before: '<cols><col min="1" max="1" hidden="true"/></cols>' }]);
  expect(await panelsIn(book)).toEqual(['A 1×2+13']);
  expect((await cutList(book)).layout.hiddenRows).toBe(1);
  expect(await panelsIn(book, { takeHiddenRows: true })).toEqual(['A 1×2+13', 'B 3×4+13']);
});

test('a merged cell speaks for each row beside it, but a row two lines deep is one row', async () => {
  const rows = [
    ['Cut list'],
    [...HEADER, 'Notes'],
    ['A', 500, 10],
    ['B', '', 20],
    ['C', 7, 8, 'Zip'],
    ['', '', '', '2 tabs'],
  ];
  const merges = ['A1:D1', 'B3:B4', 'A5:A6', 'B5:B6', 'C5:C6'].map((cells) => `<mergeCell ref="${cells}"/>`);
  expect(await panelsIn(xlsx([{ rows, after: merges.join('') }]))).toEqual([
    'A 500×10+13',
    'B 500×20+13',
    'C 7×8+13',
  ]);
});

const odsCell = (attributes, inside = '') => `<table:table-cell ${attributes}>${inside}</table:table-cell>`;
const odsNumber = (type, value, shown, more = '') =>
  odsCell(`office:value-type="${type}" office:value="${value}" ${more}`, `<text:p>${shown}</text:p>`);

test('an .ods sheet gives stored values, with repeats, merges and units, and without comments', async () => {
  const comment = '<office:annotation><text:p>Ask Ann</text:p></office:annotation>';
  const book = zipped(
    odsParts([
      ['Label', 'Width (m)', 'Length', 'Left', 'Price per m'],
      [
        odsCell('', `${comment}<text:p>A<text:s/><text:span>1</text:span></text:p>`),
        odsNumber('float', 1.375, '1,4', 'table:number-rows-spanned="2"'),
        odsNumber('float', 12.5, '12 1/2 yd', 'table:number-columns-repeated="2"'),
        odsNumber('currency', 1250.5, '1.250,50 €'),
      ],
      ['B', '<table:covered-table-cell/>', '50 m', odsNumber('percentage', 0.5, '50%')],
      [odsCell('table:formula="of:="', '<text:p/>')],
      odsRow(['C', 1, '2 m'], 'table:visibility="filter"'),
      odsRow([odsCell('table:number-columns-repeated="16384"')], 'table:number-rows-repeated="1048000"'),
    ]),
  );
  expect(await stockList(book)).toMatchObject({
    drafts: [
      {
        label: 'A 1',
        width: 1375e6,
        originalLength: 11_430e6,
        remainingLength: 11_430e6,
        priceCents: 125_050,
      },
      { label: 'B', width: 1375e6, remainingLength: 25_000e6 },
    ],
    badRows: [],
    layout: { hiddenRows: 1 },
  });
});

test('an .ods format that shows thousands scales only its own cells, and a code keeps its form', async () => {
  const row = [
    odsNumber('float', 2549, '2,5 m'),
    odsNumber('float', 137.25, '137 cm'),
    odsNumber('float', 1250, '1,3 m', 'table:style-name="ce1"'),
    odsNumber('float', 9, 'P-009'),
  ];
  const content = odsParts([row])
    ['content.xml'].replace(
      '<office:spreadsheet>',
      '<style:style style:name="ce1" style:data-style-name="N1"/>$&',
    )
    .replace('<table:table-row', '<table:table-column table:default-cell-style-name="ce1"/>$&');
  const styles = `<office:styles>
    <number:number-style style:name="N1P0"><number:number number:display-factor="1000"/></number:number-style>
    <number:number-style style:name="N1"><number:number/><style:map style:apply-style-name="N1P0"/></number:number-style>
  </office:styles>`;
  expect(await cellsOf(zipped({ 'content.xml': content, 'styles.xml': styles }))).toEqual([
    ['2.5490 m', '137.25 cm', '1.25 m', 'P-009'],
  ]);
});

/** The archive with its index saying that its last part unpacks to `size`. */
function claiming(archive, size) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test('a workbook that unpacks past the limit is refused before any of it is read', async () => {
  const progress = jest.fn();
  const noise = Array.from({ length: 30_000 }, (_, i) => Math.sin(i).toString(36)).join('');
  const book = claiming(xlsx([{ rows: [[noise]] }]), 50 * 2 ** 20);
  await expect(readWorkbook(book, progress)).rejects.toThrow('unpacks to more than 50 MB');
  expect(progress).not.toHaveBeenCalled();
});

const LIST = [{ rows: [HEADER, ['A', 1, 2]] }];
const repeated = odsRow(
  [odsNumber('float', 1, '1', 'table:number-columns-repeated="9999"')],
  'table:number-rows-repeated="999999"',
);

test.each([
  ['a part larger than its index says', claiming(xlsx(LIST), 20), 'damaged'],
  ['a file cut short', xlsx(LIST).subarray(0, -30), 'damaged'],
  ['a sheet cut short', zipped({ ...xlsxParts(LIST), 'xl/sheet0.xml': '<worksheet><sheetData>' }), 'damaged'],
  [
    'an entity that expands',
    zipped({ 'content.xml': '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>' }),
    'damaged',
  ],
  ['a cell repeated a billion times', zipped(odsParts([repeated])), 'too many cells'],
  ['a letter', zipped({ 'content.xml': '<office:text/>' }), 'not an .xlsx or .ods'],
  ['an old workbook', [0xd0, 0xcf, 0x11, 0xe0], 'old .xls workbook, or it has a password'],
])('%s is refused', (_, bytes, message) => expect(cutList(bytes)).rejects.toThrow(message));
