import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError, MenuGroup, Row, SearchSheet, toast, useConfirm } from '@/components';
import { api, errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';

const KINDS = {
  party: {
    list: 'listParties',
    preview: 'previewPartyMerge',
    merge: 'mergeParty',
    leaveTo: '/admin/parties',
  },
  profile: {
    list: 'listProfiles',
    preview: 'previewProfileMerge',
    merge: 'mergeProfile',
    leaveTo: '/admin/profiles',
  },
};

/** Merges the party or profile `id` into one that the administrator picks, after showing what will change. */
export function MergeButton({ kind, id }) {
  const { t } = useTranslation('merges');
  const calls = KINDS[kind];
  const confirm = useConfirm();
  const [picking, setPicking] = useState(false);
  const [failure, setFailure] = useState(null);
  const merge = useAction(calls.merge, {
    onSuccess() {
      toast(t('done'));
      router.dismissTo(calls.leaveTo);
    },
  });

  async function mergeInto({ id: intoId }) {
    setPicking(false);
    setFailure(null);
    const pair = { [`${kind}Id`]: id, intoId };
    const { going, staying, counts } = await api[calls.preview](pair);
    const changes = Object.entries(counts)
      .filter(([, count]) => count)
      .map(([what, count]) => t(`counts.${what}`, { count, defaultValue: '' }));
    const reason = await confirm({
      title: t('title', { going, staying }),
      text: [t('outcome', { going, staying }), ...changes].join('\n\n'),
      action: t('action'),
      danger: true,
      reason: { label: t('reason') },
    });
    if (reason) await merge.mutateAsync({ ...pair, reason });
  }

  const rowOf = (other) => ({
    label: other.name,
    hint: [other.shortName, other.partyName, other.place].filter(Boolean).join(' · '),
    checked: false,
    disabled: other.id === id,
  });
  return (
    <>
      <FormError message={failure && errorMessage(failure)} />
      <MenuGroup>
        <Row
          icon="git-merge"
          label={t(`${kind}.open`)}
          disabled={merge.isPending}
          onPress={() => setPicking(true)}
        />
      </MenuGroup>
      <SearchSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t(`${kind}.pick`)}
        call={calls.list}
        searchLabel={t('profiles:search')}
        rowOf={rowOf}
        onPick={(other) => mergeInto(other).catch(setFailure)}
      />
    </>
  );
}
