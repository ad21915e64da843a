import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text, toast } from '@/components';
import { composeMessage, copyText } from '@/lib/share';

export function useInvitationMessage(teamName) {
  const { t } = useTranslation('teams');
  const bodyFor = ({ joinUrl, joinCode }) =>
    t('invite.message', { team: teamName, link: joinUrl, code: joinCode });
  async function copy(seat) {
    await copyText(bodyFor(seat));
    toast(t('invite.copied'));
  }
  async function send(seat) {
    const message = {
      phone: seat.phone,
      email: seat.email,
      subject: t('invite.subject', { team: teamName }),
      body: bodyFor(seat),
    };
    if (!(await composeMessage(message))) await copy(seat);
  }
  return { send, copy };
}

/** A seat's new code, with the ways to pass it on. The server cannot show it again. */
export function InvitationCard({ seat, teamName }) {
  const { t } = useTranslation('teams');
  const { send, copy } = useInvitationMessage(teamName);
  return (
    <Card className="gap-3">
      <View className="items-center gap-1 py-2">
        <Text variant="overline" tone="muted">
          {t('join.code')}
        </Text>
        <Text variant="figure" selectable className="text-center">
          {seat.joinCode}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {t('invite.terms')}
        </Text>
      </View>
      <Button
        icon={seat.phone ? 'message-square' : 'mail'}
        label={t(seat.phone ? 'invite.text' : 'invite.email')}
        onPress={() => send(seat)}
      />
      <Button variant="secondary" icon="copy" label={t('invite.copy')} onPress={() => copy(seat)} />
    </Card>
  );
}
