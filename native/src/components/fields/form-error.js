import { Callout } from '../callout';

export function FormError({ form, message = form?.formError }) {
  return message ? <Callout role="alert" tone="danger" text={message} /> : null;
}
