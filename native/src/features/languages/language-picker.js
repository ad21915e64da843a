import { LANGUAGES } from '@election-platform/contract/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, Tappable, Text, toast } from '@/components';
import { currentLanguage } from '@/lib/i18n';
import { chooseLanguage, offeredLanguages } from '@/lib/i18n/choice';
import { usePreferences } from '@/lib/preferences';

/** Each language under its own name, so that somebody who cannot read this one can leave it. */
function useChoice() {
  const { t } = useTranslation();
  return {
    label: t('language.title'),
    options: offeredLanguages(usePreferences()).map((value) => ({ value, label: LANGUAGES[value].name })),
    value: currentLanguage(),
    onChange: (language) =>
      chooseLanguage(language).catch(() => toast(t('language.needsSignal'), 'attention')),
  };
}

export const LanguagePicker = () => <ChipGroup {...useChoice()} />;

/** The same choice, quietly, on the brand's colour. */
export function LanguageLine() {
  const { label, options, value, onChange } = useChoice();
  if (options.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={label} className="-mx-3 -my-4 flex-row flex-wrap justify-center">
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 min-w-11 items-center justify-center border-b-2 px-1.5 ${option.value === value ? 'border-accent' : 'border-brand'}`}
        >
          <Text variant="label" tone={option.value === value ? 'accent' : 'onBrand'}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
