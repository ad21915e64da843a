import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Done, IconButton, PagedList, Row, Screen, useConfirmExit } from '@/components';
import { showFailure } from '@/components/show-failure';
import { saveFile } from '@/lib/files';
import { useInvitationMessage } from './invitation-card';

/** Many new join codes, to send one by one or save as a file. */
export function JoinLinks({ title, heading, teamName, links: { members, linksFile }, children }) {
  const { t } = useTranslation('teams');
  const { send } = useInvitationMessage(teamName);
  const [sent, setSent] = useState({});
  const [saved, setSaved] = useState(false);
  useConfirmExit(!saved && Object.keys(sent).length < members.length, {
    title: t('links.leaveTitle'),
    text: t('links.leaveText'),
    action: t('links.leave'),
    cancel: t('links.stay'),
  });

  const save = () =>
    saveFile({ name: 'join-links.csv', type: 'text/csv', content: linksFile }).then(
      () => setSaved(true),
      showFailure,
    );
  function sendTo(seat) {
    setSent({ ...sent, [seat.id]: true });
    send(seat);
  }

  const renderItem = ({ item }) => (
    <Card padded={false}>
      <Row
        label={item.name}
        hint={`${item.contact}\n${item.joinCode}`}
        right={
          <IconButton
            icon={sent[item.id] ? 'check' : 'send'}
            tone="positive"
            label={t('links.send', { name: item.name })}
            onPress={() => sendTo(item)}
          />
        }
      />
    </Card>
  );
  return (
    <Screen
      title={title}
      subtitle={teamName}
      scroll={false}
      footer={<Button icon="download" label={t('links.save')} onPress={save} />}
    >
      <PagedList
        query={{ data: { items: members } }}
        gap={6}
        extraData={sent}
        header={
          <Done title={heading} text={t('links.text')}>
            {children}
          </Done>
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
