import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Done, Empty, QueryState, Screen, SubmitButton, TextField } from '@/components';
import { api } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { useCall } from '@/lib/query';
import { InvitationAnswer, InvitationTerms } from './invitation-terms';

function CodeForm({ onCode }) {
  const { t } = useTranslation('teams');
  const form = useCallForm('previewInvitation', { defaultValues: { code: '' } });
  const submit = form.submit(async (input) => {
    await api.previewInvitation(input);
    onCode(input.code);
  });
  const footer = <SubmitButton form={form} label={t('join.look')} onPress={submit} />;
  return (
    <Screen title={t('join.title')} footer={footer}>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

function Invitation({ code, onAnotherCode }) {
  const { t } = useTranslation('teams');
  const [declined, setDeclined] = useState(false);
  // Answering uses the code up, so a refresh would replace the outcome with a refusal.
  const query = useCall('previewInvitation', { code }, { persist: false, staleTime: 'static', gcTime: 0 });
  if (declined) {
    return (
      <Screen title={t('join.title')}>
        <Done title={t('join.declined')} text={t('join.declinedText')}>
          <Button
            variant="secondary"
            label={t('common:notFound.action')}
            onPress={() => router.replace('/')}
          />
        </Done>
      </Screen>
    );
  }
  const footer = query.data && (
    <InvitationAnswer code={code} invitation={query.data} onDeclined={() => setDeclined(true)} />
  );
  return (
    <Screen title={t('join.title')} footer={footer}>
      {query.error?.code === 'bad_join_code' ? (
        <Empty
          icon="slash"
          tone="attention"
          title={t('join.gone')}
          text={t('join.goneText')}
          action={{ label: t('join.another'), onPress: onAnotherCode }}
        />
      ) : (
        <QueryState query={query}>{(invitation) => <InvitationTerms invitation={invitation} />}</QueryState>
      )}
    </Screen>
  );
}

export function JoinScreen() {
  const linked = useLocalSearchParams()['#'];
  const [typed, setTyped] = useState(null);
  // A link that arrives later wins over what was typed before it.
  const code = typed && typed.linked === linked ? typed.code : linked;
  const setCode = (next) => setTyped({ code: next, linked });
  return code ? (
    <Invitation key={code} code={code} onAnotherCode={() => setCode('')} />
  ) : (
    <CodeForm onCode={setCode} />
  );
}
