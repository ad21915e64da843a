import { shownCode } from '@election-platform/contract/ballot-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedRow, PagedList, StatusBadge } from '@/components';
import { PartyTag } from './party-tag';

function useStanding() {
  const { t } = useTranslation('elections');
  const badge = (key) => <StatusBadge key={key} tone="attention" label={t(key)} />;
  return ({ schedule, stage, winners }) => [
    schedule !== 'scheduled' && badge(`schedule.${schedule}`),
    schedule !== 'cancelled' && stage === 'provisional' && badge('standing.counting'),
    ...winners.map(({ id, name, party, colour }) => (
      <PartyTag key={id} colour={colour} label={party ? `${name} · ${party}` : name} />
    )),
  ];
}

/** The races from `listConstituencies` and where each stands. A row opens `${path}/${id}`. */
export function RaceList({ path, ...list }) {
  const { t } = useTranslation('imports');
  const standingOf = useStanding();
  const targetOf = ({ id }) => ({ href: `${path}/${id}` });
  const figure = (key) => ({ key, title: t(`fields.${key}`), flex: 1.5, numeric: true, minor: true });
  const columns = [
    { key: 'name', title: t('fields.constituency'), flex: 3 },
    { key: 'code', title: t('fields.code'), flex: 1.5, minor: true, render: ({ code }) => shownCode(code) },
    {
      key: 'standing',
      title: t('elections:race.result'),
      flex: 3,
      render: (race) => <View className="flex-row flex-wrap gap-x-3 gap-y-1">{standingOf(race)}</View>,
    },
    figure('registeredVoters'),
    figure('ballotsCast'),
  ];
  return (
    <PagedList
      label={t('elections:detail.constituencies')}
      renderItem={({ item }) => (
        <FeedRow title={item.name} meta={shownCode(item.code)} {...targetOf(item)}>
          {standingOf(item)}
        </FeedRow>
      )}
      {...{ columns, targetOf, ...list }}
    />
  );
}
