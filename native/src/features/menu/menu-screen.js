import { useTranslation } from 'react-i18next';
import { Avatar, CountBadge, FeedRow, MenuGroup, Row, Screen } from '@/components';
import { useSignOut } from '@/features/accounts/sign-out';
import { useOutbox } from '@/lib/outbox';
import { useSession } from '@/lib/session';
import { useSignInHref } from '@/lib/sign-in-gate';
import { describeAccount, useModules } from './modules';

function AccountCard({ user }) {
  const { t } = useTranslation('home');
  const href = useSignInHref();
  if (!user)
    return (
      <FeedRow
        icon="log-in"
        tone="accent"
        title={t('common:signIn')}
        detail={t('menu.signInHint')}
        href={href}
      />
    );
  return (
    <FeedRow
      left={<Avatar name={user.name} size={48} />}
      title={user.name}
      detail={describeAccount(user, t)}
      href="/settings"
    />
  );
}

export function MenuScreen() {
  const { t } = useTranslation('home');
  const { user } = useSession();
  const groups = useModules();
  const signOut = useSignOut();
  const unsent = useOutbox().length;
  return (
    <Screen title={t('tabs.menu')} back={false}>
      <AccountCard user={user} />
      {groups.map(({ key, entries }) => (
        <MenuGroup key={key} title={t(`groups.${key}`)}>
          {entries.map((entry) => (
            <Row key={entry.key} icon={entry.icon} label={t(`modules.${entry.key}`)} href={entry.href} />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup title={t('groups.account')}>
        {user && <Row icon="user-plus" label={t('menu.joinTeam')} href="/join" />}
        {user && <Row icon="key" label={t('menu.roleRequest')} href="/role-request" />}
        {user && (
          <Row
            icon="upload-cloud"
            label={t('menu.outbox')}
            href="/outbox"
            right={unsent ? <CountBadge count={unsent} /> : undefined}
          />
        )}
        <Row icon="settings" label={t('menu.settings')} href="/settings" />
        <Row icon="info" label={t('menu.about')} href="/about" />
        {user && <Row icon="log-out" label={t('accounts:signOut.action')} onPress={signOut} />}
      </MenuGroup>
    </Screen>
  );
}
