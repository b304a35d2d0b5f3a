import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test.each([
  ['P1 cut. 2.98 m left', 'P1 cut. 2.98~m left'],
  ['393 11/16 in × 1,350 mm', '393~11/16~in × 1,350~mm'],
  ['Luff 29 ft 6 5/16 in, foot 11 ft', 'Luff 29~ft~6~5/16~in, foot 11~ft'],
  ['3 marked, 2 more', '3 marked, 2 more'],
])('%s breaks only between its figures', async (words, shown) => {
  await render(<Text>{words}</Text>);
  expect(screen.toJSON().children.join('')).toBe(shown.replaceAll('~', '\u00a0'));
});
