import { useTranslation } from 'react-i18next';
import { Empty, Hero, MenuGroup, QueryState, Row, Screen } from '@/components';
import { useSession } from '@/lib/session';
import { useMyTeams } from './use-my-teams';

function TeamCard({ team }) {
  const { t } = useTranslation('teams');
  return (
    <Hero
      href={`/teams/${team.id}`}
      overline={t(`roles.${team.role}`)}
      title={team.name}
      text={team.lead && t('list.ownedBy', { name: team.ownerName })}
      strip={team.lead ? t('reportsTo', { name: team.lead.name }) : t('list.yours')}
      stripAction={t('list.open')}
    />
  );
}

export function TeamsScreen() {
  const { t } = useTranslation('teams');
  const query = useMyTeams();
  const isCandidate = useSession().user?.roles.includes('candidate');
  const start = { label: t('new.title'), href: '/teams/new' };
  const join = { label: t('join.withCode'), href: '/join' };
  return (
    <Screen title={t('title')} access="user" onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) => (
          <>
            {items.map((team) => (
              <TeamCard key={team.id} team={team} />
            ))}
            {!items.length && (
              <Empty
                icon="users"
                title={t('list.empty')}
                text={t(isCandidate ? 'list.startHint' : 'list.joinHint')}
                action={isCandidate ? start : join}
              />
            )}
            <MenuGroup>
              {isCandidate && items.length > 0 && <Row icon="plus" {...start} />}
              {(isCandidate || items.length > 0) && <Row icon="user-plus" {...join} />}
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
