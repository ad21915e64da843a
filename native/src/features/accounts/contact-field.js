import { contactOf } from '@election-platform/contract/accounts';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';

/** The options that fit a form with one contact box to a call that takes `email` or `phone`. */
export const ONE_CONTACT = {
  toInput: ({ contact, ...values }) => ({ ...values, ...contactOf(contact) }),
  fieldFor: { email: 'contact', phone: 'contact' },
};

export function ContactField(props) {
  const { t } = useTranslation('accounts');
  return <TextField name="contact" kind="email" autoComplete="username" label={t('contact')} {...props} />;
}
