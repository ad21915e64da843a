import { useFormState } from 'react-hook-form';
import { Callout } from '../callout';

function Message({ message }) {
  return message ? <Callout role="alert" tone="danger" text={message} /> : null;
}

function RootError({ control }) {
  const { root } = useFormState({ control }).errors;
  return <Message message={root?.message ?? root?.server?.message} />;
}

export function FormError({ form, message }) {
  return form ? <RootError control={form.control} /> : <Message message={message} />;
}
