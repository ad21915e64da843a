import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Callout, FormError, MenuGroup, Row, Screen } from '@/components';
import { errorMessage } from '@/lib/api';
import { formatAge, formatDay } from '@/lib/format';
import { useAction } from '@/lib/query';
import { Checklist, electionSteps, importPath } from './checklist';
import { DeleteButton } from './delete-button';
import { Loaded, useFreshCall, useIsAdmin } from './frames';
import { TranslationsRow } from './translations-row';
import { UndecidedRaces } from './undecided-races';

function SharedAreasOffer({ election: { id, unusedAreas } }) {
  const { t } = useTranslation('admin', { keyPrefix: 'setup' });
  const copy = useAction('copyConstituencies');
  return (
    <Callout title={t('copyTitle')} text={t('copyText')}>
      <FormError message={copy.error && errorMessage(copy.error)} />
      <Button
        small
        label={t('copy', { count: unusedAreas })}
        busy={copy.isPending}
        onPress={() => copy.mutate({ electionId: id })}
      />
    </Callout>
  );
}

function ElectionSetup({ election, onRefresh }) {
  const { t } = useTranslation('admin');
  const { id, title, date, status, schedule, counts, unusedAreas, undecided, sharedWith, imports } = election;
  const isAdmin = useIsAdmin();
  const base = `/admin/elections/${id}`;
  const subtitle = [formatDay(date), schedule !== 'scheduled' && t(`schedule.${schedule}`)]
    .filter(Boolean)
    .join(' · ');
  const footer = (
    <Button
      icon="upload"
      label={t('hub.imports')}
      href={importPath(id, counts.constituencies ? 'results' : 'constituencies')}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} access={EDITOR_ROLES} footer={footer} onRefresh={onRefresh}>
      {unusedAreas > 0 && !counts.constituencies && <SharedAreasOffer election={election} />}
      <Checklist
        title={t(`setup.${status}`)}
        steps={electionSteps(election).filter(({ forAdmin }) => isAdmin || !forAdmin)}
      />
      <UndecidedRaces races={undecided} />
      <MenuGroup title={t('setup.manage')}>
        <Row icon="edit-2" label={t('election.edit')} hint={t('setup.editHint')} href={`${base}/edit`} />
        <Row
          icon="list"
          label={t('setup.byHand')}
          hint={t('setup.byHandHint')}
          href={`${base}/constituencies`}
        />
        <Row
          icon="grid"
          label={t('imports:kinds.districts.label')}
          hint={t('imports:kinds.districts.hint')}
          href={`${base}/districts`}
        />
        <Row
          icon="bar-chart-2"
          label={t('imports:kinds.stationResults.label')}
          hint={t('imports:kinds.stationResults.hint')}
          href={importPath(id, 'stationResults')}
        />
        <Row icon="eye" label={t('seePublic')} href={`/elections/${id}`} />
      </MenuGroup>
      {isAdmin && (
        <MenuGroup>
          <TranslationsRow electionId={id} />
          <Row icon="user-check" label={t('results:officers.title')} href={`${base}/officers`} />
          <Row
            icon="link"
            label={t('areas.title')}
            hint={t('setup.sharedWith', { count: sharedWith.length })}
            href={`${base}/areas`}
          />
          {counts.candidates > 0 && (
            <Row
              icon="droplet"
              label={t('hub.parties')}
              hint={t('setup.coloursHint')}
              href="/admin/parties"
            />
          )}
          {status === 'past' && (
            <Row icon="clock" label={t('checklist.keyDates.label')} href={`/admin/dates/${id}`} />
          )}
          {status === 'past' && (
            <Row icon="book-open" label={t('checklist.guideParts.label')} href={`/admin/guides/${id}`} />
          )}
        </MenuGroup>
      )}
      <MenuGroup title={t('setup.imports')}>
        {imports.map((past) => (
          <Row
            key={past.id}
            icon="file"
            label={past.fileName}
            hint={t('imports:summary', past.changes)}
            value={formatAge(past.at)}
          />
        ))}
      </MenuGroup>
      <DeleteButton
        call="deleteElection"
        params={{ electionId: id }}
        label={t('election.delete')}
        text={t('election.deleteText')}
        leaveTo="/admin/elections"
      />
    </Screen>
  );
}

export function ElectionSetupScreen() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  const setup = useFreshCall('getElectionSetup', { electionId });
  if (setup.data?.editsElection === false) return <Redirect href="/admin/appointments" />;
  return (
    <Loaded access={EDITOR_ROLES} title={t('setup.title')} query={setup}>
      {(election) => <ElectionSetup election={election} onRefresh={setup.refetch} />}
    </Loaded>
  );
}
