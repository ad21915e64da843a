import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Callout, MenuGroup, Photo, Row, Section, StatusBadge, Tappable, Text } from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { PartyTag } from '@/features/elections/party-tag';
import { chooseArea } from '@/features/elections/voter-plan';

// Symbols are printed black on white, and would vanish on a dark card.
const AS_PRINTED = { backgroundColor: 'white' };

function Candidate({ candidate: { name, party, colour, photoUrl, symbolUrl, candidateProfileId } }) {
  const { t } = useTranslation('guides');
  const Wrapper = candidateProfileId ? Tappable : View;
  return (
    <Wrapper
      className="flex-row items-center gap-3 px-4 py-3"
      {...(candidateProfileId && { href: `/profiles/${candidateProfileId}` })}
    >
      <Avatar name={name} url={photoUrl} size={48} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{name}</Text>
        {party ? <PartyTag colour={colour} label={party} /> : null}
      </View>
      {symbolUrl ? (
        <Photo
          small
          url={symbolUrl}
          size={48}
          fit="contain"
          style={AS_PRINTED}
          label={t('day.symbol', { party })}
        />
      ) : null}
    </Wrapper>
  );
}

function BallotPaper({ ballot: { election, constituency, candidates } }) {
  const { t } = useTranslation('elections');
  return (
    <MenuGroup>
      <View className="gap-1 p-4">
        <Text variant="overline" tone="positive">
          {election.title}
        </Text>
        <Text variant="heading" level={3}>
          {constituency.name}
        </Text>
        {constituency.schedule === 'scheduled' ? (
          <Text variant="caption" tone="muted">
            {candidates.length ? t('guides:day.seats', { count: constituency.seats ?? 1 }) : t('ballot.none')}
          </Text>
        ) : (
          <StatusBadge tone="attention" label={t(`schedule.${constituency.schedule}`)} />
        )}
      </View>
      {candidates.map((candidate) => (
        <Candidate key={candidate.id} candidate={candidate} />
      ))}
      {candidates.length > 1 && (
        <Row icon="columns" label={t('ballot.compare')} href={`/constituencies/${constituency.id}/compare`} />
      )}
    </MenuGroup>
  );
}

/** Elections of the same day in which the voter has chosen no constituency, and may have a ballot. */
function OtherElections({ elections }) {
  const { t } = useTranslation('guides');
  const [setId, setSetId] = useState(null);
  return (
    <>
      <MenuGroup title={t('day.alsoThatDay')}>
        {elections.map((other) => (
          <Row
            key={other.id}
            icon="plus"
            label={other.title}
            hint={t('day.addBallot')}
            onPress={() => setSetId(other.setId)}
          />
        ))}
      </MenuGroup>
      {setId && <AreaPicker open setId={setId} onClose={() => setSetId(null)} onPick={chooseArea} />}
    </>
  );
}

export function MyBallots({ day }) {
  const { t } = useTranslation('guides');
  const { election, upcoming } = day;
  // A reply that an earlier version saved has one ballot, in its own fields.
  const ballots = day.ballots ?? (day.constituency ? [day] : []);
  const chosenSets = [election.setId, ...ballots.map((ballot) => ballot.election.setId)];
  const isMissing = ({ date, schedule, setId }) =>
    date === election.date && schedule === 'scheduled' && !chosenSets.includes(setId);
  return (
    <>
      {ballots.length > 0 && (
        <Section title={t('day.ballots', { count: ballots.length })}>
          {ballots.map((ballot) => (
            <BallotPaper key={ballot.constituency.id} ballot={ballot} />
          ))}
        </Section>
      )}
      {day.awaitsBallots ? (
        <Callout text={t('day.awaitsBallots')} />
      ) : (
        <OtherElections elections={upcoming.filter(isMissing)} />
      )}
    </>
  );
}
