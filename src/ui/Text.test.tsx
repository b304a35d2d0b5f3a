import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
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

// Android scales text by up to 2, and applies a lower limit to the letters but not to the line height.
test.each([
  [{ variant: 'body' }, 2, { ios: 24, android: 24 }],
  [{ variant: 'body', fixed: true }, 1.3, { ios: 24 }],
  [{ variant: 'title' }, 1.3, { ios: 34 }],
  [{ variant: 'tab' }, 1, { ios: 19 }],
])('the lines of %j grow no more than its letters', async (props, mostScale, lineHeights) => {
  await render(<Text {...props}>Luff</Text>);
  const { style, maxFontSizeMultiplier } = screen.getByText('Luff').props;
  expect(maxFontSizeMultiplier).toBe(mostScale);
  expect(StyleSheet.flatten(style).lineHeight).toBe(lineHeights[Platform.OS]);
});
