import { codesOf, shortCodesOf } from './codes';

const panelsOf = (...names) =>
  names.map((projectName, index) => ({ code: 'P1', projectId: `${index}`, projectName }));

test.each([
  [['Jib'], ['P1'], ['P1']],
  [
    ['Cushions port side', 'Cushions port bow'],
    ['P1 (Cushions port side)', 'P1 (Cushions port bow)'],
    ['P1 (side)', 'P1 (bow)'],
  ],
  [
    ['Jib', 'Jib'],
    ['P1 (Jib)', 'P1 (Jib #2)'],
    ['P1 (Jib)', 'P1 (#2)'],
  ],
])('panels of %j are told apart', (names, inFull, inShort) => {
  const panels = panelsOf(...names);
  expect([panels.map(codesOf(panels)), panels.map(shortCodesOf(panels))]).toEqual([inFull, inShort]);
});
