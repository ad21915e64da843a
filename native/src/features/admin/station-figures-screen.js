import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NumberField, Text } from '@/components';
import { useCallForm } from '@/lib/form';
import { useCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { FormScreen, Loaded, useFreshCall } from './frames';
import { ReasonField } from './reason-field';

function FiguresForm({ stationId, figures: { results, spoiltBallots, version }, contest, ...screen }) {
  const { t } = useTranslation('results');
  const isWide = useIsWide();
  const votesOf = ({ id }) => [id, results.find((result) => result.id === id)?.votes ?? ''];
  const form = useCallForm('saveStationResults', {
    defaultValues: {
      votes: Object.fromEntries(contest.results.map(votesOf)),
      spoiltBallots,
      version,
      reason: '',
    },
  });
  return (
    <FormScreen
      {...screen}
      subtitle={contest.name}
      form={form}
      call="saveStationResults"
      params={{ stationId, constituencyId: contest.id }}
      action={t('station.publish')}
    >
      <Text tone="muted">{t(contest.results.length ? 'station.intro' : 'station.candidatesFirst')}</Text>
      {contest.results.map(({ id, name, party }, index) => (
        <NumberField
          key={id}
          autoFocus={isWide && index === 0}
          control={form.control}
          name={`votes.${id}`}
          label={party ? `${name} (${party})` : name}
        />
      ))}
      <NumberField control={form.control} name="spoiltBallots" label={t('imports:fields.spoiltBallots')} />
      {contest.published && <ReasonField control={form.control} />}
    </FormScreen>
  );
}

export function StationFiguresScreen() {
  const { t } = useTranslation('results');
  const { stationId, constituencyId } = useLocalSearchParams();
  const station = useCall('getStation', { stationId }).data;
  const figures = useFreshCall('getStationResults', { stationId, constituencyId });
  const raceId = figures.data?.constituency.id;
  const contest = useFreshCall('getContest', { constituencyId: raceId }, { enabled: Boolean(raceId) });
  const screen = { title: station?.name ?? t('station.title'), access: EDITOR_ROLES };
  const both = { ...contest, refetch: () => Promise.all([figures.refetch(), contest.refetch()]) };
  return (
    <Loaded {...screen} query={raceId ? both : figures}>
      {() => <FiguresForm {...screen} stationId={stationId} figures={figures.data} contest={contest.data} />}
    </Loaded>
  );
}
