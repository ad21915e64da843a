import { PROFILE_ROLES } from '@election-platform/contract/profiles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';
import { FormScreen, Loaded, useFreshCall } from '@/features/admin/frames';
import { useCallForm } from '@/lib/form';
import { sendingPictureAs } from './picture';
import { ProfileFields, profileValues } from './profile-fields';

function MyProfileForm({ profile, ...screen }) {
  const { t } = useTranslation('profiles');
  const form = useCallForm('saveMyProfile', { defaultValues: profileValues(profile) });
  return (
    <FormScreen
      {...screen}
      form={form}
      call="saveMyProfile"
      prepare={sendingPictureAs('photoUrl')}
      onSaved={({ id }) => router.dismissTo(`/profiles/${id}`)}
    >
      <Callout text={t(profile.hidden ? 'hidden' : 'form.public')} />
      <ProfileFields control={form.control} profile={profile} />
    </FormScreen>
  );
}

export function MyProfileScreen() {
  const { t } = useTranslation('profiles');
  const screen = { title: t('mine'), access: PROFILE_ROLES };
  return (
    <Loaded {...screen} query={useFreshCall('getMyProfile')}>
      {({ profile }) => <MyProfileForm {...screen} profile={profile ?? {}} />}
    </Loaded>
  );
}
