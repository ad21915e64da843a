import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Empty, QueryState, Screen, Section } from '@/components';
import { Notice, OneNotice } from '@/components/one-notice';
import { AccountPrompt, RecoveryOffer } from '@/features/accounts/account-prompts';
import { useShowsWelcome } from '@/features/accounts/use-shows-welcome';
import { WelcomeScreen } from '@/features/accounts/welcome-screen';
import { HomeDuties } from '@/features/duty/home-duties';
import { describeAccount, useModules } from '@/features/menu/modules';
import { StuckNotice } from '@/features/outbox/stuck-notice';
import { useCall, useShell } from '@/lib/query';
import { useSession } from '@/lib/session';
import { HomeFeed } from './home-feed';
import { Tiles } from './tiles';
import { Today } from './today';
import { UpcomingElections } from './upcoming-elections';

const QUESTIONS = [
  { key: 'if', icon: 'user-check', href: '/vote/eligibility' },
  { key: 'when', icon: 'calendar', href: '/vote/dates' },
  { key: 'where', icon: 'map-pin', href: '/vote/station' },
  { key: 'how', icon: 'book-open', href: '/vote' },
];
// These have a section or a question of their own above.
const LINKED_ABOVE = ['complaints', 'news', 'vote', 'dates', 'map'];

function Work({ tiles, home }) {
  const { t } = useTranslation('home');
  if (tiles.length === 0) return null;
  return (
    <View className="-mt-3 mb-2">
      <Section title={t('groups.work')}>
        <Tiles tiles={tiles} />
        {home?.needsTeam && (
          <Empty compact title={t('team.empty')} action={{ label: t('team.action'), href: '/teams' }} />
        )}
      </Section>
    </View>
  );
}

function Home() {
  const { t } = useTranslation('home');
  const { user } = useSession();
  const query = useCall('getHome');
  // These two show above every screen, and stand for Home's notice.
  const emergencies = useShell('emergencies').data;
  const hasBanner = emergencies?.count > 0 || user?.suspended;
  const tiles = useModules().flatMap(({ entries }) =>
    entries.map((entry) => ({ ...entry, label: t(`modules.${entry.key}`) })),
  );
  return (
    <Screen
      back={false}
      title={user ? t('greeting', { name: user.name }) : t('common:appName')}
      subtitle={user && describeAccount(user, t)}
      actions={!user && <Button small variant="quiet" label={t('common:signIn')} href="/sign-in" />}
      onRefresh={query.refetch}
    >
      <OneNotice>
        {hasBanner && <Notice kind="banner" />}
        <StuckNotice />
        {user && <AccountPrompt user={user} />}
        <HomeDuties />
        <Today home={query.data} />
        <Work tiles={tiles.filter(({ main }) => main)} home={query.data} />
        <QueryState query={query}>
          {({ elections }) => <UpcomingElections elections={elections} />}
        </QueryState>
        <View className="mt-1">
          <Tiles tiles={QUESTIONS.map((tile) => ({ ...tile, label: t(`questions.${tile.key}`) }))} />
        </View>
        {user && <RecoveryOffer user={user} />}
      </OneNotice>
      {query.data && <HomeFeed home={query.data} user={user} />}
      <Section title={t('more')}>
        <Tiles tiles={tiles.filter(({ key, main }) => !main && !LINKED_ABOVE.includes(key))} />
      </Section>
    </Screen>
  );
}

export function HomeScreen() {
  // With the hook inside the expression, the React Compiler would redraw Home at every change of address.
  const welcome = useShowsWelcome();
  return welcome ? <WelcomeScreen /> : <Home />;
}
