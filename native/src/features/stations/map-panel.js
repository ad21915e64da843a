import { useTranslation } from 'react-i18next';
import { Button, Callout, MenuGroup, PagedList, Row, Section, Text } from '@/components';
import { OfficialNotice } from '@/features/elections/official-notice';
import { ScheduleNotice } from '@/features/elections/schedule-notice';
import { useElectionDay } from '@/features/elections/use-election-day';
import { chooseArea } from '@/features/elections/voter-plan';
import { errorMessage } from '@/lib/api';
import { StationRow } from './station-card';
import { useOwnConstituency } from './use-own-constituency';

function Whereabouts({ near: { position, constituency, error }, election, selected, mine }) {
  const { t } = useTranslation('stations');
  if (!position)
    return (
      <Callout
        role="status"
        text={t(selected ? 'near.unavailableHome' : 'near.unavailable', { name: selected?.name })}
      />
    );
  if (error)
    return <Callout role="status" tone="attention" title={t('near.failed')} text={errorMessage(error)} />;
  if (!constituency) return <Callout role="status" text={t('near.outside')} />;
  return (
    <Callout
      role="status"
      tone="positive"
      title={t('near.inside', { name: constituency.name })}
      text={t('near.insideText')}
    >
      {mine === null && (
        <Button
          small
          variant="secondary"
          label={t('near.keep')}
          onPress={() => chooseArea({ id: constituency.areaId, setId: election.setId })}
        />
      )}
    </Callout>
  );
}

/** The list beside the map: the stations at a tapped pin, else the nearest, else the chosen constituency's. */
export function MapPanel({ election, selected, listed, own, atPin, near, onFind, onSearch, onOpen }) {
  const { t } = useTranslation('stations');
  const mine = useOwnConstituency(election.id);
  const hasDistricts = useElectionDay(election.id).data?.hasDistricts && election.status === 'upcoming';
  const found = atPin ?? near?.stations;
  const items = found ?? own;
  const home = mine ?? near?.constituency;
  const heading = (atPin && 'map.atPin') || (found ? 'near.nearest' : 'title');

  const header = (
    <>
      <OfficialNotice electionId={election.id} />
      <ScheduleNotice election={election} constituency={selected?.schedule ? selected : null} />
      {hasDistricts && (
        <MenuGroup>
          <Row
            icon="home"
            label={t('finder.title')}
            hint={t('guides:day.findHow')}
            href={`/vote/station?electionId=${election.id}`}
          />
        </MenuGroup>
      )}
      {near && !atPin && <Whereabouts {...{ near, election, selected, mine }} />}
      {!found && (
        <MenuGroup>
          {selected && (
            <Row
              icon="flag"
              label={selected.name}
              hint={t(selected.id === mine?.id ? 'map.yours' : 'map.details')}
              href={`/constituencies/${selected.id}`}
            />
          )}
          {!mine && (
            <Row icon="crosshair" label={t('map.whichAmIIn')} hint={t('map.orTap')} onPress={onFind} />
          )}
          {!selected && <Row icon="list" label={t('map.chooseFromList')} onPress={onSearch} />}
        </MenuGroup>
      )}
      {items.length > 0 && (
        <Section title={t(heading)}>
          {heading === 'near.nearest' && (
            <Text variant="caption" tone="muted" className="px-1">
              {t('near.notAssigned')}
            </Text>
          )}
        </Section>
      )}
    </>
  );
  return (
    <PagedList
      key={`${heading}/${selected?.id}/${atPin?.[0].id}`}
      query={found || !selected ? { data: { items } } : listed}
      items={items}
      header={header}
      extraData={home}
      renderItem={({ item }) => (
        <StationRow
          station={item}
          elsewhere={Boolean(found && home) && item.constituencyId !== home.id}
          onPress={() => onOpen(item)}
        />
      )}
      empty={(selected || found) && { compact: true, title: t('none'), text: t('noneText') }}
    />
  );
}
