import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceRow, Empty, MenuGroup, PagedList, Row, Sheet } from '@/components';
import { toggled } from '@/components/chips';
import { showFailure } from '@/components/show-failure';
import { formatDay } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';
import { ConstituencySheet } from '../scope-chips';

const NAMES_SHOWN = 5;
const switchTo = (electionId) =>
  router.setParams({
    electionId,
    view: 'prepare',
    constituencyId: undefined,
    rehearsal: undefined,
    sampled: undefined,
  });

function CoverageSheet({ teamId, deployment, onClose }) {
  const { t } = useTranslation('polling');
  const [{ election, constituencies = [], version }] = useState(deployment);
  const [ids, setIds] = useState(constituencies.map(({ id }) => id));
  const save = useAction('saveDeployment', {
    onError: showFailure,
    onSuccess: () => switchTo(election.id),
    onSettled: (_reply, error) => error?.temporary || onClose(),
  });
  const cover = (constituencyIds) => ({
    busy: save.isPending,
    onPress: () => save.mutate({ teamId, electionId: election.id, constituencyIds, version }),
  });
  const footer = (
    <>
      {ids.length > 0 && <Button label={t('prepare.saveCoverage', { count: ids.length })} {...cover(ids)} />}
      <Button variant="secondary" label={t('prepare.whole')} {...cover([])} />
    </>
  );
  return (
    <ConstituencySheet
      title={t('prepare.coverage')}
      electionId={election.id}
      role="checkbox"
      isChosen={(id) => ids.includes(id)}
      onPick={({ id }) => setIds(toggled(ids, id))}
      {...{ footer, onClose }}
    />
  );
}

/** Asks for an election, then for the part of it that the team covers. */
function NewDeployment({ teamId, deployments = [], onClose }) {
  const { t } = useTranslation('polling');
  const query = usePagedCall('listElections');
  const [election, setElection] = useState(null);
  const deployment =
    election && (deployments.find((each) => each.election.id === election.id) ?? { election });
  return (
    <Sheet open scroll={false} title={t('prepare.choose')} onClose={onClose}>
      <PagedList
        query={query}
        empty={{ icon: 'calendar', title: t('prepare.noElections') }}
        renderItem={({ item }) => (
          <Card padded={false}>
            <Row label={item.title} hint={formatDay(item.date)} onPress={() => setElection(item)} />
          </Card>
        )}
      />
      {deployment && <CoverageSheet {...{ teamId, deployment, onClose }} />}
    </Sheet>
  );
}

export function FirstElection({ teamId, manages }) {
  const { t } = useTranslation('polling');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Empty
        icon="map-pin"
        title={t('prepare.none')}
        text={t(manages ? 'prepare.noneText' : 'prepare.noneForLead')}
        action={manages && { label: t('prepare.choose'), onPress: () => setOpen(true) }}
      />
      {open && <NewDeployment teamId={teamId} onClose={() => setOpen(false)} />}
    </>
  );
}

export function Elections({ teamId, deployment, deployments, manages }) {
  const { t } = useTranslation('polling');
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const { constituencies, stationCount } = deployment;
  const names =
    constituencies
      .slice(0, NAMES_SHOWN)
      .map(({ name }) => name)
      .join(', ') + (constituencies.length > NAMES_SHOWN ? '…' : '');
  return (
    <>
      <MenuGroup title={t('prepare.coverage')}>
        {deployments.length > 1 &&
          deployments.map(({ election: { id, title, date } }) => (
            <ChoiceRow
              key={id}
              label={title}
              hint={formatDay(date)}
              checked={id === deployment.election.id}
              onPress={() => switchTo(id)}
            />
          ))}
        <Row
          icon="map"
          label={names || t('board.anyConstituency')}
          hint={t('prepare.stations', { count: stationCount })}
          onPress={manages ? () => setSheet('coverage') : undefined}
        />
        {manages && <Row icon="plus" label={t('prepare.another')} onPress={() => setSheet('election')} />}
      </MenuGroup>
      {sheet === 'coverage' && <CoverageSheet {...{ teamId, deployment, onClose }} />}
      {sheet === 'election' && <NewDeployment {...{ teamId, deployments, onClose }} />}
    </>
  );
}
