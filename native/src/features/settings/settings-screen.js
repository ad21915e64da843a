import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, Screen, Section, Segmented, Text } from '@/components';
import { DownloadRow } from '@/components/download';
import { useSignOut } from '@/features/accounts/sign-out';
import { LanguagePicker } from '@/features/languages/language-picker';
import { setPreferences, usePreferences } from '@/lib/preferences';
import { useSession } from '@/lib/session';

const THEMES = ['system', 'light', 'dark'];

function AccountGroups({ user }) {
  const { t } = useTranslation('settings');
  const places = [user.constituencyName, ...user.otherConstituencies.map(({ name }) => name)];
  const listed = (values) => values.filter(Boolean).join(' · ');
  return (
    <>
      <MenuGroup title={t('groups.you')}>
        <Row icon="user" label={t('details.title')} hint={user.name} href="/settings/details" />
        <Row
          icon="at-sign"
          label={t('contacts.title')}
          hint={listed([user.phone, user.email])}
          href="/settings/contacts"
        />
        <Row
          icon="map-pin"
          label={t('areas.title')}
          hint={listed(places) || t('common:areas.notListed')}
          href="/settings/constituencies"
        />
        <Row icon="bell" label={t('notifications')} href="/settings/notifications" />
      </MenuGroup>
      <MenuGroup title={t('groups.safety')}>
        <Row icon="lock" label={t('password.title')} href="/settings/password" />
        <Row
          icon="life-buoy"
          label={t('recovery.title')}
          value={t(user.hasRecoveryCode ? 'recovery.made' : 'recovery.none')}
          href="/settings/recovery"
        />
        <Row icon="slash" label={t('blocked')} href="/settings/blocked" />
        <Row icon="shield" label={t('moderation')} href="/moderation" />
      </MenuGroup>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const theme = usePreferences((preferences) => preferences.theme);
  const signOut = useSignOut();
  return (
    <Screen title={t('title')}>
      {user && <AccountGroups user={user} />}
      <Section title={t('common:language.title')}>
        <LanguagePicker />
        <Text variant="caption" tone="muted" className="px-1">
          {t('common:language.translatedBy')}
        </Text>
      </Section>
      <Section title={t('appearance.title')}>
        <Segmented
          label={t('appearance.title')}
          options={THEMES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={theme}
          onChange={(value) => setPreferences({ theme: value })}
        />
      </Section>
      <MenuGroup title={t('groups.data')}>
        <Row icon="file-text" label={t('accounts:terms.title')} href="/terms" />
        <Row icon="eye-off" label={t('accounts:privacy.title')} href="/privacy" />
        {user && (
          <DownloadRow icon="database" label={t('download')} call="exportMe" fileName="my-data.json" />
        )}
        {user && <Row icon="trash-2" tone="danger" label={t('delete.title')} href="/settings/delete" />}
      </MenuGroup>
      {user && (
        <Button
          variant="secondary"
          icon="log-out"
          label={t('accounts:signOut.action')}
          onPress={signOut}
          className="mt-3"
        />
      )}
    </Screen>
  );
}
