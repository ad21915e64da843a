import { originalOf } from '@election-platform/contract/translation-rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PhotosField, TextField } from '@/components';
import { DeleteButton } from '@/features/admin/delete-button';
import { FormScreen, Loaded, useFreshCall } from '@/features/admin/frames';
import { useCallForm } from '@/lib/form';
import { ColourField } from './colour-field';
import { MergeButton } from './merge-button';
import { pictureValue, sendingPictureAs } from './picture';

function PartyForm({ party, ...screen }) {
  const { t } = useTranslation('profiles');
  const { id: partyId, name = '', shortName, colour, bio = '', symbolUrl, contests, version } = party;
  const call = partyId ? 'updateParty' : 'createParty';
  const form = useCallForm(call, {
    defaultValues: { name, shortName, colour, bio, version, picture: pictureValue(symbolUrl) },
  });
  const { control } = form;
  return (
    <FormScreen
      {...screen}
      form={form}
      call={call}
      params={{ partyId }}
      prepare={sendingPictureAs('symbolUrl')}
      action={partyId ? undefined : t('parties.save')}
    >
      <TextField control={control} name="name" label={t('form.name')} />
      <TextField
        control={control}
        name="shortName"
        label={t('form.shortName')}
        hint={t('form.shortNameHint')}
      />
      <ColourField control={control} name="colour" />
      <PhotosField control={control} name="picture" label={t('form.symbol')} max={1} />
      <TextField control={control} name="bio" label={t('about')} multiline maxLength={4000} />
      {partyId && <MergeButton kind="party" id={partyId} />}
      {contests?.length === 0 && (
        <DeleteButton
          call="deleteParty"
          params={{ partyId }}
          label={t('parties.delete')}
          text={t('parties.deleteText')}
          leaveTo="/admin/parties"
        />
      )}
    </FormScreen>
  );
}

export function EditPartyScreen() {
  const { t } = useTranslation('profiles');
  const { id: partyId } = useLocalSearchParams();
  const isNew = partyId === 'new';
  const screen = { title: t(isNew ? 'parties.add' : 'parties.edit') };
  return (
    <Loaded {...screen} isNew={isNew} query={useFreshCall('getParty', { partyId }, { enabled: !isNew })}>
      {(party) => <PartyForm {...screen} party={originalOf(party)} />}
    </Loaded>
  );
}
