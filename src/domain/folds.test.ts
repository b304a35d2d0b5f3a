import { describeFold } from './folds';

test.each([
  ['Plate 1,Plate 2,Plate 3,plate 10', 'Plate × 4', null],
  ['Plate,Plate 2,Plate (3),Plate-4', 'Plate × 4', null],
  ['Plate A,Plate B,2-Plate C,2-Plate 1-2', 'Plate × 4', null],
  ['Bottom zip 1,Bottom zip 2,Top zip 1,Top zip 2', 'Zip × 4', null],
  ['Bottom 1,Bottom 2,Top 1,Top 2', 'Bottom and Top × 4', null],
  ['P8,P9,P10,P11', 'Panel × 4', 'P8 to P11'],
  ['P1,P2,P4,P5,P6', 'Panel × 5', 'P1, P2 and 3 more'],
  ['1,2,3,4', 'Panel × 4', '1 to 4'],
  ['Bow,Port,Starboard,Stern', 'Panel × 4', 'Bow, Port and 2 more'],
])('%s fold into %s', (codes, title, span) => {
  expect(describeFold(codes.split(','))).toEqual({ title, span });
});
