import { MenuGroup, Row } from '@/components';
import { composeMessage, dial } from '@/lib/share';

export function ContactRows({ title, contact: { phone, email } }) {
  return (
    <MenuGroup title={title}>
      {phone && <Row icon="phone" label={phone} onPress={() => dial(phone)} />}
      {email && <Row icon="mail" label={email} onPress={() => composeMessage({ email, body: '' })} />}
    </MenuGroup>
  );
}
