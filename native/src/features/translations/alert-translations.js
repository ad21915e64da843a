import { useTranslation } from 'react-i18next';
import { useField } from '@/components';
import { offeredLanguages } from '@/lib/i18n/choice';
import { usePreferences } from '@/lib/preferences';
import { LanguageChips } from './language-chips';
import { TranslationFields } from './translation-fields';

/** What `sendAlert` takes from a form that holds `language`, `alsoIn` and `translations`. */
export function alertLanguages({ language, alsoIn, translations }) {
  const others = alsoIn.filter((other) => other !== language);
  return {
    language,
    translations: Object.fromEntries(
      others.map((other) => [other, { text: translations[other]?.text ?? '' }]),
    ),
  };
}

export function AlertTranslations({ control }) {
  const { t } = useTranslation('translations');
  const offered = offeredLanguages(usePreferences());
  const language = useField({ control, name: 'language' });
  const alsoIn = useField({ control, name: 'alsoIn' });
  const others = offered.filter((other) => other !== language.value);
  if (!others.length) return null;
  return (
    <>
      <LanguageChips
        label={t('alert.writtenIn')}
        languages={offered}
        value={language.value}
        onChange={language.onChange}
      />
      <LanguageChips
        multiple
        label={t('alert.add')}
        hint={t('alert.hint')}
        languages={others}
        value={alsoIn.value}
        onChange={alsoIn.onChange}
      />
      {others
        .filter((other) => alsoIn.value.includes(other))
        .map((other) => (
          <TranslationFields
            key={other}
            control={control}
            prefix={`translations.${other}.`}
            kind="alert"
            language={other}
          />
        ))}
    </>
  );
}
