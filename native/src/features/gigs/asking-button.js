import { useTranslation } from 'react-i18next';
import { Button, FormError, useConfirm } from '@/components';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';

/** A button that asks first, then makes its call. */
export function AskingButton({ gig, call, words, ...props }) {
  const { t } = useTranslation('gigs');
  const confirm = useConfirm();
  const action = useAction(call);

  async function ask() {
    const question = { title: t(`${words}.title`), text: t(`${words}.text`), action: t(`${words}.confirm`) };
    if (await confirm(question)) action.mutate({ gigId: gig.id });
  }

  return (
    <>
      <FormError message={action.error && errorMessage(action.error)} />
      <Button label={t(`${words}.action`)} busy={action.isPending} onPress={ask} {...props} />
    </>
  );
}
