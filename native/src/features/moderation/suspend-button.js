import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components';
import { ReasonButton } from './reason-button';

/** Takes the account's `userId`, or some `content` of its own. */
export function SuspendButton(input) {
  const { t } = useTranslation('moderation');
  return (
    <ReasonButton
      name="suspend"
      icon="user-x"
      variant="danger"
      call="suspendAccount"
      input={input}
      defaults={{ voidSupports: false }}
    >
      {(control) => (
        <SwitchField
          control={control}
          name="voidSupports"
          label={t('suspend.void')}
          hint={t('suspend.voidHint')}
        />
      )}
    </ReasonButton>
  );
}
