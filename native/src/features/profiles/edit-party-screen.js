import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, PhotosField, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useCall } from '@/lib/query';
import { Editor, FRESH, Loaded, pictureValue } from './editor';

function PartyForm({ party: { id: partyId, name = '', shortName, colour, bio = '', symbolUrl }, ...screen }) {
  const { t } = useTranslation('profiles');
  const call = partyId ? 'updateParty' : 'createParty';
  const form = useCallForm(call, {
    defaultValues: { name, shortName, colour, bio, picture: pictureValue(symbolUrl) },
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'colour' });
  const swatch = /^#[0-9a-f]{6}$/i.test(typed) && (
    <View className="mr-3 h-7 w-7 rounded-full" style={{ backgroundColor: typed }} />
  );
  return (
    <Editor
      {...screen}
      form={form}
      call={call}
      extra={{ partyId }}
      pictureField="symbolUrl"
      onSaved={() => goBack()}
    >
      <TextField control={control} name="name" label={t('form.name')} />
      <TextField
        control={control}
        name="shortName"
        label={t('form.shortName')}
        hint={t('form.shortNameHint')}
      />
      <TextField
        control={control}
        name="colour"
        label={t('form.colour')}
        hint={t('form.colourHint')}
        autoCapitalize="none"
        right={swatch}
      />
      <PhotosField control={control} name="picture" label={t('form.symbol')} max={1} />
      <TextField control={control} name="bio" label={t('about')} multiline maxLength={4000} />
    </Editor>
  );
}

export function EditPartyScreen() {
  const { t } = useTranslation('profiles');
  const { id: partyId } = useLocalSearchParams();
  const isNew = partyId === 'new';
  const screen = { title: t(isNew ? 'parties.add' : 'parties.edit'), access: ['admin'] };
  return (
    <Loaded {...screen} isNew={isNew} query={useCall('getParty', { partyId }, { ...FRESH, enabled: !isNew })}>
      {(party) => <PartyForm {...screen} party={party} />}
    </Loaded>
  );
}
