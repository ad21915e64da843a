import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components';
import { usePagedCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { Chain } from './chain';
import { MemberRow, MoreRow } from './member-row';
import { useMemberTable } from './member-table';
import { useBranch, useTree } from './use-tree';

const kindOf = (row) => (row.member ? 'member' : 'more');

/** The members who match `q` or have a `status`, wherever they are in the tree. */
function FoundMembers(filters) {
  const { t } = useTranslation('teams');
  const found = usePagedCall('listMembers', { ...filters, limit: 50 }, { persist: false });
  return (
    <PagedList
      {...useMemberTable()}
      query={found}
      items={found.items.map((member) => ({ id: member.id, member }))}
      gap={0}
      renderItem={({ item }) => <MemberRow member={item.member} />}
      empty={{ icon: 'search', title: t('noMatch') }}
    />
  );
}

/** The caller's part of the tree under a `header`. Its branches stay open while `filters` list members instead. */
export function TeamTree({ team, filters, header }) {
  const { t } = useTranslation('teams');
  const top = useBranch(team.id, 'top');
  const { rows, toggle, readers } = useTree(team.id, top.items, team.role === 'lead' ? team.memberId : null);
  const table = useMemberTable(toggle);
  // Under a table the chain would not scroll away. The reader's own row opens it there.
  const isWide = useIsWide();
  if (filters.q || filters.status) return <FoundMembers teamId={team.id} {...filters} />;
  return (
    <>
      {readers}
      <PagedList
        {...table}
        query={top}
        items={rows}
        gap={0}
        header={header}
        footer={!isWide && <Chain teamId={team.id} chain={team.chain} title={t('chain.yours')} />}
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
