import { LANGUAGES } from '@election-platform/contract/languages';
import { useTranslation } from 'react-i18next';
import { ChipGroup, toast } from '@/components';
import { currentLanguage } from '@/lib/i18n';
import { chooseLanguage, offeredLanguages } from '@/lib/i18n/choice';
import { usePreferences } from '@/lib/preferences';

/** Each language under its own name, so that somebody who cannot read this one can leave it. */
export function LanguagePicker() {
  const { t } = useTranslation();
  const options = offeredLanguages(usePreferences()).map((value) => ({
    value,
    label: LANGUAGES[value].name,
  }));
  const choose = (language) =>
    chooseLanguage(language).catch(() => toast(t('language.needsSignal'), 'attention'));
  return (
    <ChipGroup label={t('language.title')} options={options} value={currentLanguage()} onChange={choose} />
  );
}
