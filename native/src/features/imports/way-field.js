import { useTranslation } from 'react-i18next';
import { ChipGroup, Field } from '@/components';

const WAYS = {
  stage: ['candidates', 'provisional', 'final'],
  layout: ['rows', 'name', 'party', 'groups'],
  matchBy: ['code', 'name'],
  winners: ['column', 'most-votes'],
};

/** One of the ways to read a file. `also(value)` gives other choices that change with it. */
export function WayField({ job: { choices, choose }, name, also }) {
  const { t } = useTranslation('imports', { keyPrefix: name });
  const options = WAYS[name].map((value) => ({ value, label: t(value) }));
  return (
    <Field label={t('label')} hint={t(`${choices[name]}-hint`)}>
      <ChipGroup
        label={t('label')}
        options={options}
        value={choices[name]}
        onChange={(value) => value !== choices[name] && choose({ [name]: value, ...also?.(value) })}
      />
    </Field>
  );
}
