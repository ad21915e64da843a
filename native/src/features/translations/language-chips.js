import { LANGUAGES } from '@election-platform/contract/languages';
import { ChipGroup, Field } from '@/components';

export function LanguageChips({ label, hint, languages, ...chips }) {
  // A newer server may offer a language that this app cannot name.
  const options = languages
    .filter((value) => value in LANGUAGES)
    .map((value) => ({ value, label: LANGUAGES[value].name }));
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} options={options} {...chips} />
    </Field>
  );
}
