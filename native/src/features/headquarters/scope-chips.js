import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, SearchSheet } from '@/components';
import { useCall } from '@/lib/query';

function Narrowing({ param, name = '…' }) {
  const { t } = useTranslation('polling');
  return (
    <Chip
      selected
      icon="x"
      label={name}
      aria-label={t('board.clear', { name })}
      onPress={() => router.setParams({ [param]: undefined })}
    />
  );
}

export function ConstituencySheet({ electionId, isChosen, role, ...sheet }) {
  const { t } = useTranslation('polling');
  return (
    <SearchSheet
      open
      title={t('columns.constituencyName')}
      call="listConstituencies"
      input={{ electionId }}
      searchLabel={t('board.searchConstituencies')}
      rowOf={({ id, name }) => ({ role, label: name, checked: isChosen(id) })}
      {...sheet}
    />
  );
}

/** Chips for the constituency, area and branch that every view is narrowed to. */
export function ScopeChips({ scope: { teamId, electionId, constituencyId, branchOf, area } }) {
  const { t } = useTranslation('polling');
  const [open, setOpen] = useState(false);
  const race = useCall('getResults', { constituencyId }, { enabled: Boolean(constituencyId) }).data;
  const head = useCall('getMember', { teamId, memberId: branchOf }, { enabled: Boolean(branchOf) }).data;
  function pick({ id }) {
    setOpen(false);
    router.setParams({ constituencyId: id });
  }
  return (
    <>
      {branchOf && <Narrowing param="branchOf" name={head?.name} />}
      {area && <Narrowing param="area" name={area} />}
      {constituencyId ? (
        <Narrowing param="constituencyId" name={race?.constituency.name} />
      ) : (
        <Chip icon="filter" label={t('board.anyConstituency')} onPress={() => setOpen(true)} />
      )}
      {open && (
        <ConstituencySheet
          electionId={electionId}
          isChosen={() => false}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
