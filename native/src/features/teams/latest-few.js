import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Section } from '@/components';
import { useCall } from '@/lib/query';

/** The first three of a list call, with a way to the rest at `href`. */
export function LatestFew({ call, input, title, href, none, renderItem }) {
  const { t } = useTranslation('teams');
  const query = useCall(call, { ...input, limit: 3 });
  return (
    <Section title={title} action={query.data?.nextCursor ? { label: t('seeAll'), href } : undefined}>
      <QueryState query={query}>
        {({ items }) => (items.length ? items.map(renderItem) : <Empty compact title={none} />)}
      </QueryState>
    </Section>
  );
}
