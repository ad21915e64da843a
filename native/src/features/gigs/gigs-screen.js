import { GIG_POSTERS } from '@election-platform/contract/gigs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fact, FeedRow, PagedList, Screen, Segmented, Text } from '@/components';
import { formatAge, formatMoney } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { useSession } from '@/lib/session';
import { GigBadge } from './gig-badge';

function GigRow({ gig }) {
  const { t } = useTranslation('gigs');
  return (
    <FeedRow
      href={`/gigs/${gig.id}`}
      icon="briefcase"
      title={gig.task}
      detail={t('byline', { area: gig.area, name: gig.posterName })}
    >
      <Text variant="label">{formatMoney(gig.fee, gig.currency)}</Text>
      {gig.status !== 'open' && <GigBadge status={gig.status} />}
      <GigBadge status={gig.myApplication} />
      <Fact icon="users" text={t('slotsOf', { taken: gig.acceptedCount, count: gig.slots })} />
      <Fact icon="clock" text={formatAge(gig.createdAt)} />
    </FeedRow>
  );
}

export function GigsScreen() {
  const { t } = useTranslation('gigs');
  const { user } = useSession();
  const mayPost = GIG_POSTERS.some((role) => user?.roles.includes(role));
  const [chosen, setShow] = useState(null);
  const show = chosen ?? (mayPost ? 'posted' : 'open');
  const gigs = usePagedCall('listGigs', { show });
  const lists = [...(mayPost ? ['posted'] : []), 'open', 'applied'];
  const options = lists.map((value) => ({ value, label: t(`lists.${value}.name`) }));

  return (
    <Screen
      title={t('title')}
      access="user"
      scroll={false}
      pinned={<Segmented label={t('title')} options={options} value={show} onChange={setShow} />}
      footer={mayPost && <Button label={t('post.title')} icon="plus" href="/gigs/new" />}
    >
      <PagedList
        query={gigs}
        renderItem={({ item }) => <GigRow gig={item} />}
        empty={{ icon: 'briefcase', title: t(`lists.${show}.empty`), text: t(`lists.${show}.next`) }}
      />
    </Screen>
  );
}
