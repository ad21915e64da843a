import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  MenuGroup,
  QueryState,
  Row,
  Screen,
  Section,
  StatusBadge,
  Text,
} from '@/components';
import { EditShortcut } from '@/features/elections/edit-shortcut';
import { OfficialNotice } from '@/features/elections/official-notice';
import { ContentMenu } from '@/features/moderation/content-menu';
import { FIGURES, hrefOfFigure } from '@/features/public-records/links';
import { useCall } from '@/lib/query';
import { useSession } from '@/lib/session';
import { Contests, Experience, ProfileHeading, useRecordLines } from './profile-parts';

function PublicRecord({ profile: { id, record } }) {
  const { t } = useTranslation('profiles');
  const linesOf = useRecordLines();
  return (
    <Section title={t('record.title')}>
      {record && (
        <MenuGroup>
          {linesOf(record).map(([label, value], index) => (
            <Row key={label} label={label} value={value} href={hrefOfFigure(id, FIGURES[index])} />
          ))}
        </MenuGroup>
      )}
      <Text variant="caption" tone="muted" className="px-1">
        {t(record ? 'record.how' : 'record.none')}
      </Text>
    </Section>
  );
}

function Profile({ profile, isOwn }) {
  const { t } = useTranslation('profiles');
  const claim = { pathname: '/role-request', params: { profileId: profile.id, profileName: profile.name } };
  return (
    <>
      <ProfileHeading profile={profile} />
      {profile.hidden && <Callout tone="attention" text={t('hidden')} />}
      {(profile.bio || profile.experience.length > 0) && (
        <Card className="items-start">
          <StatusBadge tone="neutral" label={t(profile.selfPublished ? 'selfPublished' : 'byOperator')} />
          <Text>{profile.bio || t('seeExperience')}</Text>
        </Card>
      )}
      <Experience entries={profile.experience} />
      <MenuGroup title={t('links')}>
        {profile.partyId && (
          <Row icon="flag" label={profile.partyName} href={`/parties/${profile.partyId}`} />
        )}
        {profile.candidacies.map(({ id, constituencyId, constituencyName, holdsOffice }) => (
          <Row
            key={id}
            icon="map-pin"
            label={constituencyName}
            hint={t(holdsOffice ? 'holdsOfficeHere' : 'standingHere')}
            href={`/complaints?constituencyId=${constituencyId}`}
          />
        ))}
      </MenuGroup>
      <Contests contests={profile.contests} />
      <PublicRecord profile={profile} />
      {isOwn && <Button variant="secondary" icon="edit-3" label={t('editMine')} href="/profiles/me" />}
      {!profile.userId && <Button variant="quiet" label={t('claim')} href={claim} />}
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('profiles');
  const { id: profileId } = useLocalSearchParams();
  const { user } = useSession();
  const profile = useCall('getProfile', { profileId });
  const isOwn = Boolean(user) && profile.data?.userId === user.id;
  return (
    <Screen
      title={t('profile')}
      onRefresh={profile.refetch}
      actions={
        profile.data && (
          <>
            <EditShortcut href={`/admin/profiles/${profile.data.id}`} />
            {!isOwn && (
              <ContentMenu
                kind="profile"
                id={profile.data.id}
                photoUrls={[profile.data.photoUrl].filter(Boolean)}
              />
            )}
          </>
        )
      }
    >
      <OfficialNotice />
      <QueryState query={profile}>{(data) => <Profile profile={data} isOwn={isOwn} />}</QueryState>
    </Screen>
  );
}
