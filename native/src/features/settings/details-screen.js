import { GENDERS, THEMES } from '@election-platform/contract/accounts';
import { useTranslation } from 'react-i18next';
import { Callout, ChoiceField, NumberField, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useSession } from '@/lib/session';
import { SettingsForm } from './settings-form';

export function DetailsScreen() {
  const { t } = useTranslation('settings');
  const { name, birthYear, gender, themes } = useSession().user ?? {};
  const form = useCallForm('updateMe', {
    values: { name, birthYear: String(birthYear ?? ''), gender, themes },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const optionsOf = (values, group) =>
    values.map((value) => ({ value, label: t(`common:${group}.${value}`) }));
  return (
    <SettingsForm form={form} call="updateMe" title={t('details.title')}>
      <TextField
        control={control}
        name="name"
        label={t('accounts:name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Callout title={t('details.optional')} text={t('details.why')} />
      <NumberField control={control} name="birthYear" label={t('details.birthYear')} maxLength={4} />
      <ChoiceField
        control={control}
        name="gender"
        label={t('details.gender')}
        options={[...optionsOf(GENDERS, 'genders'), { value: null, label: t('details.unsaid') }]}
      />
      <ChoiceField
        multiple
        control={control}
        name="themes"
        label={t('details.themes')}
        options={optionsOf(THEMES, 'themes')}
      />
    </SettingsForm>
  );
}
