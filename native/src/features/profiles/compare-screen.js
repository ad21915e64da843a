import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Empty, QueryState, Screen, Tappable, Text } from '@/components';
import { OfficialNotice } from '@/features/elections/official-notice';
import { FIGURES, hrefOfFigure } from '@/features/public-records/links';
import { useCall } from '@/lib/query';
import { NOTHING, useRecordLines } from './profile-parts';

// A race that is still to come, being counted or cancelled is neither won nor lost.
const isOver = ({ isWinner, votes, provisional, cancelled }) =>
  isWinner || (votes !== null && !provisional && !cancelled);
const winsOf = (contests) => ({
  won: contests.filter(({ isWinner }) => isWinner).length,
  count: contests.filter(isOver).length,
});

function Band({ people, children }) {
  return (
    <View className="flex-row gap-3 border-b border-line p-4">
      {people.map((person) => (
        <View key={person.id} className="w-36 grow gap-1">
          {children(person)}
        </View>
      ))}
    </View>
  );
}

function Fact({ name, fact: [figure, value, href] }) {
  const { t } = useTranslation('publicRecords');
  const words = (
    <>
      <Text variant="caption" tone="muted">
        {figure}
      </Text>
      <Text numberOfLines={10} {...(href && { variant: 'strong', tone: 'positive' })}>
        {value}
      </Text>
    </>
  );
  if (!href) return words;
  return (
    <Tappable href={href} aria-label={t('figureOf', { name, figure, value })} className="min-h-11 gap-1">
      {words}
    </Tappable>
  );
}

/** One column a candidate, and a line for each fact that any has. Labels repeat, to read alone when scrolled to. */
function Comparison({ people }) {
  const { t } = useTranslation('profiles');
  const recordLines = useRecordLines();
  const factsOf = ({ id, contests, record, experience, bio, selfPublished }) => [
    [t('compare.won'), t('compare.wonOf', winsOf(contests))],
    ...recordLines(record).map((fact, index) => [...fact, record && hrefOfFigure(id, FIGURES[index])]),
    [t('experience'), experience.map(({ role }) => role).join('\n') || NOTHING],
    [t(selfPublished ? 'selfPublished' : 'about'), bio || NOTHING],
  ];
  const lines = [...factsOf(people[0]).keys()].filter((line) =>
    people.some((person) => factsOf(person)[line][1] !== NOTHING),
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="rounded-2xl bg-card"
      contentContainerClassName="grow flex-col"
    >
      <Band people={people}>
        {({ id, name, photoUrl, partyName }) => (
          <Tappable href={`/profiles/${id}`} className="gap-1">
            <Avatar name={name} url={photoUrl} size={48} />
            <Text variant="strong">{name}</Text>
            <Text tone="muted">{partyName ?? t('noParty')}</Text>
          </Tappable>
        )}
      </Band>
      {lines.map((line) => (
        <Band key={line} people={people}>
          {(person) => <Fact name={person.name} fact={factsOf(person)[line]} />}
        </Band>
      ))}
    </ScrollView>
  );
}

export function CompareScreen() {
  const { t } = useTranslation('profiles');
  const { constituencyId } = useLocalSearchParams();
  const candidates = useCall('compareCandidates', { constituencyId });
  return (
    <Screen title={t('compare.title')} subtitle={candidates.data?.constituencyName} wide>
      <OfficialNotice />
      <QueryState query={candidates}>
        {({ items }) =>
          items.length ? (
            <>
              <Text tone="muted">{t('compare.how', { count: items.length })}</Text>
              <Comparison people={items} />
            </>
          ) : (
            <Empty icon="users" title={t('compare.none')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
