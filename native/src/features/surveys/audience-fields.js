import { GENDERS, THEMES } from '@election-platform/contract/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceField, NumberField, Section, Text } from '@/components';
import { AreaField } from '@/features/areas/area-field';

export function AudienceFields({ control, known }) {
  const { t } = useTranslation('surveys');
  const optionsOf = (values, group) =>
    values.map((value) => ({ value, label: t(`common:${group}.${value}`) }));
  return (
    <Section title={t('build.audience')}>
      <Text tone="muted">{t('build.audienceHint')}</Text>
      <AreaField
        control={control}
        name="target.constituencyIds"
        label={t('build.constituencies')}
        known={known}
        multiple
      />
      <ChoiceField
        control={control}
        name="target.themes"
        label={t('build.themes')}
        options={optionsOf(THEMES, 'themes')}
        multiple
      />
      <View className="flex-row gap-3">
        {['ageMin', 'ageMax'].map((name) => (
          <View key={name} className="flex-1">
            <NumberField control={control} name={`target.${name}`} label={t(`build.${name}`)} />
          </View>
        ))}
      </View>
      <ChoiceField
        control={control}
        name="target.gender"
        label={t('build.gender')}
        options={optionsOf(GENDERS, 'genders')}
        clearable
      />
    </Section>
  );
}
