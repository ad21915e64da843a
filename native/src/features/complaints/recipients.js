import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, Row, Section } from '@/components';

export function Recipients({ title, recipients, linked }) {
  const { t } = useTranslation('complaints');
  if (!recipients.length) {
    return (
      <Section title={title}>
        <Callout title={t('recipients.none')} text={t('recipients.noneText')} />
      </Section>
    );
  }
  return (
    <MenuGroup title={title}>
      {recipients.map(({ profileId, name, holdsOffice }) => (
        <Row
          key={profileId}
          icon={holdsOffice ? 'award' : 'user'}
          label={name}
          hint={t(holdsOffice ? 'recipients.holder' : 'recipients.candidate')}
          href={linked ? `/profiles/${profileId}` : undefined}
        />
      ))}
    </MenuGroup>
  );
}
