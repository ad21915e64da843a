import { originalOf } from '@election-platform/contract/translation-rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, TextField } from '@/components';
import { DeleteButton } from '@/features/admin/delete-button';
import { FormScreen, Loaded, useFreshCall } from '@/features/admin/frames';
import { useCallForm } from '@/lib/form';
import { CandidacyEditor } from './candidacy-editor';
import { MergeButton } from './merge-button';
import { sendingPictureAs } from './picture';
import { ProfileFields, profileValues } from './profile-fields';

function ProfileForm({ profile, ...screen }) {
  const { t } = useTranslation('profiles');
  const withWords = !profile.selfPublished;
  const call = profile.id ? 'updateProfile' : 'createProfile';
  const form = useCallForm(call, {
    defaultValues: {
      name: profile.name ?? '',
      version: profile.version,
      ...profileValues(profile, { withWords }),
    },
  });
  // A new profile stays open, since its candidacies come next.
  const onSaved = profile.id ? undefined : ({ id }) => router.replace(`/admin/profiles/${id}`);
  return (
    <FormScreen
      {...screen}
      form={form}
      call={call}
      action={profile.id ? undefined : t('people.save')}
      params={{ profileId: profile.id }}
      prepare={sendingPictureAs('photoUrl')}
      onSaved={onSaved}
    >
      <TextField control={form.control} name="name" label={t('form.name')} />
      <ProfileFields control={form.control} profile={profile} withWords={withWords} />
      {!withWords && <Callout text={t('form.ownWords')} />}
      {profile.id && <CandidacyEditor profile={profile} />}
      {profile.id && !profile.userId && <MergeButton kind="profile" id={profile.id} />}
      {profile.id && !profile.userId && profile.contests.length === 0 && (
        <DeleteButton
          call="deleteProfile"
          params={{ profileId: profile.id }}
          label={t('people.delete')}
          text={t('people.deleteText')}
          leaveTo="/admin/profiles"
        />
      )}
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('profiles');
  const { id: profileId } = useLocalSearchParams();
  const isNew = profileId === 'new';
  const screen = { title: t(isNew ? 'people.add' : 'people.edit') };
  return (
    <Loaded {...screen} isNew={isNew} query={useFreshCall('getProfile', { profileId }, { enabled: !isNew })}>
      {(profile) => <ProfileForm {...screen} key={profileId} profile={originalOf(profile)} />}
    </Loaded>
  );
}
