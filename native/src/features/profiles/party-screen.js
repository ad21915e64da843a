import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MenuGroup, QueryState, Row, Screen, Section, Text } from '@/components';
import { EditShortcut } from '@/features/elections/edit-shortcut';
import { OfficialNotice } from '@/features/elections/official-notice';
import { formatDay, formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { PartyMark, ProfileList } from './directory';

function PartyHeader({ party }) {
  const { t } = useTranslation('profiles');
  return (
    <>
      <OfficialNotice />
      <View className="flex-row items-center gap-4 py-2">
        <PartyMark party={party} size={64} />
        <View className="flex-1 gap-1">
          <Text variant="title" level={2}>
            {party.name}
          </Text>
          {party.shortName && <Text tone="muted">{party.shortName}</Text>}
        </View>
      </View>
      {party.bio ? (
        <Card>
          <Text>{party.bio}</Text>
        </Card>
      ) : null}
      <MenuGroup title={t('contests')}>
        {party.contests.map(({ electionId, electionTitle, date, candidates, seats, votes, provisional }) => (
          <Row
            key={electionId}
            href={`/elections/${electionId}`}
            label={electionTitle}
            hint={[
              (votes !== null || seats > 0) && t('parties.seats', { count: seats }),
              t('parties.candidates', { count: candidates }),
              votes !== null && t('parties.votes', { count: votes, number: formatNumber(votes) }),
              provisional && t('results:stage.provisional'),
            ]
              .filter(Boolean)
              .join(' · ')
              .concat('\n', formatDay(date))}
          />
        ))}
      </MenuGroup>
      <Section title={t('people.title')} />
    </>
  );
}

export function PartyScreen() {
  const { t } = useTranslation('profiles');
  const { id } = useLocalSearchParams();
  const party = useCall('getParty', { partyId: id });
  // A link to a merged party gives the one that stayed.
  const partyId = party.data?.id ?? id;
  return (
    <Screen
      title={t('party')}
      scroll={!party.data}
      actions={<EditShortcut href={`/admin/parties/${partyId}`} />}
    >
      <QueryState query={party}>
        {(data) => <ProfileList partyId={partyId} header={<PartyHeader party={data} />} />}
      </QueryState>
    </Screen>
  );
}
