import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager, Platform } from 'react-native';
import { formatDay } from '@/lib/format';
import { currentLanguage, i18n } from '@/lib/i18n';
import { chooseLanguage, startLanguage } from '@/lib/i18n/choice';
import { textStyle } from '@/lib/i18n/layout';
import { usePreferences } from '@/lib/preferences';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function startOn(...tags) {
  getLocales.mockReturnValue(tags.map((languageTag) => ({ languageTag })));
  await startLanguage();
}

beforeEach(() => {
  jest.clearAllMocks();
  usePreferences.setState({}, true);
});

test('the first of the phone’s languages that the app has is the default, until a person chooses', async () => {
  await startOn('de-DE', 'fr-SN', 'en-GB');
  expect(formatDay('2030-05-01')).toBe('1 mai 2030');

  await chooseLanguage('hi');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  await startLanguage();
  expect(currentLanguage()).toBe('hi');
});

test('a phone restarts to mirror its layout, but only once if that does not take', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await startOn('ur-PK');
  await startOn('ur-PK');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('Arabic gets its own plural forms on an engine that has no plural rules', async () => {
  await startOn('ar');
  const forms = [1, 2, 3, 11, 100].map(
    (count) => i18n.t('age.days', { count, returnDetails: true }).exactUsedKey,
  );
  expect(forms).toEqual(['one', 'two', 'few', 'many', 'other'].map((form) => `age.days_${form}`));
});

test('in Urdu a phone number keeps its order, alone or in a sentence that starts with a Latin name', async () => {
  await startOn('ur-PK');
  const phone = '+92 300 1234567';
  const sentence = i18n.t('reports:callAt', { name: 'Lena', phone });

  expect(sentence).toContain(`\u2068${phone}\u2069`);
  expect(textStyle(sentence, 'text-[14px]')).toMatchObject({ writingDirection: 'rtl', lineHeight: 24 });
  expect(textStyle(phone, '', { isInput: true })).toEqual({
    writingDirection: 'ltr',
    textAlign: Platform.select({ ios: 'left', android: 'right' }),
  });
});
