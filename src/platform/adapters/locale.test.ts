import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'ja', countryCode: 'JP', languageTag: 'ja-JP', isRTL: false },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
  ],
}));

test('lists the language codes in order of preference', () => {
  expect(locale.getLanguageCodes()).toEqual(['ja', 'en']);
});
