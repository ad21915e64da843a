import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, goBack, QueryState, Screen } from '@/components';
import { useCall } from '@/lib/query';
import { ChooseContact, EnterCode } from './confirm-steps';
import { returnTo } from './use-return';

const POLL_MS = { waiting: 2000, delayed: 10_000 };

function Steps({ channels, pending, onDone }) {
  const { t } = useTranslation('confirmations');
  // Kept with its password, so that a second code to a new contact needs no retyping.
  const [request, setRequest] = useState(null);
  const [choosing, setChoosing] = useState(!pending);
  const [last, setLast] = useState(pending);

  function onSent(reply, input) {
    setRequest(input);
    setLast(reply.pending);
    setChoosing(false);
  }

  if (!channels.length) return <Empty icon="check-circle" title={t('notNeeded')} text={t('notNeededText')} />;
  if (choosing) return <ChooseContact channels={channels} onSent={onSent} />;
  return (
    <EnterCode
      pending={pending ?? last}
      request={request}
      onChoose={() => setChoosing(true)}
      onDone={onDone}
    />
  );
}

export function ConfirmScreen() {
  const { t } = useTranslation('confirmations');
  const { next } = useLocalSearchParams();
  const settings = useCall('getCodeChannels');
  // The server remembers the step, since a browser may reload this tab while its owner reads the message.
  const confirmation = useCall(
    'getConfirmation',
    {},
    {
      persist: false,
      gcTime: 0,
      refetchInterval: ({ state }) => POLL_MS[state.data?.pending?.state] ?? false,
    },
  );
  const leave = () => (next ? returnTo(next) : goBack());
  return (
    <Screen title={t('title')} access="user">
      <QueryState query={settings}>
        {({ channels }) => (
          <QueryState query={confirmation}>
            {({ pending }) => <Steps channels={channels} pending={pending} onDone={leave} />}
          </QueryState>
        )}
      </QueryState>
      {next && <Button small variant="quiet" label={t('accounts:prompts.later')} onPress={leave} />}
    </Screen>
  );
}
