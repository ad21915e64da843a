import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Screen, Stat, StatRow, Text } from '@/components';
import { SurveyTrend } from '@/features/surveys/survey-trend';
import { useCall } from '@/lib/query';
import { hasNoInbox, NoInbox, OfficeChoice, useOfficeLine } from './office';
import { Places } from './places';
import { WeeklyTrend } from './weekly-trend';

// Each figure opens the inbox at what it counts.
const COUNTED = {
  petitions: {},
  complaints: { tab: 'complaints' },
  unhandled: { view: 'unhandled' },
  overdue: { view: 'overdue' },
};

function durationOf(hours, t) {
  if (hours === null) return t('dashboard.none');
  return hours < 48
    ? t('dashboard.hours', { count: Math.floor(hours) })
    : t('dashboard.days', { count: Math.round(hours / 24) });
}

function Dashboard({ data: { office, offices, counts, firstResponse, weeks, places }, scope, onScope }) {
  const { t } = useTranslation('inbox');
  const areaId = scope.constituencyId ?? (office.areas.length === 1 ? office.areas[0].id : undefined);
  return (
    <>
      <OfficeChoice
        office={office}
        offices={offices}
        constituencyId={scope.constituencyId}
        onChange={onScope}
      />
      <StatRow>
        {Object.entries(COUNTED).map(([name, params]) => (
          <Stat
            key={name}
            value={counts[name]}
            label={t(`dashboard.${name}`)}
            tone={name === 'overdue' && counts.overdue ? 'danger' : 'ink'}
            href={{ pathname: '/inbox', params: { ...scope, ...params } }}
            style={{ flexBasis: 140 }}
          />
        ))}
      </StatRow>
      <Card>
        <Text variant="label">{t('dashboard.firstResponse')}</Text>
        <Text variant="figure">{durationOf(firstResponse.medianHours, t)}</Text>
        {firstResponse.filed > 0 && <Text tone="muted">{t('dashboard.responded', firstResponse)}</Text>}
      </Card>
      <WeeklyTrend weeks={weeks} scope={scope} />
      <Places places={places} areaId={areaId} />
      <SurveyTrend />
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation('inbox');
  const { profileId } = useLocalSearchParams();
  const [scope, setScope] = useState({ profileId });
  const query = useCall('getInboxDashboard', scope);
  return (
    <Screen
      title={t('dashboard.title')}
      subtitle={useOfficeLine(query.data?.office)}
      access="user"
      onRefresh={query.refetch}
    >
      {hasNoInbox(query) ? (
        <NoInbox error={query.error} />
      ) : (
        <QueryState query={query}>
          {(data) => (
            <Dashboard data={data} scope={scope} onScope={(changes) => setScope({ ...scope, ...changes })} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
