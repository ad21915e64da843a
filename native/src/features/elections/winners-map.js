import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MenuGroup, QueryState, Row, Section, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { useColors } from '@/lib/theme';
import { PartyTag } from './party-tag';
import { useOverview } from './use-overview';

/** The legend's entries, in the order of the parties' table, for those that colour some area. */
function useLegend(parties, areas, isLive) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  return useMemo(() => {
    const entries = [
      ...parties.map((party) => (party.id ? party : { ...party, id: 'no-party', name: t('noParty') })),
      { id: 'shared', name: t('map.shared'), colour: colors.muted },
      { id: null, name: t(isLive ? 'liveResults:waiting' : 'map.undeclared') },
    ];
    const used = new Set(areas.map(({ wonBy }) => wonBy));
    return new Map(entries.filter(({ id }) => used.has(id)).map((entry) => [entry.id, entry]));
  }, [parties, areas, isLive, t, colors]);
}

const LEAD_STRENGTH = 0.4;

/** A colour mixed into the ground, both as #rrggbb. */
function paled(colour, ground) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = (at) =>
    Math.round(channel(colour, at) * LEAD_STRENGTH + channel(ground, at) * (1 - LEAD_STRENGTH));
  return `#${[1, 3, 5].map((at) => mixed(at).toString(16).padStart(2, '0')).join('')}`;
}

/** During a count, `places` says who has won or leads where, and only the shapes come from the overview. */
export function WinnersMap({ electionId, parties, places, onList }) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  const overview = useOverview(electionId, places && { outlines: true });
  const current = useMemo(() => {
    if (!places) return overview.areas;
    const byId = new Map(places.map((place) => [place.id, place]));
    return overview.areas.map((area) => ({ ...area, wonBy: null, ...byId.get(area.id) }));
  }, [overview.areas, places]);
  const legend = useLegend(parties, current, Boolean(places));
  const [selectedId, setSelectedId] = useState(null);
  const areas = useMemo(
    () =>
      current.map((area) => {
        const { name, shortName, colour } = legend.get(area.wonBy) ?? {};
        const isLead = area.declared === false;
        return {
          ...area,
          standing: isLead && area.wonBy !== 'shared' ? t('liveResults:leads', { party: name }) : name,
          fill: isLead && colour ? paled(colour, colors.card) : colour,
          label: [area.name, shortName].filter(Boolean).join(' · '),
        };
      }),
    [current, legend, colors, t],
  );
  const hasLeads = Boolean(places?.some(({ declared }) => !declared));
  const selected = areas.find(({ id }) => id === selectedId);

  return (
    <Section title={t(hasLeads ? 'liveResults:map' : 'map.title')}>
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
                  hint={selected.standing}
                  href={`/constituencies/${selected.id}`}
                />
              ) : (
                <Text tone="muted" className="p-4">
                  {t(hasLeads ? 'liveResults:mapLead' : 'map.hint')}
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
