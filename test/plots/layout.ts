// A layout for the plots' tests, and where its lines must fall, worked out apart from the code.

export const pointsOf = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

export const NAMES = ['Ø "é" <&\'>', 'A;PD0,0;\u0003SP4', 'x\n0\nEOF\\P%%d^Ł'];

/** No turn or mirror maps it onto itself. */
const pattern = {
  cutLine: pointsOf('0,0 3000.33,0 2500,400.27 0,700'),
  edges: [
    { name: 'Seam 1', finish: 'seam', allowanceMm: 10, points: pointsOf('10,10 2900,10') },
    { name: 'Head', finish: 'raw', allowanceMm: 0, points: pointsOf('2500,400.27 0,700') },
  ],
  marks: [
    { kind: 'guide', points: pointsOf('100,100 200,150') },
    { kind: 'notch', points: pointsOf('500,10') },
  ],
};

const small = { cutLine: pointsOf('0,0 900,0 0,500'), edges: [], marks: [] };

export const LAYOUT = {
  lengthMm: 7000,
  widthMm: 1000,
  pieces: [
    { label: NAMES[0], number: 1, pattern, placement: { rotation: 0, x: 0, y: 0 } },
    { label: NAMES[1], number: 2, pattern, placement: { rotation: 180, x: 5500.5, y: 1000 } },
    { label: NAMES[2], number: 3, pattern: small, placement: { rotation: 90, x: 7000, y: 50 } },
  ],
};

const notch = (x, y) => [-4, 4].flatMap((dx) => [-4, 4].map((dy) => `${x},${y} ${x + dx},${y + dy}`));

/** A closed line repeats its first point. */
export const LINES = {
  mark: ['100,100 200,150', ...notch(500, 10), '5400.5,900 5300.5,850', ...notch(5000.5, 990)].map(pointsOf),
  seam: ['10,10 2900,10', '5490.5,990 2600.5,990'].map(pointsOf),
  cut: [
    '0,0 3000.33,0 2500,400.27 0,700 0,0',
    '5500.5,1000 2500.17,1000 3000.5,599.73 5500.5,300 5500.5,1000',
    '7000,50 7000,950 6500,50 7000,50',
  ].map(pointsOf),
};

export const ALONE = {
  lengthMm: 900,
  widthMm: 500,
  pieces: [{ label: 'Patch', pattern: small, placement: { rotation: 0, x: 0, y: 0 } }],
};
