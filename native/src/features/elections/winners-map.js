import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MenuGroup, QueryState, Row, Section, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { useColors } from '@/lib/theme';
import { PartyTag } from './party-tag';
import { useOverview } from './use-overview';

/** The legend's entries, in the order of the parties' table, for those that colour some area. */
function useLegend(parties, areas) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  return useMemo(() => {
    const entries = [
      ...parties.map((party) => (party.id ? party : { ...party, id: 'no-party', name: t('noParty') })),
      { id: 'shared', name: t('map.shared'), colour: colors.muted },
      { id: null, name: t('map.undeclared') },
    ];
    const used = new Set(areas.map(({ wonBy }) => wonBy));
    return new Map(entries.filter(({ id }) => used.has(id)).map((entry) => [entry.id, entry]));
  }, [parties, areas, t, colors]);
}

export function WinnersMap({ electionId, parties, onList }) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  const overview = useOverview(electionId);
  const legend = useLegend(parties, overview.areas);
  const [selectedId, setSelectedId] = useState(null);
  const areas = useMemo(
    () =>
      overview.areas.map((area) => {
        const winner = legend.get(area.wonBy);
        return {
          ...area,
          winner,
          fill: winner?.colour,
          label: [area.name, winner?.shortName].filter(Boolean).join(' · '),
        };
      }),
    [overview.areas, legend],
  );
  const selected = areas.find(({ id }) => id === selectedId);

  return (
    <Section title={t('map.title')}>
      <QueryState query={overview.query}>
        {() => (
          <Card padded={false}>
            <GeoMap
              label={t('map.label')}
              height={400}
              areas={areas}
              selectedArea={selected}
              onPressArea={({ id }) => setSelectedId(id)}
            />
            <View aria-live="polite" className="border-y border-line">
              {selected ? (
                <Row
                  icon="map-pin"
                  label={selected.name}
                  hint={selected.winner?.name}
                  href={`/constituencies/${selected.id}`}
                />
              ) : (
                <Text tone="muted" className="p-4">
                  {t('map.hint')}
                </Text>
              )}
            </View>
            <View
              role="group"
              aria-label={t('map.legend')}
              className="flex-row flex-wrap gap-x-4 gap-y-2 p-4"
            >
              {[...legend.values()].map(({ id, name, colour }) => (
                <PartyTag key={id} colour={colour ?? colors.mapBorder} label={name} tone="ink" />
              ))}
            </View>
          </Card>
        )}
      </QueryState>
      <MenuGroup>
        <Row icon="list" label={t('map.asList')} onPress={onList} />
      </MenuGroup>
    </Section>
  );
}
