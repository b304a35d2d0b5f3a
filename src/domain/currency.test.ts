import { formatMoney } from './cloth';
import { currencyOf, currencyProblem } from './currency';

test.each([
  [' £ ', '£12.50'],
  ['NZ$', 'NZ$12.50'],
  ['kr', 'kr 12.50'],
  ['Fr.', 'Fr. 12.50'],
  ['', '12.50'],
])('%j gives %s', (typed, shown) => {
  expect([formatMoney(1250, currencyOf(typed)), currencyProblem(currencyOf(typed))]).toEqual([
    shown,
    undefined,
  ]);
});

test.each([
  ['$5', 'no figure'],
  ['dollars', 'at most 4'],
])('%s is refused', (typed, cause) => expect(currencyProblem(currencyOf(typed))).toContain(cause));
