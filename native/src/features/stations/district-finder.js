import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  Empty,
  MenuGroup,
  QueryState,
  Row,
  SearchField,
  Section,
  Text,
} from '@/components';
import { api, errorMessage } from '@/lib/api';
import { currentPosition } from '@/lib/location';
import { usePagedCall } from '@/lib/query';

function Districts({ items, onChoose }) {
  return (
    <MenuGroup>
      {items.map((district) => (
        <Row
          key={district.constituencyId + district.code}
          icon="home"
          label={district.name}
          hint={district.constituencyName}
          value={district.name === district.code ? null : district.code}
          onPress={() => onChoose(district)}
        />
      ))}
    </MenuGroup>
  );
}

export function MatchingDistricts({ electionId, q, onChoose }) {
  const { t } = useTranslation('stations');
  const query = usePagedCall('listDistricts', { electionId, q }, { persist: false });
  const none = <Empty compact icon="search" title={t('finder.noMatch')} text={t('finder.noMatchText')} />;
  return (
    <>
      <QueryState query={query}>
        {() => (query.items.length ? <Districts items={query.items} onChoose={onChoose} /> : none)}
      </QueryState>
      {query.hasNextPage && (
        <Button small variant="quiet" label={t('finder.more')} onPress={query.loadMore} />
      )}
    </>
  );
}

/** The districts around the phone, or null without a position. */
async function districtsHere(electionId) {
  const position = await currentPosition();
  if (!position) return null;
  const { district, choices } = await api.locateMyStation({ electionId, ...position });
  return district ? [district] : choices;
}

// People are often away from home, so a position only offers a district and never picks it.
function Here({ located: { data, error }, onChoose }) {
  const { t } = useTranslation('stations');
  if (error) return <Callout role="status" tone="attention" text={errorMessage(error)} />;
  if (data === undefined) return null;
  if (!data?.length) return <Callout role="status" text={t(data ? 'finder.outside' : 'finder.noPosition')} />;
  return (
    <Section title={t('finder.here')}>
      <Districts items={data} onChoose={onChoose} />
      <Text role="status" variant="caption" tone="muted" className="px-1">
        {t('finder.hereText')}
      </Text>
    </Section>
  );
}

export function DistrictFinder({ electionId, onChoose }) {
  const { t } = useTranslation('stations');
  const [q, setQ] = useState('');
  const located = useMutation({ mutationFn: () => districtsHere(electionId) });

  function search(text) {
    located.reset();
    setQ(text);
  }

  return (
    <>
      <Card>
        <Text variant="title" level={2}>
          {t('finder.title')}
        </Text>
        <Text tone="muted" className="mb-1">
          {t('finder.intro')}
        </Text>
        <SearchField label={t('finder.search')} onSearch={search} />
        {q === '' && (
          <>
            <Button
              icon="crosshair"
              label={t('finder.locate')}
              busy={located.isPending}
              onPress={() => located.mutate()}
            />
            <Text variant="caption" tone="muted" className="text-center">
              {t('map.orTap')}
            </Text>
          </>
        )}
      </Card>
      <Here located={located} onChoose={onChoose} />
      {q !== '' && <MatchingDistricts electionId={electionId} q={q} onChoose={onChoose} />}
    </>
  );
}
