import { PROFILE_ROLES } from '@election-platform/contract/profiles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';
import { useCallForm } from '@/lib/form';
import { useCall } from '@/lib/query';
import { Editor, FRESH, Loaded } from './editor';
import { ProfileFields, profileValues } from './profile-fields';

function MyProfileForm({ profile, ...screen }) {
  const { t } = useTranslation('profiles');
  const form = useCallForm('saveMyProfile', { defaultValues: profileValues(profile) });
  return (
    <Editor
      {...screen}
      form={form}
      call="saveMyProfile"
      pictureField="photoUrl"
      onSaved={({ id }) => router.dismissTo(`/profiles/${id}`)}
    >
      <Callout text={t(profile.hidden ? 'hidden' : 'form.public')} />
      <ProfileFields control={form.control} profile={profile} />
    </Editor>
  );
}

export function MyProfileScreen() {
  const { t } = useTranslation('profiles');
  const screen = { title: t('mine'), access: PROFILE_ROLES };
  return (
    <Loaded {...screen} query={useCall('getMyProfile', {}, FRESH)}>
      {({ profile }) => <MyProfileForm {...screen} profile={profile ?? {}} />}
    </Loaded>
  );
}
