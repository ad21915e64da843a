import { TEAM_OWNER_ROLES } from '@election-platform/contract/teams';
import { useTranslation } from 'react-i18next';
import { Empty, Hero, MenuGroup, QueryState, Row, Screen } from '@/components';
import { useSession } from '@/lib/session';
import { SeatOffers } from './seat-offers';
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
  const mayOwn = useSession().user?.roles.some((role) => TEAM_OWNER_ROLES.includes(role));
  const start = { label: t('new.title'), href: '/teams/new' };
  const join = { label: t('join.withCode'), href: '/join' };
  return (
    <Screen title={t('title')} access="user" onRefresh={query.refetch}>
      <SeatOffers />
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
                text={t(mayOwn ? 'list.startHint' : 'list.joinHint')}
                action={mayOwn ? start : join}
              />
            )}
            <MenuGroup>
              {mayOwn && items.length > 0 && <Row icon="plus" {...start} />}
              {(mayOwn || items.length > 0) && <Row icon="user-plus" {...join} />}
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
