import { inches, yards } from '../../../test/lengths';
import { rollsIn, stockList } from '../../../test/lists';
import { mm } from '../../domain/lengths';
import { arrivalsOf } from './recount';

const ROLL = 'Label,Width (in),Length (yd)';
const FULL = 'A 1828.8 wide, 45720 of 45720';
const TWELVE_LEFT = 'A 1828.8 wide, 10972.8 of 45720';

test.each([
  ['Label,Width (in),On hand (sq yd)\nA,72,100', [FULL]],
  ['Label,Width,Stock\nA,6 ft,900 sq. ft', [FULL]],
  ['Label,Width (in),Qty,Unit\nA,72,100,SY', [FULL]],
  ['Label;Breite (m);Bestand (m²)\nA;3;1.200', ['A 3000 wide, 400000 of 400000']],
  ['Label,Width (in),Length (lin yd)\nA,72,50', [FULL]],
  ['Label,Size\nA,72" x 50 yd', [FULL]],
  [`${ROLL},Available (yd)\nA,72,50,12`, [TWELVE_LEFT]],
  [`${ROLL},Used (yd)\nA,72,50,38`, [TWELVE_LEFT]],
  [`${ROLL},Length (used)\nA,72,50,38`, [TWELVE_LEFT]],
  [`${ROLL},Yards left\nA,72,50,12`, [TWELVE_LEFT]],
  [`${ROLL},Remaining (%)\nA,72,50,24`, [TWELVE_LEFT]],
  ['Label,Width (in),Left (yd),Used (yd)\nA,72,12,38', [TWELVE_LEFT]],
  ['Label,Width,Length,Left\n,inches,yards,yards\nA,72,50,12', [TWELVE_LEFT]],
  [`${ROLL},Used (yd)\nA,72,50,51`, ['Row 2: Used (yd): More than the roll’s length']],
  [`${ROLL},Left\nA,72,50,2 rolls`, ['Row 2: Left: Give this as a length, not in rolls']],
  ['Label,Width (in),Length,Quantity,Unit\nA,72,50,12,yd', ['Is Quantity remaining or quantity?']],
  [`${ROLL},Qty\nA,72,50,38`, ['Is Qty remaining or quantity?']],
  [`${ROLL},Now\nA,72,50,12.5`, ['Is Now remaining or used?']],
  ...['Used 2', 'Consumed', 'Job 2 (yd)'].map((name) => [
    `${ROLL},Used,${name}\nA,72,50,30,8.5`,
    [`Is ${name} remaining or used?`],
  ]),
  [`${ROLL},SKU,Reorder at\nA,72,50,120,5`, [FULL]],
  ...['Qty', 'Rolls', 'On hand (rolls)'].map((name) => [
    `${ROLL},${name}\nA,72,50,2`,
    ['A-1', 'A-2'].map((label) => FULL.replace('A', label)),
  ]),
  [`${ROLL},In stock\nA,72,50,3`, ['Is In stock remaining or quantity?']],
  ['Label,Width (in),Rolls,Yards\nA,72,2,50', ['Is Rolls quantity?']],
  ['Label,Width (in),Yards per roll,Left\nA,72,50,full', [FULL]],
  ['Label,Width,Unit,Length,Unit\nA,72,in,50,yd', [FULL]],
  ['Label,Width (in),Yards\nA,72,50\nB,72,0', [FULL]],
  [`${ROLL},Left\nA,72,49,50`, [FULL]],
  [`${ROLL},Left\nA,72,12,50`, [expect.stringMatching(/^Row 2: Left: Must be between/)]],
  ['Label,Width (in),Length (ft)\nA,72,"1,200"', ['A 1828.8 wide, 365760 of 365760']],
  [`${ROLL},Weight\nA,７２,５０,６．５`, [FULL]],
  ['Fabric,Color,Width,Yards\nSunbrella,Navy,72",50', [FULL.replace('A', 'Sunbrella Navy')]],
  [`${ROLL}\n,72,50`, [FULL.replace('A', 'R1')]],
  [`${ROLL},Status\nA,72,50,In stock\nB,72,50,On order`, [FULL]],
  ...['Left after job', 'Used to date', 'Year end count'].map((name) => [
    `${ROLL},${name}\nA,72,50,~12 1/2`,
    [`Is ${name} remaining or used?`],
  ]),
  [`${ROLL},Qty on order,Date last used\nA,72,50,20,01.02.27`, [FULL]],
  ['Label,Width mm,Length mm,Now\nA,900,50000,12000', ['Is Now remaining or used?']],
  ['Label,Width (in),Yards,Used (yd)\nA,72,50,38', ['Is Yards original or remaining?']],
  ['Label,Width (in),Yards,Now\nA,72,50,12.5', ['Is Now remaining?']],
  ['Label,Width (in),Yards,Left\nA,72,50,12', [TWELVE_LEFT]],
  ...['Per yard', '£ m', 'NZ$/m'].map((name) => [`${ROLL},${name}\nA,72,50,12`, [FULL]]),
  ['Label,Width (in),cm,Length (yd)\nA,72,183,50', [FULL]],
  [`${ROLL},Used\nA,72,50,No\nB,72,50,half`, [FULL, 'Row 3: Used: “half” is not a length']],
  [`${ROLL},Left\nA,72,50,1/2`, [expect.stringMatching(/^Row 2: Left: Give this a unit/)]],
  [`${ROLL},% left\nA,72,50,0.24`, ['Row 2: % left: Write this with its sign, such as 25%']],
  [`${ROLL},Status\nA,72,50,\nB,72,50,Used up`, [FULL]],
  ['A,72,50\nB,60,20', ['Which is width?', 'Which is remaining?']],
  ['Label,Width,Length\nA,54,50', ['Unit of size?', 'Unit of stock?']],
  ['Label,Width,Length,Unit\nA,54,50,yd', ['Unit of size?']],
])('%j', async (text, expected) =>
  expect(await rollsIn(text, { longestRoll: mm(500_000) })).toEqual(expected),
);

test('the answer settles a Quantity beside a Length', async () => {
  const text = 'Label,Width (in),Length,Quantity,Unit\nA,72,50,12,yd';
  const [{ key }] = (await stockList(text)).layout.open;
  expect(await rollsIn(text, { columns: { [key]: { field: 'remaining' } } })).toEqual([TWELVE_LEFT]);
  expect(await rollsIn(text, { columns: { [key]: { field: 'quantity' } } })).toHaveLength(12);
});

const priced = (heading, cell, options) =>
  stockList(`Label\tWidth\tLength\t${heading}\nA\t3 m\t50 m\t${cell}`, options);

test.each([
  ['Price (€/m²)', '4,20', 1260, 'm'],
  ['€/m2', '4.20', 1260, 'm'],
  ['Price', '4,20 €/m²', 1260, 'm'],
  ['Price per roll', '625', 1250, 'm'],
  ['Roll price', '625', 1250, 'm'],
  ['Cost/roll', '1,250.00', 2500, 'm'],
  ['Price', '1.250,00 per roll', 2500, 'm'],
  ['Price per m', '1,250.00', 125_000, 'm'],
  ['Price per m', "1'250.50", 125_050, 'm'],
  ['Price per m', '12,50 EUR', 1250, 'm'],
  ['Price per m', 'CHF 12,50', 1250, 'm'],
  ['Price per m', 'Fr. 12.–', 1200, 'm'],
  ['Price per m', '12.345', 1235, 'm'],
  ['Price per m', '- €', null, 'm'],
  ['Cost', '$18.50/yd', 1850, 'yd'],
  ['Price ($/ft)', '2', 600, 'yd'],
])('%s of %s', async (heading, cell, priceCents, priceUnit) => {
  expect(await priced(heading, cell)).toMatchObject({
    drafts: [{ priceCents, priceUnit }],
    barePrice: undefined,
  });
});

test('a price that does not say what it buys waits for the answer', async () => {
  expect(await priced('Price', '625')).toMatchObject({ drafts: [{ priceCents: null }], barePrice: '625' });
  expect((await priced('Price', '625', { priceBasis: 'roll' })).drafts).toMatchObject([{ priceCents: 1250 }]);
  expect((await priced('Price per kg', '6')).badRows).toHaveLength(1);
});

test('a price in another currency is kept as a note, and never as the price', async () => {
  for (const [heading, cell] of [
    ['Price per m', 'CHF 12,50'],
    ['Price ($/m)', '12.50'],
    ['Price per m\tCurrency', '12.50\tGBP'],
  ])
    expect(await priced(heading, cell, { currency: '€' })).toMatchObject({
      drafts: [{ priceCents: null, notes: expect.stringMatching(/^Price.*m.*12/) }],
      notices: [expect.stringContaining('prices are in €')],
    });
  for (const [currency, cell] of [
    ['€', '12,50 EUR'],
    ['$', 'CAD 12.50'],
    ['kr ', '12,50 SEK'],
  ])
    expect((await priced('Price per m', cell, { currency })).drafts).toMatchObject([{ priceCents: 1250 }]);
});

test('reads a supplier’s words', async () => {
  const { drafts, notices } = await stockList(
    'Roll,Fabric,Weight,Width (in),Qty (yds)\nD1,Dacron HT,6.5 oz,54,50\nS1,Sunbrella,9.25,60,12.3\nV1,Vinyl,610 gsm,61,5',
  );
  expect(drafts).toMatchObject([
    { material: 'Dacron', product: 'Dacron HT', weightUnit: 'sm oz', weightOz: 6.5, width: inches(54) },
    { material: 'Sunbrella', product: null, weightUnit: 'oz/yd²', originalLength: yards(12.3) },
    { material: 'Other', product: 'Vinyl', weightUnit: 'g/m²' },
  ]);
  expect(notices).toEqual(['Filed under the material Other: Vinyl.']);
});

test('a long description is shortened, and kept whole in the notes', async () => {
  const words = 'Sunbrella Marine Grade solution-dyed acrylic canvas for covers and awnings';
  expect((await stockList(`${ROLL},Description\nA,60,50,${words}`)).drafts).toMatchObject([
    {
      material: 'Sunbrella',
      product: 'Sunbrella Marine Grade solution-dyed acrylic canvas for',
      notes: words,
    },
  ]);
});

test('a row with no label never takes the label of a roll in the loft', async () => {
  const known = new Map([['r1', [{ width: mm(900), originalLength: mm(9000) }]]]);
  expect((await stockList(`${ROLL},Color\n,72,50,White`, { known })).drafts).toMatchObject([{ label: 'R2' }]);
});

test('says when only the longest-roll setting is in the way', async () => {
  expect(await stockList('Label,Width mm,Length m\nD1,900,100')).toMatchObject({
    drafts: [],
    overlong: mm(100_000),
  });
});

test('a row recounts a roll only where it plainly means that roll', async () => {
  const stored = {
    width: mm(1372),
    originalLength: mm(50_000),
    remainingLength: mm(30_000),
    archivedAt: null,
  };
  const alike = { a: [stored], b: [stored], c: [stored, stored], d: [{ ...stored, archivedAt: 1 }] };
  const known = new Map(Object.entries({ ...alike, e: [stored], f: [stored], g: [stored] }));
  const rows = ['A,,12', 'B,,0', 'C,,5', 'D,,5', 'E,,5', 'E,,6', 'F,900,5', 'G,1372,', 'H,900,5', 'H,900,6'];
  const { drafts } = await stockList(['Label,Width mm,Counted (m)', ...rows].join('\n'), { known });
  expect(
    arrivalsOf(drafts, known, 'Recount').map(
      ({ fate, why, roll }) => why ?? `${fate} ${roll.remainingLength / mm(1000)}`,
    ),
  ).toEqual([
    'recounted 12',
    'recounted 0',
    'several rolls have this label',
    'the roll is archived',
    'several rows have this label',
    'several rows have this label',
    'the roll has another width',
    'no length was counted',
    'added 5',
    'added 6',
  ]);
});

test('the columns that are taken as Used are added together, each in its own unit', async () => {
  const list = `${ROLL},Used,Bimini (ft),Dodger\nB,72,50,some,3,1\nA,72,50,30,15,3\nC,72,50,30,,21`;
  const columns = { ':bimini (ft)': { field: 'used' }, ':dodger': { field: 'used' } };
  expect(await rollsIn(list, { columns })).toEqual([
    TWELVE_LEFT,
    'Row 2: Used: “some” is not a length',
    'Row 4: Dodger: More than the roll’s length',
  ]);
});
