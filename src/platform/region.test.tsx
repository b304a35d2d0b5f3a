import { getLocales } from 'expo-localization';
import { deviceRegion } from './region';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [{ measurementSystem: 'us', regionCode: 'US', currencySymbol: '$' }, 'imperial', '.', '$'],
  [{ measurementSystem: 'metric', regionCode: 'US', currencySymbol: '$' }, 'metric', '.', '$'],
  [{ measurementSystem: 'uk', regionCode: 'GB', currencySymbol: '£' }, 'metric', '.', '£'],
  [{ measurementSystem: null, regionCode: 'US' }, 'imperial', '.', '$'],
  [{ measurementSystem: null, regionCode: 'DE', decimalSeparator: ',' }, 'metric', ',', '€'],
  [{ measurementSystem: null, regionCode: null }, 'metric', '.', ''],
])('%j starts in %s', (locale, unitSystem, decimalMark, currencySymbol) => {
  getLocales.mockReturnValue([locale]);
  expect(deviceRegion()).toEqual({ unitSystem, decimalMark, currencySymbol });
});
