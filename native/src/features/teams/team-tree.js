import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components';
import { usePagedCall } from '@/lib/query';
import { Chain } from './chain';
import { MemberRow, MoreRow } from './member-row';
import { useBranch, useTree } from './use-tree';

const kindOf = (row) => (row.member ? 'member' : 'more');

/** The caller's part of the tree under a `header`, or the members who match `q`. */
export function TeamTree({ team, q, header }) {
  const { t } = useTranslation('teams');
  const top = useBranch(team.id, 'top');
  const found = usePagedCall(
    'listMembers',
    { teamId: team.id, q, limit: 50 },
    { enabled: Boolean(q), persist: false },
  );
  const { rows, toggle, readers } = useTree(team.id, top.items, team.role === 'lead' ? team.memberId : null);
  if (q) {
    return (
      <PagedList
        key="found"
        query={found}
        gap={0}
        renderItem={({ item }) => <MemberRow member={item} />}
        empty={{ icon: 'search', title: t('noMatch') }}
      />
    );
  }
  return (
    <>
      {readers}
      <PagedList
        query={top}
        items={rows}
        gap={0}
        header={header}
        footer={<Chain teamId={team.id} chain={team.chain} title={t('chain.yours')} />}
        getItemType={kindOf}
        renderItem={({ item: { id, ...row } }) =>
          row.member ? <MemberRow {...row} onToggle={toggle} /> : <MoreRow {...row} />
        }
        empty={{
          icon: 'users',
          title: t('empty'),
          text: t('emptyHint'),
          action: { label: t('import.title'), variant: 'secondary', href: `/teams/${team.id}/import` },
        }}
      />
    </>
  );
}
