import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, MenuGroup, Text } from '@/components';
import { Surface } from '@/components/card';
import { composeMessage, dial } from '@/lib/share';
import { memberHref } from '@/features/teams/links';

function Link({ teamId, person, isNearest }) {
  const { t } = useTranslation('teams');
  const { memberId, name, phone, email, joined, canOpen } = person;
  const about = [
    isNearest && t('chain.nearest'),
    !memberId && t('roles.owner'),
    !joined && t('notJoined'),
  ].filter(Boolean);
  return (
    <View className="flex-row items-center pe-2">
      <Surface
        {...(canOpen && { href: memberHref(teamId, memberId) })}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 ps-4"
      >
        <Avatar name={name} size={36} />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          {about.length > 0 && (
            <Text variant="caption" tone="muted">
              {about.join(' · ')}
            </Text>
          )}
        </View>
      </Surface>
      {phone && (
        <IconButton
          icon="phone"
          tone="positive"
          label={t('chain.call', { name })}
          onPress={() => dial(phone)}
        />
      )}
      {!phone && email && (
        <IconButton
          icon="mail"
          tone="positive"
          label={t('chain.write', { name })}
          onPress={() => composeMessage({ email, body: '' })}
        />
      )}
    </View>
  );
}

/** The people above a member, nearest first. */
export function Chain({ teamId, chain, title }) {
  const nearest = chain.find((person) => person.joined);
  return (
    <MenuGroup title={title}>
      {chain.map((person) => (
        <Link
          key={person.memberId ?? 'owner'}
          teamId={teamId}
          person={person}
          isNearest={person === nearest}
        />
      ))}
    </MenuGroup>
  );
}
