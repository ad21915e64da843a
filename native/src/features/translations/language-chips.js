import { LANGUAGES } from '@election-platform/contract/languages';
import { ChipGroup, Field } from '@/components';

export function LanguageChips({ label, hint, languages, ...chips }) {
  const options = languages.map((value) => ({ value, label: LANGUAGES[value]?.name ?? value }));
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} options={options} {...chips} />
    </Field>
  );
}
