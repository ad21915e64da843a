import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { create } from 'zustand';
import { onUserChange } from '@/lib/session';
import { Button } from './button';
import { Input } from './fields/input';
import { IconDisc } from './icon';
import { OnTop } from './layers';
import { Sheet } from './sheet';
import { Text } from './text';

const useQuestion = create(() => ({ question: null }));

function confirm(options) {
  useQuestion.getState().question?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...options, resolve } }));
}

export const useConfirm = () => confirm;

function Question({ title, text, action, cancel, icon, danger, reason, notice, resolve }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');

  function answer(value) {
    useQuestion.setState({ question: null });
    resolve(value);
  }

  const footer = (
    <>
      <Button
        label={action ?? t('ok')}
        variant={danger ? 'danger' : 'primary'}
        disabled={Boolean(reason) && !typed.trim()}
        reason={t('reasonNeeded')}
        onPress={() => answer(reason ? typed.trim() : true)}
      />
      {!notice && <Button label={cancel ?? t('cancel')} variant="quiet" onPress={() => answer(false)} />}
    </>
  );
  return (
    <Sheet open title={title} onClose={() => answer(false)} footer={footer}>
      {text ? (
        <View className="flex-row items-center gap-3 px-1">
          <IconDisc
            name={icon ?? (danger ? 'alert-triangle' : 'info')}
            tone={danger ? 'danger' : 'positive'}
          />
          <Text selectable className="flex-1">
            {text}
          </Text>
        </View>
      ) : null}
      {reason && <Input multiline maxLength={500} value={typed} onChangeText={setTyped} {...reason} />}
    </Sheet>
  );
}

export function ConfirmHost() {
  const question = useQuestion((state) => state.question);
  // A question is its asker's: the next person must neither read nor answer it.
  useEffect(() => onUserChange(() => useQuestion.setState({ question: null })), []);
  if (!question) return null;
  const sheet = <Question {...question} />;
  // iOS presents no second modal from the root while a sheet is open.
  return Platform.OS === 'ios' ? <OnTop>{sheet}</OnTop> : sheet;
}
