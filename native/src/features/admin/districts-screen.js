import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SearchField, Text, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { MatchingDistricts } from '@/features/stations/district-finder';
import { useAction } from '@/lib/query';
import { importPath } from './checklist';
import { DeleteButton } from './delete-button';

export function DistrictsScreen() {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const { electionId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const removal = useAction('deleteDistrict', { onSuccess: () => toast(t('deleted')), onError: showFailure });

  async function remove({ code, constituencyId, constituencyName }) {
    const action = t('districts.delete');
    const text = t('districts.deleteText', { code, constituency: constituencyName });
    if (await confirm({ title: action, text, action, danger: true }))
      removal.mutate({ constituencyId, code });
  }

  return (
    <Screen
      title={t('imports:kinds.districts.label')}
      access={EDITOR_ROLES}
      pinned={<SearchField label={t('stations:finder.search')} onSearch={setQ} />}
      footer={<Button icon="upload" label={t('hub.imports')} href={importPath(electionId, 'districts')} />}
    >
      <Text tone="muted">{t('districts.intro')}</Text>
      {q === '' ? (
        <DeleteButton
          call="deleteDistricts"
          params={{ electionId }}
          label={t('districts.deleteAll')}
          text={t('districts.deleteAllText')}
          leaveTo={`/admin/elections/${electionId}`}
        />
      ) : (
        <MatchingDistricts electionId={electionId} q={q} onChoose={remove} />
      )}
    </Screen>
  );
}
