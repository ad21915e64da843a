import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Empty, QueryState, Screen, Table, Tappable, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { FIGURES, hrefOfFigure } from './links';
import { Method } from './method';

function Candidate({ person: { profileId, name, partyName, holdsOffice, record } }) {
  const { t } = useTranslation('publicRecords');
  const facts = [partyName, holdsOffice && t('columns.holdsOffice'), !record && t('noAccount')].filter(
    Boolean,
  );
  return (
    <Tappable href={`/profiles/${profileId}`} className="min-h-11 flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        {facts.length > 0 && (
          <Text variant="caption" tone="muted">
            {facts.join(' · ')}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

function Figure({ person: { profileId, name, record }, figure, constituencyId, labelled }) {
  const { t } = useTranslation('publicRecords');
  const value = record[figure] === null ? '–' : formatNumber(record[figure]);
  return (
    <Tappable
      href={hrefOfFigure(profileId, figure, constituencyId)}
      aria-label={t('figureOf', { name, value, figure: t(`short.${figure}`) })}
      className={`min-h-11 min-w-[68px] ${labelled ? 'flex-1 items-center rounded-xl bg-page px-1 py-2' : 'items-end justify-center'}`}
    >
      <Text variant="heading" tone="positive">
        {value}
      </Text>
      {labelled && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(`short.${figure}`)}
        </Text>
      )}
    </Tappable>
  );
}

/** A table where there is room. On a phone each row is a card, and the columns still line up. */
function Records({ people, constituencyId }) {
  const { t } = useTranslation('publicRecords');
  const isWide = useIsWide();
  const figureOf = (person, figure) => (
    <Figure key={figure} person={person} figure={figure} constituencyId={constituencyId} labelled={!isWide} />
  );
  if (!isWide) {
    return people.map((person) => (
      <Card key={person.profileId} role="article">
        <Candidate person={person} />
        {person.record && (
          <View className="flex-row flex-wrap gap-1.5">
            {FIGURES.map((figure) => figureOf(person, figure))}
          </View>
        )}
      </Card>
    ));
  }
  const columns = [
    { key: 'name', title: t('columns.name'), flex: 3, render: (person) => <Candidate person={person} /> },
    ...FIGURES.map((key) => ({
      key,
      title: t(`short.${key}`),
      numeric: true,
      render: (person) => person.record && figureOf(person, key),
    })),
  ];
  return <Table label={t('title')} columns={columns} rows={people} rowKey={({ profileId }) => profileId} />;
}

export function ComparisonScreen() {
  const { t } = useTranslation('publicRecords');
  const { constituencyId } = useLocalSearchParams();
  const query = useCall('compareRecords', { constituencyId });
  return (
    <Screen title={t('title')} subtitle={query.data?.constituencyName} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            <>
              <Text tone="muted" className="px-1">
                {t('order')}
              </Text>
              <Records people={items} constituencyId={constituencyId} />
              <Method call="exportRecords" input={{ constituencyId }} fileName="petition-records.csv" />
            </>
          ) : (
            <Empty icon="users" title={t('nobody')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
