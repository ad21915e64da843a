import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, goBack, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useCall } from '@/lib/query';
import { CandidacyEditor } from './candidacy-editor';
import { Editor, FRESH, Loaded } from './editor';
import { ProfileFields, profileValues } from './profile-fields';

function ProfileForm({ profile, ...screen }) {
  const { t } = useTranslation('profiles');
  const withWords = !profile.selfPublished;
  const call = profile.id ? 'updateProfile' : 'createProfile';
  const form = useCallForm(call, {
    defaultValues: { name: profile.name ?? '', ...profileValues(profile, { withWords }) },
  });
  // A new profile stays open, since its candidacies come next.
  const onSaved = ({ id }) => (profile.id ? goBack() : router.replace(`/admin/profiles/${id}`));
  return (
    <Editor
      {...screen}
      form={form}
      call={call}
      extra={{ profileId: profile.id }}
      pictureField="photoUrl"
      onSaved={onSaved}
    >
      <TextField control={form.control} name="name" label={t('form.name')} />
      <ProfileFields control={form.control} profile={profile} withWords={withWords} />
      {!withWords && <Callout text={t('form.ownWords')} />}
      {profile.id && <CandidacyEditor profile={profile} />}
    </Editor>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('profiles');
  const { id: profileId } = useLocalSearchParams();
  const isNew = profileId === 'new';
  const screen = { title: t(isNew ? 'people.add' : 'people.edit'), access: ['admin'] };
  return (
    <Loaded
      {...screen}
      isNew={isNew}
      query={useCall('getProfile', { profileId }, { ...FRESH, enabled: !isNew })}
    >
      {(profile) => <ProfileForm {...screen} key={profileId} profile={profile} />}
    </Loaded>
  );
}
