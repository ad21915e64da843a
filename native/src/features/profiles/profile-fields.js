import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, NumberField, PhotosField, Section, TextField } from '@/components';
import { pictureValue } from './picture';
import { PartyField } from './party-field';

export function profileValues(
  { bio = '', partyId = null, photoUrl, experience = [] },
  { withWords = true } = {},
) {
  return { partyId, picture: pictureValue(photoUrl), ...(withWords && { bio, experience }) };
}

function ExperienceFields({ control }) {
  const { t } = useTranslation('profiles');
  const { fields, append, remove } = useFieldArray({ control, name: 'experience' });
  return (
    <Section title={t('experience')}>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 border-b border-line pb-3">
          <TextField control={control} name={`experience.${index}.role`} label={t('form.role')} />
          <View className="flex-row gap-3">
            {['from', 'to'].map((end) => (
              <View key={end} className="flex-1">
                <NumberField control={control} name={`experience.${index}.${end}`} label={t(`form.${end}`)} />
              </View>
            ))}
            <View className="pt-7">
              <IconButton
                icon="trash-2"
                label={t('form.removeEntry', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        </View>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('form.addEntry')}
        onPress={() => append({ role: '', from: '', to: '' })}
      />
    </Section>
  );
}

export function ProfileFields({ control, profile, withWords = true }) {
  const { t } = useTranslation('profiles');
  return (
    <>
      <PhotosField control={control} name="picture" label={t('form.photo')} max={1} />
      <PartyField control={control} name="partyId" partyName={profile.partyName} />
      {withWords && (
        <TextField control={control} name="bio" label={t('form.bio')} multiline maxLength={4000} />
      )}
      {withWords && <ExperienceFields control={control} />}
    </>
  );
}
